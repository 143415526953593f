import AsyncStorage from '@react-native-async-storage/async-storage';
import { safeParse, type core } from 'zod/mini';
import { forgetDamage, useDamagedRecords } from './damage';
import { isUnder, keys, orphanTest } from './keys';

export type Schema<T> = core.$ZodType<T>;

function checked<T>(key: string, raw: string | null, schema: Schema<T>): T[] {
  if (raw === null) return [];
  let cause: string;
  try {
    // zod's own compiling at first use costs more than it saves on a few records.
    const result = safeParse(schema, JSON.parse(raw), { jitless: true });
    if (result.success) return [result.data];
    cause = result.error.issues.map((issue) => issue.path.join('.') || 'its shape').join(', ');
  } catch {
    cause = 'it is not JSON';
  }
  useDamagedRecords.setState({ [key]: { raw, cause } });
  return [];
}

export const listKeys = (): Promise<readonly string[]> => AsyncStorage.getAllKeys();

/** The sound records at these keys. A damaged one is reported and left as it is; a failed read rejects. */
export async function readRecords<T>(wanted: readonly string[], schema: Schema<T>): Promise<T[]> {
  if (wanted.length === 0) return [];
  return (await AsyncStorage.multiGet(wanted)).flatMap(([key, raw]) => checked(key, raw, schema));
}

export async function readRecord<T>(key: string, schema: Schema<T>): Promise<T | undefined> {
  return checked(key, await AsyncStorage.getItem(key), schema)[0];
}

export async function writeRecord(key: string, value: unknown): Promise<void> {
  const damaged = useDamagedRecords.getState()[key];
  if (damaged) await AsyncStorage.setItem(keys.setAside(key), damaged.raw);
  await AsyncStorage.setItem(key, JSON.stringify(value));
  forgetDamage((each) => each === key);
}

async function removeKeys(unwanted: readonly string[]): Promise<void> {
  if (unwanted.length > 0) await AsyncStorage.multiRemove(unwanted);
}

/**
 * Deletes a record and all it owns. The record goes first, which hides the rest at once;
 * whatever is left of that after a failure or a crash goes with `sweepOrphans` at the next start.
 */
export async function removeRecord(key: string): Promise<void> {
  await AsyncStorage.removeItem(key);
  forgetDamage((each) => each === key || isUnder(key, each));
  await listKeys()
    .then((all) => removeKeys(all.filter((each) => isUnder(key, each))))
    .catch(() => undefined);
}

export const sweepOrphans = (allKeys: readonly string[]): Promise<void> =>
  removeKeys(allKeys.filter(orphanTest(allKeys)));
