import { formatMinutes, LAST_MINUTE } from '@cinema/showtimes';

import { BREAK_CHOICES } from '@/lib/limits';
import { TIME_PRESETS } from '@/lib/timePresets';

import { formatSpan } from '../../plans/spans';
import { listTicks } from '../../plans/timeAxis';
import { findPreset } from '../timeRange';
import { type Change, createChange, createRemovable, type Rule } from './rule';

export function finishAt(minutes: number): Change {
  return createChange(({ t }) => t('rules.finishBy.set', { time: formatMinutes(minutes) }), {
    finishBy: minutes,
  });
}

export const timeRange: Rule = {
  addToQuery: ({ timeFrom, timeTo }) => ({ timeFrom, timeTo }),
  listLimits(tuning) {
    if (findPreset(tuning) === 'allDay') return [];
    const range = formatSpan({ start: tuning.timeFrom, end: tuning.timeTo });
    const allDay = createChange(({ t }) => t('rules.timeRange.lift'), TIME_PRESETS.allDay);
    return [{ label: ({ t }) => t('rules.timeRange.label', { range }), ladder: [allDay] }];
  },
};

export const breakMin: Rule = {
  addToQuery: ({ breakMin }) => ({ breakMin }),
  listLimits: ({ breakMin }) => [
    {
      label: ({ t }) => t('rules.breakMin.label', { minutes: breakMin }),
      ladder: BREAK_CHOICES.filter((minutes) => minutes < breakMin)
        .reverse()
        .map((minutes) =>
          createChange(({ t }) => t('rules.breakMin.shorten', { minutes }), { breakMin: minutes }),
        ),
    },
  ],
};

export const finishBy: Rule = {
  addToQuery: ({ finishBy }) => ({ finishBy }),
  listLimits({ finishBy }) {
    if (finishBy === null) return [];
    return [
      createRemovable(
        ({ t }) => t('rules.finishBy.label', { time: formatMinutes(finishBy) }),
        createChange(({ t }) => t('rules.finishBy.lift'), { finishBy: null }),
        listTicks({ start: finishBy + 1, end: LAST_MINUTE }, 1).map(finishAt),
      ),
    ];
  },
};
