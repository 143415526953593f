import * as z from 'zod/mini';
import { keys } from '@/database/keys';
import { readRecord, writeRecord } from '@/database/records';
import { isReadable, watchFileLinks } from '@/device/inbox';

const REMEMBERED_LINKS = 20;

async function isRepeat(uri: string): Promise<boolean> {
  const opened = (await readRecord(keys.openedLink, z.array(z.string()))) ?? [];
  if (opened.includes(uri)) return true;
  await writeRecord(keys.openedLink, [...opened, uri].slice(-REMEMBERED_LINKS));
  return false;
}

/**
 * Calls `open` for each file tapped in another app, and gives the way to stop. Android's Recents replays
 * the link that launched the app, so one that was handled before and no longer reads is passed over.
 */
export const watchIncomingFiles = (open: (uri: string) => void): (() => void) =>
  watchFileLinks(async (uri, fromLaunch) => {
    // The file matters more than the memory of it, so it opens when storage does not answer.
    const replayed = (await isRepeat(uri).catch(() => false)) && fromLaunch;
    if (!replayed || (await isReadable(uri).catch(() => false))) open(uri);
  });
