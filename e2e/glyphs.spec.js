import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { glyphPath } from '@/components/kit/glyphPath';
import { expect, test } from './support/app';

const SIDE = 96;

const element = ([name, attributes]) =>
  `<${name} ${Object.entries(attributes)
    .map(([key, value]) => `${key}="${value}"`)
    .join(' ')}/>`;
const picture = (nodes) =>
  `data:image/svg+xml,${encodeURIComponent(
    `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 24 24" fill="none" stroke="black" stroke-width="2" stroke-linecap="round" stroke-linejoin="round">${nodes.map(element).join('')}</svg>`,
  )}`;

async function differingPixels([sources, side]) {
  const [one, other] = await Promise.all(
    sources.map(async (src) => {
      const image = Object.assign(new Image(side, side), { src });
      await image.decode();
      const canvas = new OffscreenCanvas(side, side).getContext('2d');
      canvas.drawImage(image, 0, 0, side, side);
      return canvas.getImageData(0, 0, side, side).data;
    }),
  );
  return one.filter((value, index) => Math.abs(value - other[index]) > 128).length;
}

test('each icon that the app uses looks the same as one path as it does in Lucide', async ({ page }) => {
  const used = new Set(
    readdirSync('src', { recursive: true })
      .filter((file) => /\.tsx?$/.test(file))
      .flatMap(
        (file) => readFileSync(join('src', file), 'utf8').match(/@lucide\/icons\/icons\/[\w-]+/g) ?? [],
      ),
  );
  expect(used.size).toBeGreaterThan(30);
  for (const name of used) {
    const { default: icon } = await import(name);
    const sources = [picture(icon.node), picture([['path', { d: glyphPath(icon) }]])];
    expect(await page.evaluate(differingPixels, [sources, SIDE]), name).toBe(0);
  }
});
