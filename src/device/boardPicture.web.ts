import { SairaCondensed_700Bold } from '@expo-google-fonts/saira-condensed/700Bold';
import { Asset } from 'expo-asset';
import { boardPaint } from '@/theme/boardPaint';
import { faces } from '@/theme/faces';
import type * as OnPhones from './boardPicture';

async function numbersFace(): Promise<string> {
  const font = await (await fetch(Asset.fromModule(SairaCondensed_700Bold).uri)).blob();
  const reader = new FileReader();
  await new Promise((resolve) => {
    reader.onloadend = resolve;
    reader.readAsDataURL(font);
  });
  return `@font-face{font-family:${faces.numbers};src:url(${String(reader.result)})}`;
}

/**
 * In a browser view-shot loses the discs' font and draws at screen resolution. The board is already SVG,
 * so it becomes its own picture, with the font inside it.
 */
export const pictureOfBoard: typeof OnPhones.pictureOfBoard = async (frame) => {
  const drawn = (frame as unknown as HTMLElement).querySelector('svg');
  if (!drawn) throw new Error('The board is not on screen.');
  const svg = drawn.cloneNode(true) as SVGSVGElement;
  for (const name of ['width', 'height']) svg.removeAttribute(name);
  svg.style.cssText = `background:${boardPaint.verge}`;
  const style = document.createElementNS(svg.namespaceURI, 'style');
  style.textContent = await numbersFace();
  svg.prepend(style);
  return `data:image/svg+xml,${encodeURIComponent(new XMLSerializer().serializeToString(svg))}`;
};
