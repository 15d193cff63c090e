import type { Cinema } from '@cinema/showtimes';
import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';

import { snapshotAtom } from '@/atoms/snapshots/currentDay';
import { useStaleNotice } from '@/hooks/useStaleNotice';

import { Notice } from '../feedback/Notice';
import { FailureNotice } from './FailureNotice';

type SnapshotNoticesProps = { cinema: Cinema };

export function SnapshotNotices({ cinema }: SnapshotNoticesProps): ReactElement | null {
  const snapshot = useAtomValue(snapshotAtom);
  const staleNotice = useStaleNotice();

  return (
    snapshot && (
      <>
        <FailureNotice day={{ cinema, date: snapshot.date }} canChangeCinema />
        {staleNotice && <Notice message={staleNotice} />}
      </>
    )
  );
}
