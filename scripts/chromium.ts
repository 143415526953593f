import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import type { LaunchOptions } from '@playwright/test';

const onPath = (name: string): string[] =>
  (process.env.PATH ?? '').split(delimiter).map((folder: string) => join(folder, name));

const executablePath =
  process.env.CHROMIUM_PATH ??
  ['chromium', 'chromium-browser'].flatMap(onPath).find((path) => existsSync(path));

/** The Chromium named by CHROMIUM_PATH or found on PATH; without one, the installed Google Chrome. */
export const chromiumOptions: LaunchOptions = {
  ...(executablePath ? { executablePath } : { channel: 'chrome' }),
  args: ['--disable-background-networking', '--disable-component-update', '--disable-sync', '--disable-quic'],
};
