import { getDocumentAsync } from 'expo-document-picker';

/** Any file can be picked, because mail and chat apps change names and types. Undefined when none was. */
export const pickAnyFile = async (): Promise<string | undefined> =>
  (await getDocumentAsync({ type: '*/*', base64: false })).assets?.[0]?.uri;
