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

const folded = (text: string): string =>
  text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '');

function mentions(note: string, name: string): boolean {
  const noted = wordsOf(folded(note));
  const words = wordsOf(name).filter((word) => word.length > 1 && !/^\d+$/.test(word));
  // A middle word in lower case, such as "van" or "de", is no name.
  const parts = words.filter(
    (word, index) => index === 0 || index === words.length - 1 || word !== word.toLowerCase(),
  );
  // Scripts without capitals may also have no spaces between words.
  return parts.some((part) =>
    part.toLowerCase() === part.toUpperCase()
      ? note.includes(part)
      : wordsOf(folded(part)).every((word) => noted.includes(word)),
  );
}

/** The session without the notes that hold any part of a player's name, and how many those were. */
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
