import type { Combination } from '@cinema/planner';
import { DAY_MINUTES, toMinutes } from '@cinema/showtimes';

import { MAX_FILMS_CHOICES } from '@/lib/limits';
import type { Tuning } from '@/lib/models';

import { toSpan } from '../plans/spans';
import { givesPlans, searchPlans } from './query';
import { listOptionalMustSees } from './rules/filmRules';
import { allowFilms } from './rules/listRules';
import type { Change } from './rules/rule';
import { finishAt } from './rules/timeRules';
import type { SearchDay } from './searchDay';

function offerMidnight(tuning: Tuning, day: SearchDay, best: Combination): Change[] {
  if (tuning.finishBy !== null || toMinutes(tuning.date, best.lastEnd) <= DAY_MINUTES) return [];

  // A pin outlasts any finish time, so the offer would not keep its word.
  if (tuning.pins.some((pin) => toSpan(pin).end > DAY_MINUTES)) return [];
  return givesPlans({ ...tuning, finishBy: DAY_MINUTES }, day) ? [finishAt(DAY_MINUTES)] : [];
}

function offerMoreMustSees(tuning: Tuning, day: SearchDay): Change[] {
  const maxFilms = Math.min(listOptionalMustSees(tuning, day).length, Math.max(...MAX_FILMS_CHOICES));
  if (maxFilms <= tuning.maxFilms) return [];
  const [longest] = searchPlans({ ...tuning, maxFilms, sort: 'mostFilms' }, day).combinations;
  return longest && longest.filmCount > tuning.maxFilms ? [allowFilms(longest.filmCount)] : [];
}

/** Changes that the best plan suggests, each checked to do what it says. */
export function listOffers(tuning: Tuning, day: SearchDay, best: Combination): Change[] {
  return [...offerMoreMustSees(tuning, day), ...offerMidnight(tuning, day, best)];
}
