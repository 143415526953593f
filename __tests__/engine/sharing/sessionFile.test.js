import { readFileSync } from 'node:fs';
import { crc32, deflateRawSync } from 'node:zlib';
import * as fc from 'fast-check';
import { catalog } from '@/catalog';
import { findExercise } from '@/engine/lookup';
import { totalMinutes } from '@/engine/session/editing';
import { seal } from '@/engine/sharing/envelope';
import { arrivalIn } from '@/engine/sharing/receiving';
import { fileNameFor, withoutNamedNotes } from '@/engine/sharing/sending';
import { packSession, unpackSession } from '@/engine/sharing/sessionFile';
import { AGE_GROUPS, trainsKeepers } from '@/types/ageGroup';
import { LIMITS } from '@/types/limits';
import { aSession } from '../../support/fixtures';
import { forAll } from '../../support/property';

const open = (bytes) => unpackSession(bytes, catalog);
const sent = (session) => open(packSession(session, 'Robin')).shared;
const usual = aSession({ keeperBlock: true });
const file = packSession(usual, 'Robin');
const withContent = (fields, schemaVersion = 1) =>
  seal(JSON.stringify({ schemaVersion, session: { ...sent(usual), ...fields } }));

/** Any bytes under a right header, as the format's description has it. */
function underHeader(body) {
  const checksum = Buffer.alloc(4);
  checksum.writeUInt32BE(crc32(body));
  return Buffer.concat([Buffer.from('YFTS'), checksum, body]);
}

const keeperSessions = catalog.keeperProgrammes.flatMap(({ id, ageGroups, sessions }) =>
  sessions.map(({ title, blocks }, index) =>
    aSession({
      kind: 'KEEPER',
      ageGroup: ageGroups[0],
      playerCount: 2,
      theme: title,
      programmeStep: { programmeId: id, step: index + 1 },
      blocks,
    }),
  ),
);
const anyAge = fc.constantFrom(...AGE_GROUPS);
const anyNote = fc.string({ unit: 'binary', maxLength: 100 });
const anyTeamSession = fc
  .record({
    ageGroup: anyAge,
    playerCount: fc.integer({ min: 5, max: 30 }),
    plannedMinutes: fc.constantFrom(...LIMITS.durations),
    keeperBlock: fc.boolean(),
    seed: fc.nat(),
  })
  .map(aSession);
const anySession = fc
  .tuple(fc.oneof(anyTeamSession, fc.constantFrom(...keeperSessions)), anyNote, anyNote, fc.nat())
  .map(([session, note, notes, shift]) => ({
    ...session,
    note,
    blocks: session.blocks.map((block, index) => ({ ...block, notes, level: ((index + shift) % 5) - 2 })),
  }));

test('any session survives the round trip, and nothing else travels with it', () =>
  forAll(anySession, (session) => {
    const { kind, ageGroup, playerCount, plannedMinutes, programmeStep, note, theme } = session;
    const blocks = session.blocks.map(({ exerciseId, minutes, level, notes }) => ({
      exerciseId,
      minutes,
      level,
      notes,
    }));
    const shared = sent(session);
    expect(shared).toEqual({
      kind,
      ageGroup,
      playerCount,
      plannedMinutes,
      programmeStep,
      note,
      theme,
      blocks,
      sender: 'Robin',
    });
    expect(arrivalIn(ageGroup, shared, catalog)).toEqual({ blocks, notices: [] });
  }));

test('the version 1 file opens', () => {
  const { shared } = open(readFileSync('__tests__/support/files/version-1.yftsession'));
  expect(shared).toMatchObject({
    sender: 'Zoë de Wit',
    ageGroup: 'U11',
    playerCount: 14,
    note: 'Meet at the gate.',
  });
  expect(shared.blocks[1]).toMatchObject({ level: 1, notes: 'Weak foot – 小心 ⚽' });
  expect(totalMinutes(arrivalIn('U11', shared, catalog).blocks)).toBe(60);
});

test('no damaged file opens', () =>
  forAll(anySession, fc.nat(), fc.nat(8), fc.uint8Array({ maxLength: 8 }), (session, place, cut, patch) => {
    const whole = Buffer.from(packSession(session, 'Robin'));
    const at = place % whole.length;
    const damaged = Buffer.concat([whole.subarray(0, at), patch, whole.subarray(at + cut)]);
    fc.pre(!damaged.equals(whole));
    expect(open(damaged)).toEqual({ fault: expect.any(String) });
  }));

test('nonsense under a right checksum is refused without a crash', () =>
  forAll(fc.uint8Array({ maxLength: 2000, size: 'max' }), fc.json(), (bytes, json) => {
    expect(open(underHeader(bytes))).toHaveProperty('fault');
    expect(open(seal(json))).toHaveProperty('fault');
  }));

test('case Sharing: every flipped bit and every cut is refused', () => {
  const faults = new Set();
  for (let at = 0; at < file.length; at++) {
    faults.add(open(file.subarray(0, at)).fault);
    for (let bit = 0; bit < 8; bit++)
      faults.add(open(file.map((byte, i) => (i === at ? byte ^ (1 << bit) : byte))).fault);
  }
  expect(faults).toEqual(new Set(['FOREIGN', 'DAMAGED']));
});

test('case Sharing: a photo, and 195 KB that unpack to 200 MB, are refused with their cause', () => {
  expect(open(readFileSync('assets/brand/favicon.png'))).toEqual({ fault: 'FOREIGN' });
  const bomb = deflateRawSync(Buffer.alloc(200 * 1024 * 1024));
  expect(bomb.length).toBeLessThan(256 * 1024);
  // Its end is broken, so a reader that went on past the limit would call it damaged.
  expect(open(underHeader(bomb.subarray(0, -100)))).toEqual({ fault: 'TOO_LARGE' });
});

const [first] = sent(usual).blocks;
const unknown = { ...first, exerciseId: 'not-in-this-version' };

test.each([
  ['a newer version', withContent({ blocks: 'changed' }, 2), 'NEWER'],
  ['61 blocks', withContent({ blocks: Array(61).fill(first) }), 'INVALID'],
  ['a level of 3', withContent({ blocks: [{ ...first, level: 3 }] }), 'INVALID'],
  ['no known exercise', withContent({ blocks: [unknown] }), 'UNPLAYABLE'],
  ['a head count that no exercise takes', withContent({ playerCount: 1 }), 'UNPLAYABLE'],
  ['more than 256 KB', Buffer.concat([file, Buffer.alloc(256 * 1024)]), 'TOO_LARGE'],
])('a file with %s is refused', (_, bytes, fault) => expect(open(bytes)).toEqual({ fault }));

test('unknown exercises are dropped with a notice', () => {
  const { shared } = open(withContent({ blocks: [unknown, first] }));
  expect(arrivalIn('U11', shared, catalog)).toEqual({
    blocks: [first],
    notices: ['1 exercise is unknown to this version of the app and left out.'],
  });
});

test('keeper training never reaches a team below U10, and a team session keeps its length', () =>
  forAll(anySession, anyAge, (session, teamAge) => {
    const { blocks, notices } = arrivalIn(teamAge, sent(session), catalog);
    const refused = session.kind === 'KEEPER' && !trainsKeepers(teamAge);
    const keepers = blocks.some(({ exerciseId }) => findExercise(catalog, exerciseId).phase === 'KEEPER');
    expect(keepers && !trainsKeepers(teamAge)).toBe(false);
    expect(totalMinutes(blocks)).toBe(refused ? 0 : session.plannedMinutes);
    expect(notices.length > 0).toBe(teamAge !== session.ageGroup);
  }));

test('a keeper session from the other programme is pointed out', () => {
  expect(arrivalIn('U10', sent(keeperSessions.at(-1)), catalog).notices.at(-1)).toMatch(/older keepers/);
  expect(arrivalIn('U15', sent(keeperSessions[0]), catalog).notices.at(-1)).toMatch(/younger keepers/);
});

test('case Sharing: any team name gives a safe file name', () => {
  const session = { ...usual, theme: 'Passing' };
  expect(fileNameFor("Zoë's <b>U9</b> & 小狮子 / A", session, 'pdf')).toBe(
    'Zoës b U9 b 小狮子 A Passing 2027-03-01.pdf',
  );
  forAll(anyNote, (teamName) => {
    const name = fileNameFor(teamName, session, 'yftsession');
    expect(name).toMatch(/^[^\0-\x1f/\\:*?"<>|%#.]+\.yftsession$/);
    expect(Buffer.byteLength(name)).toBeLessThan(255);
  });
});

test.each([
  ['noah rests today', 1],
  ['Watch Visser’s ankle', 1],
  ['让小明守门', 1],
  ['Zoe is injured', 1],
  ['jan in goal', 1],
  ['Unload the van', 0],
  ['Balance on the left', 0],
])('the note "%s" names %i players', (note, withheld) => {
  const result = withoutNamedNotes({ ...usual, note }, [
    'Noah Visser',
    'Lance',
    'Zoë',
    'Pieter Jan van Dam',
    '小明',
  ]);
  expect(result).toMatchObject({ withheld, session: { note: withheld ? '' : note } });
});
