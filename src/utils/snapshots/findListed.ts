import type { Showing } from '@cinema/showtimes';

/** A showing as it is listed now: under its id, or moved to another hall with its film, format and start. */
export function findListed(showing: Showing, listed: readonly Showing[]): Showing | undefined {
  const isMoved = ({ filmId, format, start }: Showing): boolean =>
    filmId === showing.filmId && format === showing.format && start === showing.start;
  return listed.find(({ id }) => id === showing.id) ?? listed.find(isMoved);
}
