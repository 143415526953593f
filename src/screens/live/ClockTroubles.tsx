import type { ReactElement } from 'react';
import { Words } from '@/components/typography/Words';
import { useClockStorage } from '@/store/timekeeper';
import { useWhistle } from '@/store/whistle';

const NO_SOUND = 'The whistle made no sound. The screen still flashes and the phone buzzes.';
const NOT_STORED = 'The clock goes on, but it could not be saved. Keep the app open.';

/** What has gone wrong beside a clock that goes on. Each line leaves when the next try works. */
export function ClockTroubles(): ReactElement {
  const silent = useWhistle((state) => state.soundFailed);
  const unsaved = useClockStorage((state) => state.failed);
  const lines = [...(silent ? [NO_SOUND] : []), ...(unsaved ? [NOT_STORED] : [])];
  return (
    <>
      {lines.map((line) => (
        <Words key={line} as="smallStrong" tone="danger" role="alert" centred maxFontSizeMultiplier={1.1}>
          {line}
        </Words>
      ))}
    </>
  );
}
