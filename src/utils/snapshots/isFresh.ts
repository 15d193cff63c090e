import { MINUTE_MS } from '@cinema/showtimes';

import { FRESH_MINUTES } from '@/lib/limits';
import type { FetchSnapshot } from '@/lib/models';

export function isRecent({ fetchedAt }: FetchSnapshot, now: number): boolean {
  return Math.abs(now - Date.parse(fetchedAt)) < FRESH_MINUTES * MINUTE_MS;
}

/** Whether a snapshot can stand in for a fetch. A partial one never can. */
export function isFresh(snapshot: FetchSnapshot, now: number): boolean {
  return snapshot.status === 'ok' && isRecent(snapshot, now);
}
