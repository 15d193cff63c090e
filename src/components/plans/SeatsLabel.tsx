import type { Showing } from '@cinema/showtimes';
import type { ReactElement } from 'react';

import { FEW_SEATS } from '@/lib/limits';
import type { Wording } from '@/utils/wording';

import { AppText } from '../text/AppText';

type SeatsLabelProps = { showing: Showing; wording: Wording };

export function SeatsLabel({ showing, wording }: SeatsLabelProps): ReactElement {
  const { soldOut, seatsLeft } = showing;
  const isScarce = soldOut || (seatsLeft !== null && seatsLeft < FEW_SEATS);

  return (
    <AppText
      variant="caption"
      tone={isScarce ? 'warning' : 'secondary'}
      className={soldOut ? 'rounded-[9px] border border-warning px-1.5' : ''}
    >
      {wording.seats(showing)}
    </AppText>
  );
}
