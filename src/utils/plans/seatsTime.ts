import type { SavedPlan } from '@/lib/models';

import type { Wording } from '../wording';

/** When the seats that a saved plan holds were read. Of the oldest plans, only the time of saving is known. */
export function describeSeatsTime({ seatsReadAt, savedAt }: SavedPlan, { t, instant }: Wording): string {
  return t(seatsReadAt ? 'plan.seatsAsOf' : 'plan.seatsBefore', { time: instant(seatsReadAt ?? savedAt) });
}
