import Ionicons from '@expo/vector-icons/Ionicons';
import { Nunito_800ExtraBold } from '@expo-google-fonts/nunito/800ExtraBold';
import { useFonts } from 'expo-font';
import { useAtomValue, useSetAtom, useStore } from 'jotai';
import { useEffect } from 'react';

import { createPlanCheckAtom } from '@/atoms/archive/checking';
import { archiveGroupsAtom } from '@/atoms/archive/savedPlans';
import { allCinemasAtom } from '@/atoms/cinemas/cinemaLists';
import { openDateAtom } from '@/atoms/clock';
import { prunePinsAtom } from '@/atoms/planning/pins';
import { pruneCacheAtom } from '@/atoms/snapshots/cache';
import { HEAVY_FONT } from '@/lib/theme';
import { preloadLibraries } from '@/services/libraries';

const READ_AHEAD_DELAY_MS = 300;

/** Loads the fonts and tidies away past dates. Returns whether the first screen can be drawn. */
export function useStartUp(): boolean {
  const [areFontsLoaded, fontError] = useFonts({ [HEAVY_FONT]: Nunito_800ExtraBold, ...Ionicons.font });
  const openDate = useAtomValue(openDateAtom);
  const pruneCache = useSetAtom(pruneCacheAtom);
  const prunePins = useSetAtom(prunePinsAtom);
  const store = useStore();

  useEffect(() => {
    pruneCache(openDate);
    prunePins(openDate);
  }, [pruneCache, prunePins, openDate]);

  // What the archive and the search open with is read while Home is being looked at, so that no tap waits for it.
  useEffect(() => {
    const timer = setTimeout(() => {
      const topPlan = store.get(archiveGroupsAtom)[0]?.plans[0];
      if (topPlan) store.get(createPlanCheckAtom(topPlan));
      store.get(allCinemasAtom);
      preloadLibraries();
    }, READ_AHEAD_DELAY_MS);
    return () => clearTimeout(timer);
  }, [store]);

  return areFontsLoaded || fontError !== null;
}
