import { type Chain, CHAIN_NAMES, type Cinema, type Region, REGIONS } from '@cinema/showtimes';

import { toCinemaId } from '../source';
import type { CinemaRow } from './reader';

// Each region's name lists its main areas; these are the others that the chains name.
const OTHER_AREAS: Partial<Record<Region, string[]>> = {
  '대전·충청': ['세종'],
  '부산·대구·경상': ['울산', '경북', '경남'],
};

export type ListedCinema = Cinema & Pick<CinemaRow, 'regionCode'>;

function toRegion(chainRegion: string): string {
  const areas = chainRegion.split(/\s*[/·]\s*/);
  const region = REGIONS.find(({ ko }) =>
    areas.every((area) => ko.split('·').includes(area) || OTHER_AREAS[ko]?.includes(area)),
  );
  return region?.ko ?? chainRegion;
}

function stripChainName(name: string, chain: Chain): string {
  const { ko, en } = CHAIN_NAMES[chain];
  return name.replace(new RegExp(`^(${ko}|${en})\\s*`, 'i'), '') || name;
}

/** By branch code, in the chain's order. */
export function toCinemas(
  rows: readonly CinemaRow[],
  chain: Chain,
  cachedAt: string,
): Map<string, ListedCinema> {
  const cinemas = new Map<string, ListedCinema>();
  for (const { branchCode, name, nameEn, region, regionCode } of rows) {
    if (cinemas.has(branchCode)) continue;
    cinemas.set(branchCode, {
      id: toCinemaId({ chain, branchCode }),
      chain,
      branchCode,
      name: stripChainName(name, chain),
      nameEn: nameEn && stripChainName(nameEn, chain),
      region: toRegion(region),
      regionCode,
      cachedAt,
    });
  }
  return cinemas;
}
