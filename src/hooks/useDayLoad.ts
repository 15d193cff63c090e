import { atom, useAtomValue } from 'jotai';
import { useMemo } from 'react';

import { type DayLoad, getDayLoadAtom } from '@/atoms/snapshots/dayLoads';
import type { CinemaDay } from '@/lib/models';

/** Follows any cinema-day, without fetching it. */
export function useDayLoad({ cinema, date }: CinemaDay): DayLoad {
  return useAtomValue(
    useMemo(() => atom((get) => get(getDayLoadAtom(get, { cinema, date }))), [cinema, date]),
  );
}
