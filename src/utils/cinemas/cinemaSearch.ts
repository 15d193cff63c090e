import { CHAIN_NAMES, type Cinema, REGIONS } from '@cinema/showtimes';
import { disassemble, getChoseong } from 'es-hangul';
import memoize from 'lodash.memoize';

type RegionGroup = { region: string; cinemas: Cinema[] };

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

function toInitials(text: string): string {
  return toSpelling(text.normalize('NFC').replace(/[가-힣]+/g, (syllables) => getChoseong(syllables)));
}

/** A cinema's names with its chain's on either side. Spelling is slow, so each name is spelt once, when first searched. */
function createIndex(spell: (name: string) => string): (cinema: Cinema) => string {
  const spellOnce = memoize(spell);
  return ({ chain, name, nameEn = '' }) =>
    Object.values(CHAIN_NAMES[chain])
      .map((chainName) => spellOnce(chainName))
      .map((brand) => `${brand}${spellOnce(name)}${brand}|${brand}${spellOnce(nameEn)}`)
      .join('|');
}

const getSpelling = createIndex(toSpelling);
const getInitials = createIndex(toInitials);

export function searchCinemas(cinemas: readonly Cinema[], text: string): Cinema[] {
  const words = text.split(/\s+/).map((word) => ({
    letters: toSpelling(word),

    // Bare consonants are initials: in the spelling, ㅇㅅ would also match the middle of 강서.
    getIndex: /^[^가-힣]*[ㄱ-ㅎᄀ-ᄒ][^가-힣]*$/.test(word.normalize('NFC')) ? getInitials : getSpelling,
  }));
  return cinemas.filter((cinema) =>
    words.every(({ letters, getIndex }) => letters === '' || getIndex(cinema).includes(letters)),
  );
}

export function groupByRegion(
  cinemas: readonly Cinema[],
  getName: (cinema: Cinema) => string,
): RegionGroup[] {
  const byName = cinemas
    .map((cinema) => ({ cinema, name: getName(cinema).toLowerCase() }))
    .sort((a, b) => (a.name < b.name ? -1 : 1))
    .map(({ cinema }) => cinema);
  return [...new Set(byName.map(({ region }) => region))]
    .sort((a, b) => rankRegion(a) - rankRegion(b))
    .map((region) => ({ region, cinemas: byName.filter((cinema) => cinema.region === region) }));
}
