import { parseSeoulTime, type Showing } from '@cinema/showtimes';

import type { CinemaDay, FetchSnapshot, Reading } from '@/lib/models';

import { withoutSeats } from '../tuning/filmChoices';
import { extendFilmOrder } from './films';
import { findListed } from './findListed';

function listUnconfirmed(known: readonly Showing[], listed: readonly Showing[]): Showing[] {
  const knownIds = new Set(known.map(({ id }) => id));
  const listedIds = new Set(listed.map(({ id }) => id));

  // A film can start in two halls at once, so only a new showing can be a known one that has moved.
  const added = listed.filter(({ id }) => !knownIds.has(id));
  return known.filter((showing) => !listedIds.has(showing.id) && !findListed(showing, added));
}

// Chains drop a showing once it begins, which is no withdrawal.
function hadShowingsToCome({ showings, isWithdrawn }: FetchSnapshot, at: string): boolean {
  return isWithdrawn || showings.some(({ start }) => parseSeoulTime(start).toMillis() > Date.parse(at));
}

/** What is known of a day after a reply, given its snapshot from before. */
export function createSnapshot(
  { cinema, date }: CinemaDay,
  { records, fetchedAt, isWhole }: Reading<Showing>,
  earlier: FetchSnapshot | null,
): FetchSnapshot {
  const unconfirmed = earlier && !isWhole ? listUnconfirmed(earlier.showings, records) : [];
  return {
    cinemaId: cinema.id,
    date,
    fetchedAt,
    status: isWhole ? 'ok' : 'partial',
    showings: [...records, ...unconfirmed.map(withoutSeats)],
    unconfirmedIds: unconfirmed.map(({ id }) => id),
    isWithdrawn: records.length === 0 && earlier !== null && hadShowingsToCome(earlier, fetchedAt),
    filmOrder: extendFilmOrder(earlier?.filmOrder ?? [], records),
  };
}
