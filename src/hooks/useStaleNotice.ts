import { useAtomValue } from 'jotai';

import { todayAtom } from '@/atoms/clock';
import { isStaleAtom, snapshotAtom } from '@/atoms/snapshots/currentDay';

import { useWording } from './useWording';

/** What to say wherever the open snapshot's times and seats are shown. Null while all of them are current. */
export function useStaleNotice(): string | null {
  const { t, instant } = useWording();
  const snapshot = useAtomValue(snapshotAtom);
  const isStale = useAtomValue(isStaleAtom);
  const today = useAtomValue(todayAtom);
  if (!snapshot) return null;

  const count = snapshot.unconfirmedIds.length;
  const sentences = [
    isStale && t('snapshot.stale', { time: instant(snapshot.fetchedAt, today) }),
    count > 0 && t('snapshot.unconfirmed', { count }),
  ];
  return sentences.filter(Boolean).join(' ') || null;
}
