import { useSetAtom } from 'jotai';
import type { ReactElement } from 'react';

import { loadCinemaDayAtom } from '@/atoms/snapshots/dayLoads';
import { useDayLoad } from '@/hooks/useDayLoad';
import { useWording } from '@/hooks/useWording';
import type { CinemaDay } from '@/lib/models';

import { PillButton } from '../buttons/PillButton';

type RetryButtonProps = { day: CinemaDay };

export function RetryButton({ day }: RetryButtonProps): ReactElement {
  const { t } = useWording();
  const { isLoading } = useDayLoad(day);
  const loadDay = useSetAtom(loadCinemaDayAtom);

  return (
    <PillButton
      label={t('common.retry')}
      aria-busy={isLoading}
      disabled={isLoading}
      onPress={() => loadDay(day, 'refresh')}
    />
  );
}
