import type { Session } from '@/types/records';

const wordsOf = (text: string): string[] => text.normalize().match(/[\p{L}\p{M}\p{N}]+/gu) ?? [];

/** File systems count bytes, and a character takes up to four. */
const FILE_NAME_CHARACTERS = 50;

/** "Lions Dribbling 2027-03-01.pdf": only letters and digits, so that every system and mail app accepts it. */
export function fileNameFor(teamName: string, { theme, date }: Session, extension: string): string {
  const words = wordsOf(`${teamName} ${theme}`.replace(/['’]/g, '')).join(' ');
  const title = [...words].slice(0, FILE_NAME_CHARACTERS).join('').trim();
  return `${title || 'Session'} ${date}.${extension}`;
}

function mentions(note: string, name: string): boolean {
  const noted = wordsOf(note.toLowerCase());
  const parts = wordsOf(name.toLowerCase()).filter((part) => part.length > 1 && !/^\d+$/.test(part));
  // Scripts without capitals may also have no spaces between words.
  const appears = (part?: string): boolean =>
    !!part && (part === part.toUpperCase() ? note.includes(part) : noted.includes(part));
  return appears(parts[0]) || appears(parts.at(-1));
}

/** The session without the notes that hold a player's first or last name, and how many those were. */
export function withoutNamedNotes(
  session: Session,
  playerNames: readonly string[],
): { session: Session; withheld: number } {
  let withheld = 0;
  const screened = (note: string): string => {
    if (!playerNames.some((name) => mentions(note, name))) return note;
    withheld++;
    return '';
  };
  const note = session.note && screened(session.note);
  const blocks = session.blocks.map((block) => ({ ...block, notes: screened(block.notes) }));
  return { session: { ...session, note, blocks }, withheld };
}
