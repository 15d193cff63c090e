import { parseSeoulTime } from '@cinema/showtimes';

import type { FetchSnapshot, Pin } from '@/lib/models';

import { findListed } from '../snapshots/findListed';
import { withoutSeats } from './filmChoices';

/** What becomes of a pin when a snapshot arrives. */
export function followPin(pin: Pin, snapshot: FetchSnapshot, now: number): Pin {
  const { showing } = pin;
  if (pin.isWithdrawn || showing.cinemaId !== snapshot.cinemaId || showing.date !== snapshot.date) return pin;
  const listed = findListed(showing, snapshot.showings);
  if (listed) return { ...pin, showing: withoutSeats(listed) };

  // Chains drop a showing once it begins, and a partial reply proves nothing.
  const isToCome = parseSeoulTime(showing.start).toMillis() > now;
  return { ...pin, isWithdrawn: isToCome && snapshot.status === 'ok' };
}
