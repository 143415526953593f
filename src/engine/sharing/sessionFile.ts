import { z } from 'zod';
import type { Catalog } from '@/types/catalog';
import type { Session } from '@/types/records';
import { sharedSessionSchema, type SharedSession } from '@/types/sharedSession';
import { seal, unseal, type EnvelopeFault } from './envelope';
import { playablePart } from './receiving';

const SCHEMA_VERSION = 1;
const versionedSchema = z.object({ schemaVersion: z.int().positive(), session: z.unknown().optional() });

export type FileFault = EnvelopeFault | 'UNREADABLE' | 'NEWER' | 'INVALID' | 'UNPLAYABLE';

export const CANNOT_OPEN = 'This file cannot be opened';
export const FAULT_CAUSES: Record<FileFault, string> = {
  UNREADABLE: 'It could not be read. Open it again from the app it came in, or save it to this device first.',
  FOREIGN: 'It is not a session shared from this app.',
  TOO_LARGE: 'It is too large to be a shared session.',
  DAMAGED: 'It is damaged or incomplete. Ask the sender to share it again.',
  NEWER: 'It was made by a newer version of the app. Update the app and open it again.',
  INVALID: 'The session in it is not valid. Ask the sender to share it again.',
  UNPLAYABLE: 'This version of the app has no exercises to run it with. Update the app and open it again.',
};

export interface Received {
  shared: SharedSession;
  checksum: string;
}
export type OpenedFile = Received | { fault: FileFault };

export const packSession = (session: Session, sender: string): Uint8Array<ArrayBuffer> =>
  seal(
    JSON.stringify({
      schemaVersion: SCHEMA_VERSION,
      session: sharedSessionSchema.parse({ ...session, sender }),
    }),
  );

/** Never throws, whatever the bytes are. */
export function unpackSession(file: Uint8Array, catalog: Catalog): OpenedFile {
  const opened = unseal(file);
  if ('fault' in opened) return opened;
  const versioned = versionedSchema.safeParse(opened.content).data;
  if (versioned && versioned.schemaVersion > SCHEMA_VERSION) return { fault: 'NEWER' };
  const shared = sharedSessionSchema.safeParse(versioned?.session).data;
  if (!shared) return { fault: 'INVALID' };
  if (playablePart(shared, catalog).blocks.length === 0) return { fault: 'UNPLAYABLE' };
  return { shared, checksum: opened.checksum };
}
