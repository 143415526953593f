import * as z from 'zod/mini';
import { keys } from './keys';
import { readRecord, writeRecord } from './records';

/** The entry at index n lifts stored data from format n + 1 to n + 2. It may be cut off, so it must be safe to rerun. */
type Migration = () => Promise<void>;
const MIGRATIONS: Migration[] = [];

export class NewerDataError extends Error {}

/** Brings stored data to this version's format. Data from a newer version is left untouched. */
export async function migrate(migrations: readonly Migration[] = MIGRATIONS): Promise<void> {
  const current = migrations.length + 1;
  const stored = await readRecord(keys.format, z.int().check(z.positive()));
  if (stored === undefined) return writeRecord(keys.format, current);
  if (stored > current) throw new NewerDataError(`Stored format ${stored} is newer than ${current}.`);
  for (let format = stored; format < current; format++) {
    await migrations[format - 1]?.();
    await writeRecord(keys.format, format + 1);
  }
}
