import type * as OnPhones from './photos';

// A browser has no folder for the app, so a record holds the photo itself, as a small square.
const SIDE = 256;

export const keepPhoto: typeof OnPhones.keepPhoto = async (pickedUri) => {
  const image = Object.assign(new Image(), { src: pickedUri });
  await image.decode().finally(() => URL.revokeObjectURL(pickedUri));
  const crop = Math.min(image.width, image.height);
  const [left, top] = [(image.width - crop) / 2, (image.height - crop) / 2];
  const canvas = Object.assign(document.createElement('canvas'), { width: SIDE, height: SIDE });
  canvas.getContext('2d')?.drawImage(image, left, top, crop, crop, 0, 0, SIDE, SIDE);
  return canvas.toDataURL('image/jpeg', 0.7);
};

export const photoAddress: typeof OnPhones.photoAddress = (stored) => stored;

export const photoDataUri: typeof OnPhones.photoDataUri = async (stored) => stored;

export const keptPhotos: typeof OnPhones.keptPhotos = () => [];

export const erasePhoto: typeof OnPhones.erasePhoto = () => undefined;
