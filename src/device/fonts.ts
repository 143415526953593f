import { loadAsync } from 'expo-font';

/** Never rejects: the system font is better than no app. */
export const loadFaces = (fontFiles: Record<string, number>): Promise<unknown> =>
  loadAsync(fontFiles).catch(() => undefined);
