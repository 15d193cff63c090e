import { DateTime, FixedOffsetZone } from 'luxon';

import { DAY_MINUTES, LAST_MINUTE, MINUTE_MS, toStamp } from './minutes';

export const SEOUL_ZONE_NAME = 'Asia/Seoul';

// Seoul has no daylight saving, and a fixed offset needs no time zone data from Hermes.
const IN_SEOUL = { zone: FixedOffsetZone.instance(9 * 60), locale: 'en-US' };

/** A Seoul date or wall-clock stamp as a luxon value. */
export function parseSeoulTime(stamp: string): DateTime {
  return DateTime.fromISO(stamp, IN_SEOUL);
}

/** Seoul's calendar date at an instant, in epoch milliseconds. */
export function getSeoulDate(instant: number): string {
  return DateTime.fromMillis(instant, IN_SEOUL).toFormat('yyyy-MM-dd');
}

export function addDays(date: string, days: number): string {
  return toStamp(date, days * DAY_MINUTES).slice(0, 10);
}

/** An instant on a business date's scale, with its fraction; negative before that date. */
export function getMinutesInto(date: string, instant: number): number {
  return (instant - parseSeoulTime(date).toMillis()) / MINUTE_MS;
}

/** The earliest business date that has not passed: each lasts until 06:00 the next morning. */
export function getOpenBusinessDate(instant: number): string {
  return getSeoulDate(instant - (LAST_MINUTE + 1 - DAY_MINUTES) * MINUTE_MS);
}
