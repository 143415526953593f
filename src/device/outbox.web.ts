import { SESSION_FILE } from '@/types/sharedSession';
import type * as OnPhones from './outbox';

const FRAME_ID = 'training-card';

export const offerSessionFile: typeof OnPhones.offerSessionFile = async (name, bytes) => {
  const href = URL.createObjectURL(new Blob([bytes], { type: SESSION_FILE.mimeType }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
};

/** expo-print would print the app itself. The frame stays until the next card, as not every browser waits in print(). */
export const offerPdf: typeof OnPhones.offerPdf = async (_name, html) => {
  document.getElementById(FRAME_ID)?.remove();
  const frame = Object.assign(document.createElement('iframe'), {
    id: FRAME_ID,
    title: 'Training card',
    srcdoc: html,
  });
  frame.style.cssText = 'position:fixed;width:0;height:0;border:0;visibility:hidden';
  await new Promise((resolve) => {
    frame.onload = resolve;
    document.body.append(frame);
  });
  frame.contentWindow?.print();
};
