import { type Chain, CHAINS, type Cinema, isSampleCinema } from '@cinema/showtimes';
import { atom } from 'jotai';
import { atomWithLazy } from 'jotai/utils';

import { fetchCinemas } from '@/services/backend';
import { getCinemaListFile } from '@/storage/cinemaFiles';

import { writeOrReport } from '../stored';

type CinemaList = { chain: Chain; cinemas: Cinema[] | null; hasFailed: boolean };

export function readCinemaLists(): CinemaList[] {
  return CHAINS.map((chain) => ({ chain, cinemas: getCinemaListFile(chain).read(), hasFailed: false }));
}

export const cinemaListsAtom = atomWithLazy(readCinemaLists);

export const allCinemasAtom = atom((get) => get(cinemaListsAtom).flatMap(({ cinemas }) => cinemas ?? []));

export const missingChainsAtom = atom((get) =>
  get(cinemaListsAtom).flatMap(({ chain, cinemas, hasFailed }) => (hasFailed && !cinemas ? [chain] : [])),
);

export const isLoadingCinemasAtom = atom((get) =>
  get(cinemaListsAtom).some(({ cinemas, hasFailed }) => !cinemas && !hasFailed),
);

/** Each chain's list shows as it arrives; until then, and when it fails, the cached one stands. */
export const loadCinemasAtom = atom(null, (_get, set) => {
  for (const chain of CHAINS) {
    const update = (change: (list: CinemaList) => Partial<CinemaList>): void =>
      set(cinemaListsAtom, (lists) =>
        lists.map((list) => (list.chain === chain ? { ...list, ...change(list) } : list)),
      );

    update(() => ({ hasFailed: false }));
    void fetchCinemas(chain).then((fetched) => {
      if (fetched.failure === null) {
        update(() => ({ cinemas: fetched.value }));
        writeOrReport(set, () => getCinemaListFile(chain).save(fetched.value));
        return;
      }

      // A cached sample must not stand in for a real chain that has refused.
      update(({ cinemas }) => ({
        hasFailed: true,
        cinemas: fetched.failure !== 'unreachable' && cinemas?.some(isSampleCinema) ? null : cinemas,
      }));
    });
  }
});
