import type { Cinema } from '@cinema/showtimes';
import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';

import { dayLoadAtom } from '@/atoms/snapshots/currentDay';
import { useWording } from '@/hooks/useWording';

import { EmptyState } from '../feedback/EmptyState';
import { FailureActions } from './FailureActions';

type NoSnapshotProps = { cinema: Cinema };

/** The current day is loading, or could not be loaded. */
export function NoSnapshot({ cinema }: NoSnapshotProps): ReactElement {
  const wording = useWording();
  const { failure } = useAtomValue(dayLoadAtom);

  const { t } = wording;
  const chain = wording.chain(cinema.chain);

  return failure ? (
    <EmptyState glyph="cloud-offline-outline" message={t(`failures.${failure}`, { chain })}>
      <FailureActions chain={cinema.chain} />
    </EmptyState>
  ) : (
    <EmptyState message={t('snapshot.loading', { chain })} />
  );
}
