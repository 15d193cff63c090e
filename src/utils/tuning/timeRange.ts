import { DAY_MINUTES, LAST_MINUTE } from '@cinema/showtimes';

import type { TimeRange } from '@/lib/models';
import { TIME_PRESET_NAMES, TIME_PRESETS } from '@/lib/timePresets';

export function findPreset({ timeFrom, timeTo }: TimeRange): keyof typeof TIME_PRESETS | undefined {
  return TIME_PRESET_NAMES.find(
    (name) => TIME_PRESETS[name].timeFrom === timeFrom && TIME_PRESETS[name].timeTo === timeTo,
  );
}

/** Moves one end, and pushes the other along so that the range never ends before it starts. */
export function moveRangeEnd(range: TimeRange, end: keyof TimeRange, minutes: number): TimeRange {
  if (end === 'timeFrom') return { timeFrom: minutes, timeTo: Math.max(range.timeTo, minutes) };

  // "From 20:00 to 01:00" ends on the night after.
  const timeTo = minutes < range.timeFrom ? fromClockFace(end, minutes) : minutes;
  return { timeFrom: Math.min(range.timeFrom, timeTo), timeTo };
}

/** A phone's picker stops at 23:59, so its small hours mean the night after. A start of 00:00 stays. */
export function fromClockFace(end: keyof TimeRange, minutesOfDay: number): number {
  const isNightAfter = minutesOfDay + DAY_MINUTES <= LAST_MINUTE && (end === 'timeTo' || minutesOfDay > 0);
  return isNightAfter ? minutesOfDay + DAY_MINUTES : minutesOfDay;
}
