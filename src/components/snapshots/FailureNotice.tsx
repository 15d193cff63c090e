import type { ReactElement } from 'react';

import { useDayLoad } from '@/hooks/useDayLoad';
import { useWording } from '@/hooks/useWording';
import type { CinemaDay } from '@/lib/models';

import { Notice } from '../feedback/Notice';
import { FailureActions } from './FailureActions';
import { RetryButton } from './RetryButton';

type FailureNoticeProps = { day: CinemaDay; canChangeCinema?: boolean };

/** Says that a cinema-day's last fetch failed, in whole or in part, and offers Retry. */
export function FailureNotice({ day, canChangeCinema }: FailureNoticeProps): ReactElement | null {
  const wording = useWording();
  const { failure, snapshot } = useDayLoad(day);

  const { t } = wording;
  const chain = wording.chain(day.cinema.chain);
  const partial = snapshot?.status === 'partial' ? t('snapshot.partial', { chain }) : '';

  if (failure) {
    return (
      <Notice isWarning message={`${t(`failures.${failure}`, { chain })} ${partial}`.trim()}>
        <FailureActions day={day} failure={failure} canChangeCinema={canChangeCinema} />
      </Notice>
    );
  }
  return partial ? (
    <Notice message={partial}>
      <RetryButton day={day} />
    </Notice>
  ) : null;
}
