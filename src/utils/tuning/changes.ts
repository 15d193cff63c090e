import { BREAK_RANGE, FILMS_RANGE } from '@/lib/limits';
import type { FilmFilter, PlannerState, ResultView } from '@/lib/models';
import { TIME_PRESETS } from '@/lib/timePresets';

import { getShortCount, isDayPassOn, type Tuning } from './query';
import { findPreset } from './timeRange';

/** One way to loosen the tuning. `amount` is the minutes or films that its label names. */
export type Change = {
  kind:
    | 'showAllOfCount'
    | 'shorterBreak'
    | 'allDay'
    | 'showSoldOut'
    | 'anyCount'
    | 'moreFilms'
    | 'dayPassOff'
    | 'unmark'
    | 'unmarkAbsent';
  amount?: number;
  state?: Partial<PlannerState>;
  view?: Partial<ResultView>;
  unmarked?: FilmFilter[];
};

/** The steps of one kind of change, smallest first. */
export type Ladder = Change[];

export function applyChange({ state, view, marks }: Tuning, change: Change): Tuning {
  return {
    state: { ...state, ...change.state },
    view: { ...view, ...change.view },
    marks: change.unmarked ? marks.filter((mark) => !change.unmarked?.includes(mark)) : marks,
  };
}

export function listSettingLadders(tuning: Tuning): Ladder[] {
  const { state, view } = tuning;
  const shortCount = getShortCount(tuning);
  const ladders: Ladder[] = [
    shortCount === null || view.showAllOfCount
      ? []
      : [{ kind: 'showAllOfCount', amount: shortCount, view: { showAllOfCount: true } }],
    Array.from({ length: Math.floor(state.breakMin / BREAK_RANGE.step) }, (_, index) => {
      const breakMin = state.breakMin - (index + 1) * BREAK_RANGE.step;
      return { kind: 'shorterBreak', amount: breakMin, state: { breakMin } };
    }),
    findPreset(state) === 'allDay' ? [] : [{ kind: 'allDay', state: TIME_PRESETS.allDay }],
    state.excludeSoldOut ? [{ kind: 'showSoldOut', state: { excludeSoldOut: false } }] : [],
    view.countFilter === 'all' ? [] : [{ kind: 'anyCount', view: { countFilter: 'all' } }],
    Array.from({ length: FILMS_RANGE.max - state.maxFilms }, (_, index) => {
      const maxFilms = state.maxFilms + index + 1;
      return { kind: 'moreFilms', amount: maxFilms, state: { maxFilms } };
    }),
    isDayPassOn(state) ? [{ kind: 'dayPassOff', state: { dayPassOnly: false } }] : [],
  ];
  return ladders.filter((ladder) => ladder.length > 0);
}

/** Must films that are not showing go together: while one is left, there is no plan. */
export function listMarkLadders(absent: FilmFilter[], showing: FilmFilter[]): Ladder[] {
  const groups = [absent, ...showing.map((mark) => [mark])].filter((group) => group.length > 0);
  return groups.map((unmarked) => [{ kind: unmarked.length > 1 ? 'unmarkAbsent' : 'unmark', unmarked }]);
}
