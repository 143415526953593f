import type { Part, Timeline, WhistleCall } from '@/types/timeline';

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const EXTRA_MINUTES = 2;
/** Keeps the countdown to two digits of minutes. */
const LONGEST_PART = 99 * MINUTE;
/** A whistle this late would sound long after everyone went home. */
const STALE_WHISTLE = 30 * MINUTE;

export type Plan = readonly { id: string; minutes: number }[];
/** What the coach does to a timeline that has been caught up to `now`. */
export type Move = (timeline: Timeline, now: number) => Timeline;
/** WAITING is stopped at the very start of a part. */
export type Standing = 'WAITING' | 'RUNNING' | 'PAUSED' | 'OVER';

const lengthOf = ({ planned, added }: Part): number => planned + added;
const leftOf = (part: Part): number => lengthOf(part) - part.elapsed;

export const currentPart = ({ parts, index }: Timeline): Part | undefined => parts[index];

export function timeLeft(timeline: Timeline): number {
  const part = currentPart(timeline);
  return part ? leftOf(part) : 0;
}

export function standingOf(timeline: Timeline): Standing {
  const part = currentPart(timeline);
  if (!part) return 'OVER';
  if (timeline.since !== null) return 'RUNNING';
  return part.elapsed === 0 ? 'WAITING' : 'PAUSED';
}

export const canAddTime = (timeline: Timeline): boolean => {
  const part = currentPart(timeline);
  return !!part && lengthOf(part) + EXTRA_MINUTES * MINUTE <= LONGEST_PART;
};

function partsFor(plan: Plan, earlier: readonly Part[]): Part[] {
  return plan.map(({ id, minutes }) => {
    const old = earlier.find((each) => each.id === id);
    const part = { id, added: 0, elapsed: 0, played: 0, ...old, planned: minutes * MINUTE };
    return { ...part, elapsed: Math.min(part.elapsed, lengthOf(part)) };
  });
}

export const newTimeline = (plan: Plan, waits: boolean): Timeline => ({
  parts: partsFor(plan, []),
  index: 0,
  since: null,
  waits,
});

const changePart = (timeline: Timeline, change: (part: Part) => Partial<Part>): Timeline => ({
  ...timeline,
  parts: timeline.parts.map((part, index) =>
    index === timeline.index ? { ...part, ...change(part) } : part,
  ),
});

/** A part that was left early goes on where it stood, so a slip of the thumb costs nothing. */
function enter(timeline: Timeline, index: number): Timeline {
  if (index >= timeline.parts.length) return finish(timeline);
  return changePart({ ...timeline, index }, (part) => (leftOf(part) > 0 ? {} : { elapsed: 0 }));
}

export const pause = (timeline: Timeline): Timeline => ({ ...timeline, since: null });

export const resume: Move = (timeline, now) =>
  currentPart(timeline) ? { ...timeline, since: now } : timeline;

export const finish = (timeline: Timeline): Timeline => pause({ ...timeline, index: timeline.parts.length });

export const skip = (timeline: Timeline): Timeline =>
  enter(timeline.waits ? pause(timeline) : timeline, timeline.index + 1);

/** To the part before. The first part starts over. */
export function stepBack(timeline: Timeline): Timeline {
  if (!currentPart(timeline)) return timeline;
  return timeline.index > 0
    ? enter(timeline, timeline.index - 1)
    : changePart(timeline, () => ({ elapsed: 0 }));
}

export const addTime = (timeline: Timeline): Timeline =>
  canAddTime(timeline)
    ? changePart(timeline, ({ added }) => ({ added: added + EXTRA_MINUTES * MINUTE }))
    : timeline;

/**
 * Follows an edited plan. Each part keeps its time. What lay behind the current part stays behind, and the rest
 * is played in the plan's order, so reordering neither replays nor drops a part.
 */
export function replan(timeline: Timeline, plan: Plan): Timeline {
  if (!currentPart(timeline)) return timeline;
  const oldPlace = ({ id }: Plan[number]): number => timeline.parts.findIndex((part) => part.id === id);
  const first = plan.findIndex((part) => oldPlace(part) >= timeline.index);
  if (first < 0) return finish(timeline);
  const isBehind = (part: Plan[number], place: number): boolean =>
    place < first || (oldPlace(part) >= 0 && oldPlace(part) < timeline.index);
  const behind = plan.filter(isBehind);
  const ahead = plan.filter((part, place) => !isBehind(part, place));
  return { ...timeline, parts: partsFor([...behind, ...ahead], timeline.parts), index: behind.length };
}

/**
 * The timeline as it stands at `now`, and the whistle that has come due: one, however many parts ended.
 * When the phone's clock has gone back, no time has passed.
 */
export function catchUp(from: Timeline, now: number): { timeline: Timeline; whistle?: WhistleCall } {
  if (from.since === null) return { timeline: from };
  let timeline: Timeline = { ...from, since: now };
  let gap = Math.max(now - from.since, 0);
  let lateBy = Infinity;
  while (standingOf(timeline) === 'RUNNING') {
    const run = Math.min(gap, timeLeft(timeline));
    timeline = changePart(timeline, ({ elapsed, played }) => ({
      elapsed: elapsed + run,
      played: played + run,
    }));
    if (timeLeft(timeline) > 0) break;
    gap -= run;
    lateBy = gap;
    timeline = skip(timeline);
  }
  if (lateBy > STALE_WHISTLE) return { timeline };
  return { timeline, whistle: currentPart(timeline) ? 'BLAST' : 'FULL_TIME' };
}

/** How long until the clock shows another second. The last such moment of a part is its end. */
export const untilNextSecond = (timeline: Timeline): number => timeLeft(timeline) % SECOND || SECOND;
