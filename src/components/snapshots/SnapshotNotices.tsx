import type { Cinema } from '@cinema/showtimes';
import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';

import { dayLoadAtom, snapshotAtom } from '@/atoms/snapshots/currentDay';
import { useStaleNotice } from '@/hooks/useStaleNotice';
import { useWording } from '@/hooks/useWording';

import { Notice } from '../feedback/Notice';
import { FailureActions } from './FailureActions';

type SnapshotNoticesProps = { cinema: Cinema };

export function SnapshotNotices({ cinema }: SnapshotNoticesProps): ReactElement | null {
  const wording = useWording();
  const snapshot = useAtomValue(snapshotAtom);
  const { failure } = useAtomValue(dayLoadAtom);
  const staleNotice = useStaleNotice();
  if (!snapshot) return null;

  const { t } = wording;
  const chain = wording.chain(cinema.chain);

  return (
    <>
      {failure && (
        <Notice isWarning message={t(`failures.${failure}`, { chain })}>
          <FailureActions chain={cinema.chain} />
        </Notice>
      )}
      {staleNotice && <Notice message={staleNotice} />}
      {snapshot.status === 'partial' && <Notice message={t('snapshot.partial', { chain })} />}
    </>
  );
}
