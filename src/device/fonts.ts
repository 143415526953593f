import { loadAsync } from 'expo-font';
import { fontFiles } from './fontFiles';

/** Never rejects: the system font is better than no app. */
export const loadFaces = (): Promise<unknown> => loadAsync(fontFiles).catch(() => undefined);
