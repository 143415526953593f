// What a coach can do, as store actions, for the tests that go through all of them.
import { catalog } from '@/catalog';
import { keys } from '@/database/keys';
import { programmeProgress } from '@/engine/keeper/programme';
import { finish, newTimeline, resume } from '@/engine/live/timeline';
import { shiftLevel } from '@/engine/session/editing';
import { packSession, unpackSession } from '@/engine/sharing/sessionFile';
import { aPlayer, aScan, aSession, aTeam, NOW, stored } from './fixtures';

export const team = aTeam();
export const session = aSession();
const running = aSession({ id: 'running' });
const player = aPlayer();
const scan = aScan();
const tokens = [{ playerId: player.id, x: 0.5, y: 0.5, side: 'OWN' }];
const formation = { id: 'formation1', teamId: team.id, name: 'Diamond', tokens };
const { programmeId, current: step } = programmeProgress({ ageGroup: 'U11', earlier: [] }, catalog);
const received = unpackSession(packSession(session, 'Kim'), catalog);
const run = {
  teamId: team.id,
  sessionId: running.id,
  startedAt: NOW,
  timeline: newTimeline(running.blocks, false),
};

export const STORES = [
  'generating',
  'sessionEdits',
  'keeperProgramme',
  'liveRun',
  'liveActions',
  'matchClock',
  'packing',
  'players',
  'scans',
  'receiving',
  'sending',
];

/** A team with one of everything, and a Live run under way. */
export const busyTeam = (extra) =>
  stored({
    sessions: [session, running],
    players: [player],
    scans: [scan],
    formations: [formation],
    extra: { [keys.liveRun(team.id, running.id)]: run, ...extra },
  });

const edit = (app) => app.editSession(session, (each) => shiftLevel(each, each.blocks[0].id, 1));

/** Each resolves with whether the app confirmed it as saved. None is locked after the trial. */
export const FREE_ACTIONS = {
  'change the profile': (app) => app.saveCoach({ name: 'Kim', paceMetres: 0.7 }),
  'add a team': (app) => app.saveTeam('team2', aTeam({ id: 'team2' })),
  'edit a team': (app) => app.saveTeam(team.id, { ...team, ageGroup: 'U12' }),
  'delete a team': (app) => app.deleteTeam(team.id),
  'save a preview': (app) => app.saveRecord(team.id, 'sessions', aSession({ id: 'new' })),
  'make a block harder': edit,
  'swap a block': (app) => app.putExercise(session, catalog.exercises[0], session.blocks[1].id),
  'delete a session': (app) => app.deleteRecord(team.id, 'sessions', running),
  'add a keeper block': (app) => app.addKeeperBlock(team, session),
  'tick a keeper step': (app) => app.tickKeeperStep(team, { programmeId, step: 1 }, true),
  'plan a keeper session': (app) =>
    app.saveRecord(team.id, 'sessions', app.keeperSession(team, programmeId, step, '2027-03-02')),
  'tick the packing list': (app) => app.tickKit(team.id, session.id, { kind: 'CONE', qty: 12 }, true),
  'add a player': (app) => app.saveRecord(team.id, 'players', aPlayer({ id: 'player2' })),
  'delete a player': (app) => app.deletePlayer(player),
  'add a scan': (app) => app.saveScan(player, { ...scan, date: '2027-02-01' }),
  'correct a scan': (app) => app.saveScan(player, { ...scan, juggles: 9 }, scan),
  'save a formation': (app) => app.saveRecord(team.id, 'formations', { ...formation, name: 'Box' }),
  'delete a formation': (app) => app.deleteRecord(team.id, 'formations', formation),
  'save a received session': (app) =>
    app.saveReceived(app.previewReceived(received, team, '2027-03-02').session),
  'resume and finish a Live run': (app) => {
    [resume, finish].forEach((move) => app.driveRun(move));
    return app.closeRun(running);
  },
};
