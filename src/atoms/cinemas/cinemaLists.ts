import { type Chain, CHAINS, type Cinema } from '@cinema/showtimes';
import { atom } from 'jotai';
import { atomWithLazy } from 'jotai/utils';

import { type Failure, fetchCinemas } from '@/services/backend';
import { getCinemaListFile } from '@/storage/cinemaFiles';
import { attempt } from '@/utils/attempt';
import { findLastRead, updateCinemas } from '@/utils/cinemas/updateCinemas';

export const LIST_PROBLEMS = ['forbidden', 'missing', 'incomplete'] as const;

export type ListProblem = (typeof LIST_PROBLEMS)[number];

/** A list with no cinemas and no problem is still to arrive. */
type CinemaList = { chain: Chain; cinemas: Cinema[]; problem: ListProblem | null };

export function readCinemaLists(): CinemaList[] {
  return CHAINS.map((chain) => ({ chain, cinemas: getCinemaListFile(chain).read() ?? [], problem: null }));
}

function findProblem(cinemas: Cinema[], failure: Failure | null, isCutShort: boolean): ListProblem | null {
  if (failure === 'forbidden') return failure;
  if (cinemas.length === 0) return 'missing';

  // Searching offline is what the cached list is for.
  return isCutShort || (failure && failure !== 'unreachable') ? 'incomplete' : null;
}

export const cinemaListsAtom = atomWithLazy(readCinemaLists);

export const allCinemasAtom = atom((get) => get(cinemaListsAtom).flatMap(({ cinemas }) => cinemas));

export const isLoadingCinemasAtom = atom((get) =>
  get(cinemaListsAtom).some(({ cinemas, problem }) => cinemas.length === 0 && !problem),
);

export const hasNoCinemaListAtom = atom((get) =>
  get(cinemaListsAtom).every(({ problem }) => problem === 'missing'),
);

// Most replies repeat the cached list, and are then neither drawn nor stored.
const loadChainAtom = atom(null, async (get, set, chain: Chain) => {
  const getList = (): CinemaList => get(cinemaListsAtom).find((list) => list.chain === chain)!;
  function show(cinemas: Cinema[], problem: ListProblem | null): void {
    const shown = getList();
    if (cinemas === shown.cinemas && problem === shown.problem) return;
    set(cinemaListsAtom, (lists) =>
      lists.map((list) => (list === shown ? { chain, cinemas, problem } : list)),
    );
  }

  show(getList().cinemas, null);
  const { failure, reading } = await fetchCinemas(chain, findLastRead(getList().cinemas));
  const [known, listed] = [getList().cinemas, reading?.records ?? []];

  // No chain closes all its branches, so an empty list is not believed.
  const isWhole = reading !== null && reading.isWhole && listed.length > 0;
  const cinemas = failure === 'unreachable' ? known : updateCinemas(known, listed, isWhole);
  show(cinemas, findProblem(cinemas, failure, reading !== null && !isWhole));
  if (cinemas !== known) attempt(() => getCinemaListFile(chain).save(cinemas));
});

/** Each chain's list shows as it arrives; until then, and when it fails, the cached one stands. */
export const loadCinemasAtom = atom(null, async (_get, set) => {
  await Promise.all(CHAINS.map((chain) => set(loadChainAtom, chain)));
});
