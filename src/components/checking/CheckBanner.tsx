import { useAtomValue, useSetAtom } from 'jotai';
import type { ReactElement } from 'react';

import { todayAtom } from '@/atoms/clock';
import { loadCinemaDayAtom } from '@/atoms/snapshots/dayLoads';
import { useDayLoad } from '@/hooks/useDayLoad';
import { useTextBasis } from '@/hooks/useTextBasis';
import { useWording } from '@/hooks/useWording';
import type { CinemaDay } from '@/lib/models';
import { findVerdict, type PlanCheck } from '@/utils/plans/checkSavedPlan';
import { countChanged, hasOverlap } from '@/utils/plans/checkShowings';

import { Tappable } from '../buttons/Tappable';
import { Box } from '../elements/Box';
import { AppText } from '../text/AppText';
import { LiveText } from '../text/LiveText';

const TEXT_WIDTH = 140;

type CheckBannerProps = { day: CinemaDay; check: PlanCheck };

export function CheckBanner({ day, check }: CheckBannerProps): ReactElement {
  const { t, instant } = useWording();
  const basis = useTextBasis(TEXT_WIDTH);
  const today = useAtomValue(todayAtom);
  const { isLoading } = useDayLoad(day);
  const loadDay = useSetAtom(loadCinemaDayAtom);

  const { checks, checkedAt } = check;
  const count = countChanged(checks);

  return (
    <Box
      className={`flex-row flex-wrap items-center justify-end gap-x-3 rounded-group border bg-card px-3.5 ${count > 0 ? 'border-warning' : 'border-card'}`}
    >
      <Box className="max-w-full grow py-2.5" style={basis}>
        <LiveText variant="control" tone={count > 0 ? 'warning' : 'label'} className="font-semibold">
          {count > 0 ? t('checking.changed', { count }) : t(`checking.verdicts.${findVerdict(check)}`)}
        </LiveText>
        {hasOverlap(checks) && <AppText variant="note">{t('checking.overlap')}</AppText>}
        {checkedAt && (
          <AppText variant="note" tone="secondary">
            {t('checking.checkedAt', { time: instant(checkedAt, today) })}
          </AppText>
        )}
      </Box>
      <Tappable aria-busy={isLoading} className="justify-center" onPress={() => loadDay(day, 'refresh')}>
        <AppText variant="control" tone={isLoading ? 'secondary' : 'accent'} className="font-semibold">
          {t(isLoading ? 'checking.loading' : 'checking.checkNow')}
        </AppText>
      </Tappable>
    </Box>
  );
}
