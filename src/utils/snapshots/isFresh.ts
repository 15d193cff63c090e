import { MINUTE_MS } from '@cinema/showtimes';

import { FRESH_MINUTES } from '@/lib/limits';
import type { FetchSnapshot } from '@/lib/models';

export function isFresh({ fetchedAt }: FetchSnapshot, now: number): boolean {
  return Math.abs(now - Date.parse(fetchedAt)) < FRESH_MINUTES * MINUTE_MS;
}
