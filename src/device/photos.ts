import { Directory, File, Paths } from 'expo-file-system';
import { newId } from './ids';

// A record holds only the file's name, because iOS moves the app's folder with every update.
const folder = (): Directory => new Directory(Paths.document, 'photos');
const fileOf = (stored: string): File => new File(folder(), stored);

/**
 * Moves a picked photo out of the cache, which the system may purge, and gives what its record stores.
 * The name starts with the owner's id, and is new each time so that no image cache shows the old photo.
 */
export async function keepPhoto(pickedUri: string, ownerId: string): Promise<string> {
  const picked = new File(pickedUri);
  const stored = `${ownerId}.${newId()}${picked.extension}`;
  folder().create({ idempotent: true });
  await picked.move(fileOf(stored));
  return stored;
}

export const photoAddress = (stored: string): string => fileOf(stored).uri;

/** The photo for a page that cannot load local files, or undefined when its file cannot be read. */
export function photoDataUri(stored: string): Promise<string | undefined> {
  const file = fileOf(stored);
  return file.base64().then(
    (data) => `data:${file.type};base64,${data}`,
    () => undefined,
  );
}

export function keptPhotos(): { stored: string; ownerId: string }[] {
  const files = folder().exists ? folder().list() : [];
  return files.map(({ name }) => ({ stored: name, ownerId: name.slice(0, name.indexOf('.')) }));
}

export function erasePhoto(stored: string): void {
  const file = fileOf(stored);
  if (file.exists) file.delete();
}
