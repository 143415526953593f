import { catalog } from '@/catalog';
import { packSession, unpackSession } from '@/engine/sharing/sessionFile';
import { aDevice, settle } from '../support/device';
import { aPlayer, aSession, aTeam, DAY, stored } from '../support/fixtures';

let mockPhone;
jest.mock('expo-file-system', () => {
  class Entry {
    constructor(...parts) {
      this.uri = parts.map((part) => part.uri ?? part).join('/');
    }
    get exists() {
      return mockPhone.files.has(this.uri);
    }
    get size() {
      return mockPhone.files.get(this.uri)?.length ?? 0;
    }
    create() {}
    write(bytes) {
      mockPhone.files.set(this.uri, bytes);
    }
    delete() {
      mockPhone.files.delete(this.uri);
    }
    async bytes() {
      if (!this.exists) throw new Error('No such file');
      return mockPhone.files.get(this.uri);
    }
    async move(to) {
      to.write(await this.bytes());
      this.delete();
    }
  }
  return { File: Entry, Directory: Entry, Paths: { cache: 'file:///cache' } };
});
jest.mock('expo-print', () => ({ printToFileAsync: (options) => mockPhone.print(options) }));
jest.mock('expo-sharing', () => ({ shareAsync: (...args) => mockPhone.share(...args) }));
jest.mock('expo-linking', () => ({
  getLinkingURL: () => mockPhone.link,
  clearInitialURL: () => (mockPhone.link = null),
  addEventListener: (_, listener) => {
    mockPhone.tapFile = (url) => listener({ url });
    return { remove() {} };
  },
}));

beforeEach(() => {
  mockPhone = {
    files: new Map(),
    link: null,
    share: jest.fn(),
    print: jest.fn(async ({ html }) => {
      mockPhone.files.set('file:///cache/Print/random.pdf', html);
      return { uri: 'file:///cache/Print/random.pdf' };
    }),
  };
});

const session = aSession({ note: 'Noah goes in goal.' });
const capture = async ({ id }) => `data:image/png;base64,${id}`;
const aPhone = (records) => aDevice(stored({ firstLaunch: Date.now(), sessions: [session], ...records }));
async function start(device) {
  const app = await device.start('sending', 'receiving', 'fileLinks');
  await app.openTeam('team1');
  return app;
}

test('check 9: an A4 PDF with each board is offered under a readable name', async () => {
  const app = await start(aPhone());
  expect(await app.exportTrainingCard(session, capture)).toBe('OFFERED');
  expect(mockPhone.print.mock.calls[0][0]).toMatchObject({ width: 595, height: 842, margins: { top: 34 } });
  const [uri, options] = mockPhone.share.mock.calls[0];
  expect(uri).toMatch(/^file:.*\/Lions .+ 2027-03-01\.pdf$/);
  expect(options.mimeType).toBe('application/pdf');
  for (const { exerciseId } of session.blocks)
    expect(mockPhone.files.get(uri)).toContain(`base64,${exerciseId}`);
});

test('a full device is named as the cause of a failed export', async () => {
  const app = await start(aPhone());
  mockPhone.print.mockRejectedValue(new Error('ENOSPC'));
  expect((await app.exportTrainingCard(session, capture)).advice).toMatch(/out of storage/);
  expect(mockPhone.share).not.toHaveBeenCalled();
});

test('a note that names a player stays out of the file, and the coach is told first', async () => {
  const app = await start(aPhone({ players: [aPlayer({ name: 'Noah Visser' })] }));
  const sending = app.sendSession(session);
  await settle();
  expect(mockPhone.share).not.toHaveBeenCalled();
  app.usePrompts.getState().question.answer(true);
  await sending;
  const file = mockPhone.files.get(mockPhone.share.mock.calls[0][0]);
  expect(unpackSession(file, catalog).shared).toMatchObject({ sender: 'Sam', note: '' });
});

test('after the trial nothing is exported or sent, and a received file is still saved', async () => {
  const app = await start(aPhone({ firstLaunch: Date.now() - 20 * DAY }));
  for (const action of [app.sendSession, app.exportTrainingCard]) {
    const held = action(session, capture);
    app.releaseHeldAction();
    await held;
  }
  expect(mockPhone.share).not.toHaveBeenCalled();

  const uri = 'file:///app/Documents/Inbox/session.yftsession';
  mockPhone.files.set(uri, packSession(session, 'Robin'));
  const draft = app.previewReceived(await app.openSharedFile(uri), aTeam(), '2027-03-09');
  expect(await app.saveReceived(draft.session)).toBe(true);
  expect(app.currentRecords('team1', 'sessions')[1]).toMatchObject({ sharedFrom: 'Robin', seasonWeek: 2 });
  expect(mockPhone.files.has(uri)).toBe(false);
});

test('case Sharing: a tapped file opens on a cold and a warm start, and its dead link is passed over', async () => {
  const device = aPhone();
  const open = jest.fn();
  const launchWith = async (link) => {
    mockPhone.link = link;
    (await start(device)).watchIncomingFiles(open);
    await settle();
  };
  mockPhone.files.set('content://mail/1', 'bytes');
  await launchWith('content://mail/1');
  mockPhone.tapFile('youthfootball://');
  mockPhone.tapFile('content://mail/2');
  await settle();
  await launchWith('content://mail/1');
  mockPhone.files.clear();
  await launchWith('content://mail/1');
  expect(open.mock.calls.flat()).toEqual(['content://mail/1', 'content://mail/2', 'content://mail/1']);
});
