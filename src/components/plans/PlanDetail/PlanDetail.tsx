import { isSampleCinema } from '@cinema/showtimes';
import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { useWording } from '@/hooks/useWording';
import type { Plan } from '@/lib/models';
import { toPlanKey } from '@/utils/plans/planKey';
import { listStops } from '@/utils/plans/stops';

import { ChainSiteLink } from '../../buttons/ChainSiteLink';
import { Notice } from '../../feedback/Notice';
import { AppText } from '../../text/AppText';
import { PlanActions } from './PlanActions';
import { ScheduleStop } from './ScheduleStop';

/** With `onDelete` it is a saved plan, and Delete takes the place of Save. */
type PlanDetailProps = { plan: Plan; stamp: string | null; isPane?: boolean; onDelete?: () => void };

export function PlanDetail({ plan, stamp, isPane, onDelete }: PlanDetailProps): ReactElement {
  const { t, chain } = useWording();

  return (
    <ScrollView
      testID="plan-detail"
      contentContainerClassName={`gap-2.5 pb-4 pt-2 ${isPane ? 'px-0' : 'px-4'}`}
    >
      {stamp && <Notice message={stamp} />}
      <View className="rounded-group bg-card p-3.5">
        {listStops(plan).map((stop, index) => (
          <ScheduleStop key={index} stop={stop} />
        ))}
      </View>
      <PlanActions key={toPlanKey(plan)} plan={plan} onDelete={onDelete} />
      <View className="pt-1">
        <AppText variant="note" tone="secondary" className="text-center">
          {isSampleCinema(plan.cinema) ? `${t('common.sampleNotice')}\n` : ''}
          {t('plan.notATicket', { chain: chain(plan.cinema.chain) })}
        </AppText>
        <ChainSiteLink chain={plan.cinema.chain} />
      </View>
    </ScrollView>
  );
}
