import { type NavigationProp, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useWording } from '@/hooks/useWording';
import type { CinemaDay } from '@/lib/models';
import type { Failure } from '@/services/backend';

import { ChainSiteLink } from '../buttons/ChainSiteLink';
import { PillButton } from '../buttons/PillButton';
import { RetryButton } from './RetryButton';

type FailureActionsProps = { day: CinemaDay; failure: Failure; canChangeCinema?: boolean };

export function FailureActions({ day, failure, canChangeCinema }: FailureActionsProps): ReactElement {
  const { t } = useWording();
  const navigation = useNavigation<NavigationProp<{ CinemaSearch: undefined }>>();

  const isLasting = failure === 'forbidden' || failure === 'unlisted';

  // Where trying again will hardly help, Retry comes last.
  return (
    <>
      {!isLasting && <RetryButton day={day} />}
      <ChainSiteLink chain={day.cinema.chain} />
      {isLasting && canChangeCinema && (
        <PillButton label={t('snapshot.otherCinema')} onPress={() => navigation.navigate('CinemaSearch')} />
      )}
      {isLasting && <RetryButton day={day} />}
    </>
  );
}
