// Minutes count from 00:00 of a business date and may pass 1440. No library: the planner imports this.

export const MINUTE_MS = 60_000;
export const DAY_MINUTES = 1440;

/** 29:59, the last minute of a business date. */
export const LAST_MINUTE = 1799;

/** `2027-01-10T01:10` is minute 1510 of `2027-01-09`. */
export function toMinutes(date: string, stamp: string): number {
  return (Date.parse(`${stamp}Z`) - Date.parse(`${date}T00:00Z`)) / MINUTE_MS;
}

/** The wall-clock stamp, on the real calendar day, of a minute of a business date. */
export function toStamp(date: string, minutes: number): string {
  return new Date(Date.parse(`${date}T00:00Z`) + minutes * MINUTE_MS).toISOString().slice(0, 16);
}

/** `HH:mm` as the chains write it: minute 1510 is `25:10`. */
export function formatMinutes(minutes: number): string {
  return `${String(Math.floor(minutes / 60)).padStart(2, '0')}:${String(minutes % 60).padStart(2, '0')}`;
}
