import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerOptions,
} from 'expo-image-picker';
import { Platform } from 'react-native';

export class CameraDenied extends Error {}

/** Resolves with the address of a temporary file, or undefined when the coach chose nothing. */
export type PhotoSource = () => Promise<string | undefined>;

const SQUARE: ImagePickerOptions = {
  mediaTypes: 'images',
  allowsEditing: true,
  aspect: [1, 1],
  quality: 0.5,
};

export const fromCamera: PhotoSource = async () => {
  if (!(await requestCameraPermissionsAsync()).granted) throw new CameraDenied();
  return (await launchCameraAsync(SQUARE)).assets?.[0]?.uri;
};

/** The system's picker hands over one photo and needs no permission. */
export const fromLibrary: PhotoSource = async () => (await launchImageLibraryAsync(SQUARE)).assets?.[0]?.uri;

/** Android may close the app while its camera is open, and holds the photo for the next start. */
export const fromInterruptedPick: PhotoSource = async () => {
  if (Platform.OS !== 'android') return undefined;
  const result = await getPendingResultAsync();
  return result && 'assets' in result ? result.assets?.[0]?.uri : undefined;
};
