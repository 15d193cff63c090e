import { SAMPLE_BRANCH_PREFIX } from '@cinema/showtimes';

import { BadRequest } from '../errors';
import { toShowings } from '../rows/toShowings';
import { type Source, toCinemaId } from '../source';
import { SAMPLE_CINEMAS } from './cinemas';
import { inventRows } from './timetable';

function toBranchCode(index: number): string {
  return `${SAMPLE_BRANCH_PREFIX}${index + 1}`;
}

export function createSampleSource(now: () => number): Source {
  return {
    async readCinemas(chain) {
      const fetchedAt = new Date(now()).toISOString();
      const cinemas = SAMPLE_CINEMAS[chain].map(({ name, nameEn, region }, index) => {
        const key = { chain, branchCode: toBranchCode(index) };
        return { id: toCinemaId(key), ...key, name, nameEn, region, cachedAt: fetchedAt };
      });
      return { status: 'ok', fetchedAt, cinemas };
    },

    async readShowings({ chain, branchCode }, date) {
      const cinema = { chain, branchCode: branchCode.toLowerCase() };
      const sample = SAMPLE_CINEMAS[chain].find((_, index) => toBranchCode(index) === cinema.branchCode);
      if (!sample) {
        throw new BadRequest(`This server has only the sample, and ${toCinemaId(cinema)} is not in it.`);
      }
      const { showings } = toShowings(inventRows(cinema, sample.screens, date), cinema, date);
      return { status: 'ok', fetchedAt: new Date(now()).toISOString(), showings };
    },
  };
}
