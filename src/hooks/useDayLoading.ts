import { useIsFocused } from '@react-navigation/native';
import { useAtomValue, useSetAtom } from 'jotai';
import { useLayoutEffect, useRef } from 'react';

import { daySlotAtom, openDayAtom } from '@/atoms/snapshots/currentDay';

/** Loads the chosen day as Results opens, and again only if it has lost that day: a new date, or a cleared cache. */
export function useDayLoading(): void {
  const isFocused = useIsFocused();
  const slot = useAtomValue(daySlotAtom);
  const openDay = useSetAtom(openDayAtom);
  const openedSlot = useRef<typeof slot>(null);

  useLayoutEffect(() => {
    if (!isFocused || slot === openedSlot.current) return;
    openedSlot.current = slot;
    openDay();
  }, [slot, isFocused, openDay]);
}
