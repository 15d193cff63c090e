import { CHAIN_NAMES, type Cinema, REGIONS } from '@cinema/showtimes';
import { disassemble, getChoseong } from 'es-hangul';

export type SearchableCinema = { cinema: Cinema; spelling: string; initials: string };
export type RegionGroup = { region: string; cinemas: Cinema[] };

/** Syllables become their letters, so that a half-typed syllable already matches. */
function toSpelling(text: string): string {
  return disassemble(text.normalize('NFC'))
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[\s\p{P}\u200b]/gu, '');
}

function rankRegion(region: string): number {
  const rank = REGIONS.findIndex(({ ko }) => ko === region);
  return rank < 0 ? REGIONS.length : rank;
}

export function makeSearchable(cinema: Cinema): SearchableCinema {
  const chainNames = Object.values(CHAIN_NAMES[cinema.chain]);
  const names = chainNames.flatMap((chain) => [
    chain + cinema.name,
    chain + (cinema.nameEn ?? ''),
    cinema.name + chain,
  ]);
  const initials = names.map((name) =>
    name.normalize('NFC').replace(/[가-힣]/g, (syllable) => getChoseong(syllable)),
  );
  return { cinema, spelling: names.map(toSpelling).join('|'), initials: initials.map(toSpelling).join('|') };
}

export function searchCinemas(cinemas: readonly SearchableCinema[], text: string): Cinema[] {
  const words = text.split(/\s+/).map((word) => ({
    letters: toSpelling(word),

    // Bare consonants are initials: in the spelling, ㅇㅅ would also match the middle of 강서.
    field: /^[^가-힣]*[ㄱ-ㅎᄀ-ᄒ][^가-힣]*$/.test(word.normalize('NFC'))
      ? ('initials' as const)
      : ('spelling' as const),
  }));
  return cinemas
    .filter((entry) => words.every(({ letters, field }) => entry[field].includes(letters)))
    .map(({ cinema }) => cinema);
}

export function groupByRegion(
  cinemas: readonly Cinema[],
  getName: (cinema: Cinema) => string,
): RegionGroup[] {
  const byName = cinemas
    .slice()
    .sort((a, b) => (getName(a).toLowerCase() < getName(b).toLowerCase() ? -1 : 1));
  return [...new Set(byName.map(({ region }) => region))]
    .sort((a, b) => rankRegion(a) - rankRegion(b))
    .map((region) => ({ region, cinemas: byName.filter((cinema) => cinema.region === region) }));
}
