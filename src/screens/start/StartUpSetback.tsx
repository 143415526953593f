import type { ReactElement } from 'react';
import { Setback } from '@/components/kit/Setback';
import { startUp, type StartUpFailure } from '@/store/startUp';

const EXPLANATIONS: Record<StartUpFailure, { title: string; text: string }> = {
  UNREADABLE: {
    title: 'Your data could not be read',
    text: 'The storage on this device did not answer. Nothing was changed.',
  },
  DISK_FULL: {
    title: 'This device is out of storage',
    text: 'Free some space, then try again. Nothing was lost.',
  },
  NEWER_DATA: {
    title: 'Update the app to go on',
    text: 'Your data was saved by a newer version of this app. It has been left untouched.',
  },
};

export function StartUpSetback({ failure }: { failure: StartUpFailure }): ReactElement {
  return <Setback {...EXPLANATIONS[failure]} action="Retry" onAction={startUp} />;
}
