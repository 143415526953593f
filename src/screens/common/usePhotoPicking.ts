import { useEffect, useEffectEvent, useState } from 'react';
import { isDiskFull } from '@/database/failures';
import { CameraDenied, fromInterruptedPick, type PhotoSource } from '@/device/photoPicker';
import { adoptPhoto, holdPhotos } from '@/store/photos';
import { ask } from '@/store/prompts';
import { useOnce } from './useOnce';

function problemWith(error: unknown): string {
  if (error instanceof CameraDenied)
    return 'To take a photo, allow the camera for this app in your device’s settings.';
  if (isDiskFull(error)) return 'This device is out of storage. Free some space and try again.';
  return 'That photo could not be used. Try another one.';
}

/** After a restart nothing tells whose photo it was, so the coach decides. */
const ifWanted: PhotoSource = async () => {
  const uri = await fromInterruptedPick();
  const question = {
    title: 'Use your last photo here?',
    message: 'The app was closed while you were taking or choosing it.',
    yes: 'Use photo',
  };
  return uri && (await ask(question)) ? uri : undefined;
};

/** Picks photos for the record at `ownerKey`. Those that the form does not save go when it closes. */
export function usePhotoPicking(
  ownerKey: string,
  onPicked: (photoUri: string) => void,
): { pick: (source: PhotoSource) => Promise<void>; problem?: string } {
  const [problem, setProblem] = useState<string>();
  const pick = useOnce(async (source: PhotoSource) => {
    setProblem(undefined);
    try {
      const uri = await source();
      if (uri) onPicked(await adoptPhoto(uri, ownerKey));
    } catch (error) {
      setProblem(problemWith(error));
    }
  });
  const resume = useEffectEvent(() => void pick(ifWanted));
  useEffect(() => holdPhotos(ownerKey), [ownerKey]);
  useEffect(() => resume(), []);
  return { pick, problem };
}
