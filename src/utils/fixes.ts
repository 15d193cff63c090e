import { BREAK_RANGE, FILMS_RANGE } from '@/lib/limits';
import type { FilmFilter, PlannerState } from '@/lib/models';
import { TIME_PRESETS } from '@/lib/timePresets';

import { findPreset } from './timeRange';
import { isDayPassOn, type Tuning } from './tuning';

const MAX_FIXES = 3;

/** A one-tap change, and the tuning that it leads to. */
export type Fix = {
  kind:
    | 'shorterBreak'
    | 'allDay'
    | 'showSoldOut'
    | 'anyCount'
    | 'moreFilms'
    | 'dayPassOff'
    | 'unmark'
    | 'unmarkAbsent'
    | 'unmarkAll';
  tuning: Tuning;
  film?: FilmFilter;
};

type FixContext = {
  conflictFilmIds: readonly string[];
  showingFilmIds: ReadonlySet<string>;
  givesPlans: (tuning: Tuning) => boolean;
};

/** Each inner list holds the steps of one kind of change, smallest first. */
function listSettingChanges(tuning: Tuning): Fix[][] {
  const { state, view } = tuning;
  const change = (kind: Fix['kind'], patch: Partial<PlannerState>): Fix => ({
    kind,
    tuning: { ...tuning, state: { ...state, ...patch } },
  });
  return [
    Array.from({ length: Math.floor(state.breakMin / BREAK_RANGE.step) }, (_, index) =>
      change('shorterBreak', { breakMin: state.breakMin - (index + 1) * BREAK_RANGE.step }),
    ),
    findPreset(state) === 'allDay' ? [] : [change('allDay', TIME_PRESETS.allDay)],
    state.excludeSoldOut ? [change('showSoldOut', { excludeSoldOut: false })] : [],
    view.countFilter === 'all'
      ? []
      : [{ kind: 'anyCount', tuning: { ...tuning, view: { ...view, countFilter: 'all' } } }],
    Array.from({ length: FILMS_RANGE.max - state.maxFilms }, (_, index) =>
      change('moreFilms', { maxFilms: state.maxFilms + index + 1 }),
    ),
    isDayPassOn(state) ? [change('dayPassOff', { dayPassOnly: false })] : [],
  ];
}

function listUnmarkings(tuning: Tuning, { conflictFilmIds, showingFilmIds }: FixContext): Fix[][] {
  const { marks } = tuning;
  const without = (dropped: FilmFilter[]): Tuning => ({
    ...tuning,
    marks: marks.filter((mark) => !dropped.includes(mark)),
  });
  const absent = marks.filter(({ mode, filmId }) => mode === 'must' && !showingFilmIds.has(filmId));
  const suspects = marks.filter(({ mode, filmId }) =>
    conflictFilmIds.length > 0
      ? conflictFilmIds.includes(filmId)
      : mode === 'must' || showingFilmIds.has(filmId),
  );
  return [
    absent.length > 1 ? [{ kind: 'unmarkAbsent', tuning: without(absent) }] : [],
    ...suspects.map((film): Fix[] => [{ kind: 'unmark', film, tuning: without([film]) }]),
  ];
}

/** Up to three changes, each checked to give plans. */
export function findFixes(tuning: Tuning, context: FixContext): Fix[] {
  const fixes: Fix[] = [];
  for (const steps of [...listSettingChanges(tuning), ...listUnmarkings(tuning, context)]) {
    const fix = steps.find((step) => context.givesPlans(step.tuning));
    if (fix && fixes.push(fix) === MAX_FIXES) break;
  }

  // Clearing every mark loses the most, so it is offered only when nothing smaller works.
  const unmarked = { ...tuning, marks: [] };
  const needsClearing = fixes.length === 0 && tuning.marks.length > 1 && context.givesPlans(unmarked);
  return needsClearing ? [{ kind: 'unmarkAll', tuning: unmarked }] : fixes;
}
