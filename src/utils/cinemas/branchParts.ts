import { type Chain, CHAIN_NAMES, type Cinema, type Region, REGIONS } from '@cinema/showtimes';
import memoize from 'lodash.memoize';

import { toInitials, toKeys } from './spelling';

const SHORT_NAMES: Record<Chain, string[]> = {
  A: ['씨지비', '씨지브이'],
  B: ['롯데', '롯시', 'Lotte'],
  C: ['메가', '메박'],
};

// Beside those in the region's own name.
const PROVINCES: Partial<Record<Region, string[]>> = {
  '경기·인천': ['경기도'],
  강원: ['강원도'],
  '대전·충청': ['충청도', '충북', '충남', '세종'],
  '부산·대구·경상': ['경상도', '경북', '경남', '울산'],
  '광주·전라·제주': ['전라도', '전북', '전남', '제주도'],
};

const ENDINGS = ['점', '지점', '역', 'branch', 'station'];

// About two syllables. After less, 상 would read as 사 and the start of 역.
const MIN_KEYS_BEFORE_ENDING = 4;

const listChainWords = memoize((chain: Chain) =>
  [...Object.values(CHAIN_NAMES[chain]), ...SHORT_NAMES[chain]].flatMap((name) => [
    toKeys(name),
    toInitials(name),
  ]),
);

const listRegionWords = memoize((region: string) => {
  const known = REGIONS.find(({ ko }) => ko === region);
  const names = known ? [known.ko, known.en, ...(PROVINCES[known.ko] ?? [])] : [region];
  return names.flatMap((name) => name.split(/[·/]/)).map(toKeys);
});

/**
 * What may be left of typed keys for the branch's own name, once its chain, its region and an ending such as 점 are
 * taken off. The last of those can be half typed. Holds '' when the keys can be read as those words alone.
 */
export function listBranchParts(keys: string, { chain, region }: Cinema): string[] {
  const leading = [...listChainWords(chain), ...listRegionWords(region)];
  const trailing = [...listChainWords(chain), ...ENDINGS.map(toKeys)];

  // The loop also visits the parts that it adds.
  const parts = new Set([keys]);
  for (const part of parts) {
    for (const word of leading) {
      if (part.startsWith(word) || word.startsWith(part)) parts.add(part.slice(word.length));
    }
    for (const word of trailing) {
      for (let typed = 1; typed <= word.length; typed++) {
        const rest = part.length - typed;
        const isEnough = rest >= (typed === word.length ? 1 : MIN_KEYS_BEFORE_ENDING);
        if (isEnough && part.endsWith(word.slice(0, typed))) parts.add(part.slice(0, rest));
      }
    }
  }
  return [...parts];
}
