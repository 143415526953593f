import { lettering } from '@/theme/lettering';
import { brightSkin, navySkin } from '@/theme/skins';

function luminance(hex) {
  const [red, green, blue] = [1, 3, 5]
    .map((at) => parseInt(hex.slice(at, at + 2), 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(a, b) {
  const [dark, light] = [luminance(a), luminance(b)].sort((x, y) => x - y);
  return (light + 0.05) / (dark + 0.05);
}

test.each([
  ['navy', 4.5, navySkin],
  ['bright', 7, brightSkin],
])('text on the %s skin has a contrast of %d', (_name, least, skin) => {
  const { ink, soft, accent, caution, danger, onAccent, phases } = skin;
  const pairs = [
    ...[ink, soft, accent, caution, danger, ...Object.values(phases)].flatMap((text) =>
      [skin.page, skin.card, skin.raised].map((ground) => [text, ground]),
    ),
    ...[accent, ...Object.values(phases)].map((ground) => [onAccent, ground]),
  ];
  expect(pairs.filter(([text, ground]) => contrast(text, ground) < least)).toEqual([]);
});

test('no text is under 13 px', () => {
  expect(Math.min(...Object.values(lettering).map((style) => style.fontSize))).toBeGreaterThanOrEqual(13);
});
