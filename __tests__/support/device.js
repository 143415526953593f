// A device whose storage outlives the app, so that a test can restart the app and make storage calls fail.
import { catalog } from '@/catalog';

const zod = jest.requireActual('zod');
const zodMini = jest.requireActual('zod/mini');
const reactNative = jest.requireActual('react-native');
const WRITES = ['setItem', 'removeItem', 'multiRemove'];

function storageOn(device) {
  const { disk } = device;
  const calls = {
    getAllKeys: () => [...disk.keys()],
    getItem: (key) => disk.get(key) ?? null,
    multiGet: (keys) => keys.map((key) => [key, disk.get(key) ?? null]),
    setItem: (key, value) => void disk.set(key, value),
    removeItem: (key) => void disk.delete(key),
    multiRemove: (keys) => keys.forEach((key) => disk.delete(key)),
  };
  const launch = device.launches;
  const guarded =
    (name) =>
    async (...args) => {
      if (device.launches !== launch) return new Promise(() => {});
      await device.before({ name, write: WRITES.includes(name), key: args[0] });
      return calls[name](...args);
    };
  return Object.fromEntries(Object.keys(calls).map((name) => [name, guarded(name)]));
}

export function aDevice(entries = {}) {
  const device = {
    disk: new Map(Object.entries(entries)),
    launches: 0,
    /** Runs before each storage call. It can throw, or never return. */
    before: () => {},
    contents: () => Object.fromEntries(device.disk),
    /** Loads the app's modules afresh, and gives the way to require them. The app that ran before is dead. */
    load() {
      device.launches++;
      jest.resetModules();
      const storage = storageOn(device);
      jest.doMock('@react-native-async-storage/async-storage', () => storage);
      // These hold no state, and loading them for each restart is slow.
      jest.doMock('zod', () => zod);
      jest.doMock('zod/mini', () => zodMini);
      jest.doMock('react-native', () => reactNative);
      jest.doMock('@/catalog', () => ({ catalog }));
      return (path) => require(`../../src/${path}`);
    },
    /** Starts the app, and gives every export of these stores and the main ones. */
    async start(...stores) {
      const from = device.load();
      const names = ['startUp', 'access', 'coach', 'teams', 'teamRecords', 'prompts', ...stores];
      const app = Object.assign({ from }, ...names.map((name) => from(`store/${name}`)));
      await app.startUp();
      return app;
    },
  };
  return device;
}

/** Lets every promise that is not waiting for a timer settle. */
export const settle = () => new Promise((resolve) => jest.requireActual('node:timers').setImmediate(resolve));
