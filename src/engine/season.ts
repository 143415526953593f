import { addDays } from 'date-fns/addDays';
import { parseISO } from 'date-fns/parseISO';
import type { SeasonPlan } from '@/types/catalog';
import type { Session } from '@/types/records';
import { dayOf, daysBetween, longDay } from './days';

type Weeks = SeasonPlan['weeks'];

/** The week a day falls in, counted from 1 and not held to the plan. */
const weekOf = (seasonStart: string, date: string): number =>
  Math.floor(daysBetween(seasonStart, date) / 7) + 1;

export const seasonWeek = (seasonStart: string, date: string, planLength: number): number =>
  Math.min(Math.max(weekOf(seasonStart, date), 1), planLength);

const weekStart = (seasonStart: string, weekNo: number): string =>
  dayOf(addDays(parseISO(seasonStart), 7 * (weekNo - 1)));

/** Says so when a day lies outside the plan. */
export function outOfSeasonNote(seasonStart: string, date: string, planLength: number): string | null {
  const week = weekOf(seasonStart, date);
  if (week < 1) return `The season starts on ${longDay(seasonStart)}, so this follows week 1.`;
  if (week > planLength) return `The ${planLength}-week plan has ended, so this follows its last week.`;
  return null;
}

/** 1 in the first week of a theme's run, 2 in its second, and so on. */
export function weekOfRun(weeks: Weeks, weekNo: number): number {
  let first = weekNo;
  while (first > 1 && weeks[first - 2]?.theme === weeks[weekNo - 1]?.theme) first--;
  return weekNo - first + 1;
}

export type SeasonWeek = Weeks[number] & { start: string; done: number; planned: number };

/** Each week of the plan with its first day and the team sessions dated in it. */
export function seasonOverview(
  weeks: Weeks,
  seasonStart: string,
  sessions: readonly Session[],
): SeasonWeek[] {
  const overview = weeks.map((week) => ({
    ...week,
    start: weekStart(seasonStart, week.weekNo),
    done: 0,
    planned: 0,
  }));
  for (const { kind, date, status } of sessions) {
    const week = overview[weekOf(seasonStart, date) - 1];
    if (week && kind === 'TEAM') week[status === 'DONE' ? 'done' : 'planned']++;
  }
  return overview;
}
