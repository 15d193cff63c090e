import { type Cinema, isSampleCinema } from '@cinema/showtimes';
import type { ReactElement, ReactNode, Ref } from 'react';
import { ScrollView } from 'react-native';

import { useWording } from '@/hooks/useWording';

import { ChainSiteLink } from '../../buttons/ChainSiteLink';
import { Box } from '../../elements/Box';
import { AppText } from '../../text/AppText';

type PlanDetailProps = { ref?: Ref<ScrollView>; cinema: Cinema; isPane?: boolean; children: ReactNode };

/** The scrolling frame of a plan, saved or not, and its footer. */
export function PlanDetail({ ref, cinema, isPane, children }: PlanDetailProps): ReactElement {
  const { t, chain } = useWording();

  return (
    <ScrollView
      ref={ref}
      testID="plan-detail"
      contentContainerClassName={`gap-2.5 pb-4 pt-2 ${isPane ? 'px-0' : 'px-4'}`}
    >
      {children}
      <Box className="pt-1">
        <AppText variant="note" tone="secondary" className="text-center">
          {isSampleCinema(cinema) ? `${t('common.sampleNotice')}\n` : ''}
          {t('plan.notATicket', { chain: chain(cinema.chain) })}
        </AppText>
        <ChainSiteLink chain={cinema.chain} />
      </Box>
    </ScrollView>
  );
}
