import Ionicons from '@expo/vector-icons/Ionicons';
import { Nunito_800ExtraBold } from '@expo-google-fonts/nunito/800ExtraBold';
import { useFonts } from 'expo-font';
import { useAtomValue, useSetAtom, useStore } from 'jotai';
import { useEffect } from 'react';

import { savedPlansAtom } from '@/atoms/archive/savedPlans';
import { openDateAtom } from '@/atoms/clock';
import { prunePinsAtom } from '@/atoms/planning/pins';
import { pruneCacheAtom } from '@/atoms/snapshots/cache';
import { HEAVY_FONT } from '@/lib/theme';

const ARCHIVE_READ_DELAY_MS = 300;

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

  // Saved plans are read while Home is being looked at, so that no tap waits for them.
  useEffect(() => {
    const timer = setTimeout(() => store.get(savedPlansAtom), ARCHIVE_READ_DELAY_MS);
    return () => clearTimeout(timer);
  }, [store]);

  return areFontsLoaded || fontError !== null;
}
