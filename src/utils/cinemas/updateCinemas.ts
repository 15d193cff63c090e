import { type Cinema, isSampleCinema } from '@cinema/showtimes';

function isSameListing(a: Cinema, b: Cinema | undefined): boolean {
  return a.id === b?.id && a.name === b.name && a.nameEn === b.nameEn && a.region === b.region;
}

/** When the chain was last read for any of these cinemas. A sample was never read from it. */
export function findLastRead(cinemas: readonly Cinema[]): string | undefined {
  return cinemas
    .flatMap((cinema) => (isSampleCinema(cinema) ? [] : cinema.cachedAt))
    .sort()
    .pop();
}

/** A chain's cinemas after a reply: only a whole list removes any. `known` itself, if nothing has changed. */
export function updateCinemas(known: Cinema[], listed: readonly Cinema[], isWhole: boolean): Cinema[] {
  // The sample always comes whole, so this is a real chain, and a cached sample must not stand in for it.
  const kept = isWhole ? [] : known.filter((cinema) => !isSampleCinema(cinema));
  const cinemas = [...new Map([...kept, ...listed].map((cinema) => [cinema.id, cinema])).values()];
  const isSame =
    cinemas.length === known.length && cinemas.every((cinema, index) => isSameListing(cinema, known[index]));
  return isSame ? known : cinemas;
}
