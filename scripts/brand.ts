// Draws the icon, the splash and the favicon into assets/brand: a ball, and its dribble past a cone.
import { chromium } from '@playwright/test';
import { boardPaint } from '@/theme/boardPaint';
import { navySkin } from '@/theme/skins';
import { chromiumOptions } from './chromium';

const { page: navy, accent, ink } = navySkin;

const corner = (radius: number, fifth: number): string => {
  const angle = (fifth * 2 * Math.PI) / 5;
  return `${(radius * Math.sin(angle)).toFixed(2)} ${(-radius * Math.cos(angle)).toFixed(2)}`;
};
const fifths = [0, 1, 2, 3, 4];
const pentagon = `M${fifths.map((fifth) => corner(8, fifth)).join('L')}Z`;
const seams = fifths
  .map(
    (fifth) =>
      `<g transform="rotate(${72 * fifth})"><path d="M0-8V-15"/><path d="M0-15L-6-20.5V-26H6V-20.5Z" fill="${navy}"/></g>`,
  )
  .join('');

const mark = `
  <path d="M34 53C38 40 44 52 52 46S56 32 64 34 72 28 75 24" fill="none" stroke="${accent}" stroke-width="5.5" stroke-linecap="round"/>
  <path d="M84 13L82 31 67 20Z" fill="${accent}" stroke="${accent}" stroke-width="2" stroke-linejoin="round"/>
  <path d="M74 55L84 80H64Z M61 82H87" fill="${boardPaint.cones.orange}" stroke="${boardPaint.cones.orange}" stroke-width="4" stroke-linejoin="round" stroke-linecap="round"/>
  <g transform="translate(33 65)">
    <clipPath id="ball"><circle r="20"/></clipPath>
    <circle r="23" fill="${navy}"/><circle r="21" fill="${ink}"/>
    <g clip-path="url(#ball)" stroke="${navy}" stroke-width="1.6" stroke-linejoin="round"><path d="${pentagon}" fill="${navy}"/>${seams}</g>
  </g>`;

const PICTURES = [
  { name: 'icon', size: 1024, margin: 6, ground: navy },
  // Android masks an adaptive icon down to its middle two thirds.
  { name: 'adaptive-icon', size: 1024, margin: 45, ground: 'none' },
  { name: 'splash', size: 512, margin: 24, ground: 'none' },
  { name: 'favicon', size: 64, margin: 0, ground: navy },
];

async function draw(): Promise<void> {
  const browser = await chromium.launch(chromiumOptions);
  for (const { name, size, margin, ground } of PICTURES) {
    const page = await browser.newPage({ viewport: { width: size, height: size } });
    const box = `${-margin} ${-margin} ${100 + 2 * margin} ${100 + 2 * margin}`;
    await page.setContent(
      `<body style="margin:0;background:${ground}"><svg viewBox="${box}" display="block">${mark}</svg>`,
    );
    await page.screenshot({ path: `assets/brand/${name}.png`, omitBackground: ground === 'none' });
  }
  await browser.close();
}

void draw();
