import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { PAPER } from '@/engine/card/paper';
import { SESSION_FILE } from '@/types/sharedSession';

/** A file stays in the cache after its share sheet closes, because the receiving app may read it later. */
function outgoing(name: string): File {
  const folder = new Directory(Paths.cache, 'outbox');
  folder.create({ idempotent: true });
  const file = new File(folder, name);
  if (file.exists) file.delete();
  return file;
}

export async function offerSessionFile(name: string, bytes: Uint8Array<ArrayBuffer>): Promise<void> {
  const file = outgoing(name);
  file.create();
  file.write(bytes);
  const { mimeType, UTI } = SESSION_FILE;
  await shareAsync(file.uri, { mimeType, UTI, dialogTitle: 'Share the session' });
}

export async function offerPdf(name: string, html: string): Promise<void> {
  const { width, height, margin } = PAPER;
  // iOS takes its margins from here, and Android from the page's own style.
  const margins = { top: margin, right: margin, bottom: margin, left: margin };
  const printed = await printToFileAsync({ html, width, height, margins });
  const file = outgoing(name);
  await new File(printed.uri).move(file);
  await shareAsync(file.uri, {
    mimeType: 'application/pdf',
    UTI: 'com.adobe.pdf',
    dialogTitle: 'Share the training card',
  });
}
