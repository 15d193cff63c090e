import { useAtomValue } from 'jotai';

import { todayAtom } from '@/atoms/clock';
import { isStaleAtom, snapshotAtom } from '@/atoms/snapshots/currentDay';

import { useWording } from './useWording';

/** What to say wherever the open snapshot's times and seats are shown. Null while it is fresh. */
export function useStaleNotice(): string | null {
  const wording = useWording();
  const snapshot = useAtomValue(snapshotAtom);
  const isStale = useAtomValue(isStaleAtom);
  const today = useAtomValue(todayAtom);

  return snapshot && isStale
    ? wording.t('snapshot.stale', { time: wording.instant(snapshot.fetchedAt, today) })
    : null;
}
