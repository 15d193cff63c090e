import { DAY_PASS_CHAIN } from '@cinema/showtimes';

import { SEATS_CHOICES } from '@/lib/limits';
import type { PlannerState } from '@/lib/models';

import { hasVersion, listChosenVersions } from '../filmChoices';
import { createChange, createRemovable, dropShowings, type Rule } from './rule';

export function offersDayPass({ cinema }: PlannerState): boolean {
  return cinema?.chain === DAY_PASS_CHAIN;
}

function isDayPassOn(state: PlannerState): boolean {
  return state.dayPassOnly && offersDayPass(state);
}

export const excludeSoldOut: Rule = {
  addToQuery: ({ excludeSoldOut }) => ({ excludeSoldOut }),
  listLimits({ excludeSoldOut }) {
    if (!excludeSoldOut) return [];
    const include = createChange(({ t }) => t('rules.excludeSoldOut.lift'), { excludeSoldOut: false });
    return [{ label: ({ t }) => t('rules.excludeSoldOut.label'), ladder: [include] }];
  },
};

export const minSeats: Rule = {
  addToQuery: ({ minSeats }) => ({ minSeats }),
  listLimits({ minSeats }) {
    if (minSeats === 0) return [];
    return [
      createRemovable(
        ({ t }) => t('rules.minSeats.label', { seats: minSeats }),
        createChange(({ t }) => t('rules.minSeats.lift'), { minSeats: 0 }),
        SEATS_CHOICES.filter((seats) => seats > 0 && seats < minSeats)
          .reverse()
          .map((seats) => createChange(({ t }) => t('rules.minSeats.lower', { seats }), { minSeats: seats })),
      ),
    ];
  },
};

export const skipSpecialHalls: Rule = {
  addToQuery(tuning, day, query) {
    if (!tuning.skipSpecialHalls) return {};

    // Whoever chose a film's IMAX version wants that hall.
    return dropShowings(
      day,
      query,
      (showing) => showing.specialHall === true && !hasVersion(listChosenVersions(tuning, showing), showing),
    );
  },
  listLimits({ skipSpecialHalls }) {
    if (!skipSpecialHalls) return [];
    const allow = createChange(({ t }) => t('rules.skipSpecialHalls.lift'), { skipSpecialHalls: false });
    return [createRemovable(({ t }) => t('rules.skipSpecialHalls.label'), allow)];
  },
};

export const dayPassOnly: Rule = {
  addToQuery: (tuning) => ({ dayPassOnly: isDayPassOn(tuning) }),
  listLimits(tuning, { showings }) {
    if (!isDayPassOn(tuning)) return [];
    const turnOff = createChange(({ t }) => t('rules.dayPassOnly.lift'), { dayPassOnly: false });
    const notice = showings.some(({ dayPassEligible }) => dayPassEligible === null) ? 'unknown' : 'notice';
    return [
      {
        ...createRemovable(({ t }) => t('rules.dayPassOnly.label'), turnOff),
        notice: ({ t, chain }) => t(`rules.dayPassOnly.${notice}`, { chain: chain(DAY_PASS_CHAIN) }),
      },
    ];
  },
};
