import { DAY_MINUTES } from '@cinema/showtimes';

import type { ShowingRow } from './showingRow';

export const ADVERT_MINUTES = 10;

// From one short film to a marathon of three long ones. Anything else is a slip in the timetable.
const SHORTEST_SLOT = 5;
const LONGEST_SLOT = 13 * 60;

export type Slot = { end: number; runtimeMin: number };

function isPlausible(minutes: number | null | undefined): minutes is number {
  return typeof minutes === 'number' && minutes >= SHORTEST_SLOT && minutes <= LONGEST_SLOT;
}

function findListedLength({ start, end }: ShowingRow): number | undefined {
  if (end === null || end === start) return undefined;
  return (end < start ? end + DAY_MINUTES : end) - start;
}

/** Undefined when the row's length is unknown or cannot be true. `filmRuntime` stands in for a missing end. */
export function findSlot(row: ShowingRow, filmRuntime?: number): Slot | undefined {
  const runtime = isPlausible(row.runtimeMin) ? row.runtimeMin : undefined;
  const listed = findListedLength(row);
  const length = listed ?? runtime ?? filmRuntime;
  if (!isPlausible(length)) return undefined;

  const adverts = listed !== undefined && listed > ADVERT_MINUTES ? ADVERT_MINUTES : 0;
  return { end: row.start + length, runtimeMin: runtime ?? length - adverts };
}
