import { AppState } from 'react-native';
import { create } from 'zustand';
import { writeRecord } from '@/database/records';
import { catchUp, untilNextSecond, type Move } from '@/engine/live/timeline';
import type { Timeline } from '@/types/timeline';
import { commit } from './saving';
import { blowWhistle } from './whistle';

/** Whether the latest write of a clock failed. */
export const useClockStorage = create<{ failed: boolean }>(() => ({ failed: false }));

/** A clock never waits for storage, and its failure is a line on the screen, since a message would cover the time. */
export function storeClock(key: string, value: unknown): void {
  void commit(() =>
    writeRecord(key, value).then(
      () => useClockStorage.setState({ failed: false }),
      () => useClockStorage.setState({ failed: true }),
    ),
  );
}

interface Clock {
  /** Undefined when there is nothing to time, or its owner was deleted. */
  read: () => Timeline | undefined;
  show: (timeline: Timeline) => void;
  store: (timeline: Timeline) => void;
}

/**
 * Keeps a timeline current and blows its whistles, whichever screen is open. The function it gives catches
 * up and then makes the coach's move, if there is one. Timers only wake it: the time comes from timestamps.
 */
export function timekeeper({ read, show, store }: Clock): (move?: Move) => void {
  let timer: ReturnType<typeof setTimeout> | undefined;

  function drive(move?: Move): void {
    clearTimeout(timer);
    const before = read();
    if (!before) return;
    const now = Date.now();
    const caught = catchUp(before, now);
    const timeline = move ? move(caught.timeline, now) : caught.timeline;
    if (caught.whistle) blowWhistle(caught.whistle);
    if (timeline.since !== null) timer = setTimeout(() => drive(), untilNextSecond(timeline));
    show(timeline);
    const clockWentBack = now < (before.since ?? now);
    if (move || clockWentBack || timeline.index !== before.index) store(timeline);
  }

  AppState.addEventListener('change', (state) => {
    if (state === 'active') drive();
    if (state !== 'background') return;
    drive((timeline) => timeline);
    // A phone runs timers for a moment longer but plays nothing, so a whistle waits for the return.
    clearTimeout(timer);
  });
  return drive;
}
