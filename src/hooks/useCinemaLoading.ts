import { useStore } from 'jotai';
import { useEffect } from 'react';

import { allCinemasAtom, loadCinemasAtom } from '@/atoms/cinemas/cinemaLists';

const SHEET_OPENING_MS = 400;

/** Fetches the cinema lists for the search sheet. With cached ones to show, it lets the sheet open first. */
export function useCinemaLoading(): void {
  const store = useStore();

  useEffect(() => {
    const load = (): void => void store.set(loadCinemasAtom);
    if (store.get(allCinemasAtom).length === 0) return load();
    const timer = setTimeout(load, SHEET_OPENING_MS);
    return () => clearTimeout(timer);
  }, [store]);
}
