import { useIsFocused } from '@react-navigation/native';
import { useAtomValue, useSetAtom } from 'jotai';
import { useLayoutEffect, useRef } from 'react';

import { dayLoadAtom, loadDayAtom } from '@/atoms/snapshots/currentDay';

/** Loads the chosen day as Results opens, and again only if it has lost that day: a new date, or a cleared cache. */
export function useDayLoading(): void {
  const isFocused = useIsFocused();
  const isMissing = useAtomValue(dayLoadAtom) === null;
  const loadDay = useSetAtom(loadDayAtom);
  const hasOpened = useRef(false);

  useLayoutEffect(() => {
    if (hasOpened.current && !(isMissing && isFocused)) return;
    hasOpened.current = true;
    void loadDay('open');
  }, [isMissing, isFocused, loadDay]);
}
