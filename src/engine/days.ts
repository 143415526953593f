import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

/** The local calendar day of a moment, as YYYY-MM-DD. */
export const dayOf = (moment: Date | number): string => format(moment, 'yyyy-MM-dd');

export const daysBetween = (from: string, to: string): number =>
  differenceInCalendarDays(parseISO(to), parseISO(from));

/** "Wed 6 Jan" */
export const shortDay = (day: string): string => format(parseISO(day), 'EEE d MMM');

/** "6 January 2027" */
export const longDay = (day: string): string => format(parseISO(day), 'd MMMM yyyy');
