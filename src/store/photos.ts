import { useDamagedRecords } from '@/database/damage';
import { keyPatterns, keys, orphanTest } from '@/database/keys';
import { listKeys, readRecord } from '@/database/records';
import { erasePhoto, keepPhoto, keptPhotos } from '@/device/photos';
import { coachSchema } from '@/types/coach';
import { playerSchema } from '@/types/records';
import { commit } from './saving';

// An owner is named by the key of its record, the coach's or a player's, and its files by that key's last part.
const idOf = (ownerKey: string): string => ownerKey.slice(ownerKey.lastIndexOf('/') + 1);

/** The owners whose form is open. A photo just picked there has no record yet. */
const beingEdited = new Set<string>();

/** No record points at a leftover file, so failing to remove it is no failed save. */
const quietly = (tidy: () => Promise<void>): Promise<void> => tidy().catch(() => undefined);

export const adoptPhoto = (pickedUri: string, ownerKey: string): Promise<string> =>
  keepPhoto(pickedUri, idOf(ownerKey));

/** Removes an owner's photos except the one in its record. A damaged record keeps them all. */
export const dropUnusedPhotos = (ownerKey: string): Promise<void> =>
  quietly(async () => {
    const photos = keptPhotos().filter(({ ownerId }) => ownerId === idOf(ownerKey));
    if (photos.length === 0) return;
    const owner = await readRecord<{ photoUri?: string }>(
      ownerKey,
      ownerKey === keys.coach ? coachSchema : playerSchema,
    );
    if (useDamagedRecords.getState()[ownerKey]) return;
    for (const { stored } of photos) if (stored !== owner?.photoUri) erasePhoto(stored);
  });

/** Shields an owner's photos while its form is open. Call the result on closing: only what was saved stays. */
export function holdPhotos(ownerKey: string): () => void {
  beingEdited.add(idOf(ownerKey));
  // In the queue, so that a save still under way is finished first.
  return () =>
    void commit(() => {
      beingEdited.delete(idOf(ownerKey));
      return dropUnusedPhotos(ownerKey);
    });
}

/** Removes the photos whose owner is gone. It looks at keys alone, so a damaged record counts as an owner. */
export const sweepPhotos = (): Promise<void> =>
  quietly(async () => {
    const photos = keptPhotos().filter(({ ownerId }) => !beingEdited.has(ownerId));
    if (photos.length === 0) return;
    const allKeys = await listKeys();
    const isOrphan = orphanTest(allKeys);
    const owners = new Set(
      allKeys
        .filter((key) => key === keys.coach || (keyPatterns.player.test(key) && !isOrphan(key)))
        .map(idOf),
    );
    for (const { stored, ownerId } of photos) if (!owners.has(ownerId)) erasePhoto(stored);
  });
