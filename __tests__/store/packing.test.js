import { keys } from '@/database/keys';
import { aDevice } from '../support/device';
import { aSession, stored } from '../support/fixtures';

const KEY = keys.packed('team1', 'session1');
const session = aSession();

async function withTicks(packed) {
  const device = aDevice(stored({ sessions: [session], extra: { [KEY]: packed } }));
  const app = await device.start('packing');
  return {
    device,
    app,
    tick: (kind, qty) => app.tickKit('team1', 'session1', { kind, qty }, true),
    onDisk: () => JSON.parse(device.disk.get(KEY)),
  };
}

test('quick ticks add up, on top of those already stored', async () => {
  const { tick, onDisk } = await withTicks({ CONE: 12 });
  await Promise.all([tick('BIB', 14), tick('BALL', 7)]);
  expect(onDisk()).toEqual({ CONE: 12, BIB: 14, BALL: 7 });
});

test.each([
  ['read', false],
  ['write', true],
])('a tick whose %s fails is reported and leaves the stored ticks alone', async (_, failingWrite) => {
  const { device, app, tick, onDisk } = await withTicks({ CONE: 12 });
  device.before = ({ key, write }) => {
    if (key === KEY && write === failingWrite) throw new Error('no answer');
  };
  expect(await tick('BIB', 14)).toBe(false);
  expect(app.usePrompts.getState().flash.problem).toBe(true);

  device.before = () => {};
  await tick('BALL', 7);
  expect(onDisk()).toEqual({ CONE: 12, BALL: 7 });
});

test('ticks go when their session is deleted', async () => {
  const { device, app } = await withTicks({ CONE: 12 });
  await app.deleteRecord('team1', 'sessions', session);
  expect(device.disk.has(KEY)).toBe(false);
});
