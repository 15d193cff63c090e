import type { Cinema } from '@cinema/showtimes';
import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';

import { dateAtom } from '@/atoms/planning/plannerState';
import { dayLoadAtom } from '@/atoms/snapshots/currentDay';
import { useWording } from '@/hooks/useWording';

import { EmptyState } from '../feedback/EmptyState';
import { FailureActions } from './FailureActions';

type NoSnapshotProps = { cinema: Cinema };

/** The current day is loading, or could not be loaded. */
export function NoSnapshot({ cinema }: NoSnapshotProps): ReactElement {
  const wording = useWording();
  const date = useAtomValue(dateAtom);
  const { failure } = useAtomValue(dayLoadAtom);

  const { t } = wording;
  const chain = wording.chain(cinema.chain);
  if (!failure) return <EmptyState message={t('snapshot.loading', { chain })} />;

  // Without a bounce of its own, it leaves a pull to the list that it may stand in.
  return (
    <ScrollView alwaysBounceVertical={false}>
      <EmptyState
        glyph={failure === 'unreachable' ? 'cloud-offline-outline' : 'alert-circle-outline'}
        message={t(`failures.${failure}`, { chain })}
      >
        <FailureActions day={{ cinema, date }} failure={failure} canChangeCinema />
      </EmptyState>
    </ScrollView>
  );
}
