// Draws contact sheets into out/sheets: each board of the given exercise files beside its instruction.
import { readdirSync, readFileSync } from 'node:fs';
import { basename, dirname, join } from 'node:path';
import { chromium } from '@playwright/test';
import { buildSync } from 'esbuild';
import { faces } from '@/theme/faces';
import type { Exercise } from '@/types/catalog';
import { chromiumOptions } from '../chromium';

const PER_SHEET = 10;

const everyFile = (): string[] =>
  readdirSync('assets/catalog', { recursive: true, encoding: 'utf8' })
    .filter((file) => /exercises.*\.json$/.test(file))
    .map((file) => join('assets/catalog', file));

async function drawSheets(files: string[]): Promise<void> {
  const [script] = buildSync({
    entryPoints: ['scripts/catalog/sheetPage.tsx'],
    bundle: true,
    write: false,
    jsx: 'automatic',
    alias: { 'react-native': 'react-native-web' },
    resolveExtensions: ['.web.js', '.tsx', '.ts', '.js'],
    loader: { '.js': 'jsx' },
    external: ['@react-native/assets-registry/registry'],
    banner: { js: 'var require = () => ({}), global = window;' },
    define: { __DEV__: 'false', 'process.env.NODE_ENV': '"production"' },
  }).outputFiles;
  const font = readFileSync(
    `node_modules/@expo-google-fonts/saira-condensed/700Bold/${faces.numbers}.ttf`,
    'base64',
  );

  const browser = await chromium.launch(chromiumOptions);
  const page = await browser.newPage({ viewport: { width: 1500, height: 300 } });
  await page.setContent(`<style>
    @font-face { font-family: ${faces.numbers}; src: url(data:font/ttf;base64,${font}) }
    main { display: grid; grid-template-columns: 1fr 1fr; gap: 12px; font: 15px sans-serif }
    section { display: grid; grid-template-columns: 435px 1fr; gap: 10px } h2 { margin: 0; font-size: 18px }
  </style><body>`);
  await page.addScriptTag({ content: script?.text });
  for (const file of files) {
    const exercises: Exercise[] = JSON.parse(readFileSync(file, 'utf8'));
    for (let first = 0; first < exercises.length; first += PER_SHEET) {
      const path = `out/sheets/${basename(dirname(file))}-${basename(file, '.json')}-${first / PER_SHEET + 1}.png`;
      await page.evaluate(`showExercises(${JSON.stringify(exercises.slice(first, first + PER_SHEET))})`);
      await page.getByRole('img', { name: `Board: ${exercises[first]?.title}`, exact: true }).waitFor();
      await page.screenshot({ path, fullPage: true });
      console.log(path);
    }
  }
  await browser.close();
}

void drawSheets(process.argv.length > 2 ? process.argv.slice(2) : everyFile());
