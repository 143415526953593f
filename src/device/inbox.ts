import { File } from 'expo-file-system';
import { addEventListener, clearInitialURL, getLinkingURL } from 'expo-linking';

const FILE_LINK = /^(content|file):/;
/** iOS and the document picker hand over a copy, which is the app's to remove. */
const OWN_COPY = /^file:.*\/(Documents\/Inbox|DocumentPicker)\/[^/]+$/;

/**
 * Reports files tapped in other apps: first the latest one from before this call, then each new one.
 * Gives the way to stop.
 */
export function watchFileLinks(onLink: (uri: string, fromLaunch: boolean) => void): () => void {
  const report = (url: string | null, fromLaunch: boolean): void => {
    if (!url || !FILE_LINK.test(url)) return;
    clearInitialURL();
    onLink(url, fromLaunch);
  };
  report(getLinkingURL(), true);
  const subscription = addEventListener('url', ({ url }) => report(url, false));
  return () => subscription.remove();
}

export const isReadable = async (uri: string): Promise<boolean> => new File(uri).exists;

/** Undefined for a file over the limit, which is not read. Rejects when the file is out of reach. */
export async function takeFile(uri: string, maxBytes: number): Promise<Uint8Array | undefined> {
  const file = new File(uri);
  const bytes = file.size > maxBytes ? undefined : await file.bytes();
  if (OWN_COPY.test(uri)) file.delete();
  return bytes;
}
