import type { Chain } from '@cinema/showtimes';
import { useSetAtom } from 'jotai';
import type { ReactElement } from 'react';

import { loadDayAtom } from '@/atoms/snapshots/currentDay';
import { useWording } from '@/hooks/useWording';

import { ChainSiteLink } from '../buttons/ChainSiteLink';
import { PillButton } from '../buttons/PillButton';

type FailureActionsProps = { chain: Chain };

export function FailureActions({ chain }: FailureActionsProps): ReactElement {
  const { t } = useWording();
  const loadDay = useSetAtom(loadDayAtom);

  return (
    <>
      <PillButton label={t('common.retry')} onPress={() => loadDay('refresh')} />
      <ChainSiteLink chain={chain} />
    </>
  );
}
