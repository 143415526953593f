import type { ReactElement } from 'react';
import { ClockFace } from '@/components/live/ClockFace';
import { RunProgress } from '@/components/live/RunProgress';
import { countdown, inLastMinute } from '@/engine/live/readings';
import { standingOf } from '@/engine/live/timeline';
import { useLive } from '@/store/liveRun';

/** The only part of Live that a tick redraws. */
export function RunClock({
  size,
  withProgress,
}: {
  size: number;
  withProgress?: boolean;
}): ReactElement | null {
  const timeline = useLive(({ run }) => run?.timeline);
  if (!timeline) return null;
  const tone = standingOf(timeline) !== 'RUNNING' ? 'caution' : inLastMinute(timeline) ? 'danger' : 'ink';
  return (
    <>
      {withProgress && <RunProgress timeline={timeline} />}
      <ClockFace time={countdown(timeline)} size={size} tone={tone} />
    </>
  );
}
