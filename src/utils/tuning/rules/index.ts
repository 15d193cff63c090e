import type { MealKind, TimeRange, Tuning } from '@/lib/models';

import type { SearchDay } from '../searchDay';
import { marks, onlyMustSees, pins, versions } from './filmRules';
import { countFilter, maxFilms, showAllOfCount, sort } from './listRules';
import { meals } from './mealRules';
import type { Limit, Rule } from './rule';
import { dayPassOnly, excludeSoldOut, minSeats, skipSpecialHalls } from './showingRules';
import { breakMin, finishBy, timeRange } from './timeRules';

/** In the order that fixes are offered: what a person would give up most lightly comes first. */
export const RULES: Record<RuleName, Rule> = {
  sort,
  showAllOfCount,
  countFilter,
  onlyMustSees,
  breakMin,
  maxFilms,
  timeRange,
  finishBy,
  skipSpecialHalls,
  versions,
  meals,
  minSeats,
  excludeSoldOut,
  dayPassOnly,
  marks,
  pins,
};

/** Every field of the tuning but the day itself belongs to a rule, so a field without one does not compile. */
export type RuleName =
  Exclude<keyof Tuning, 'cinema' | 'date' | keyof TimeRange | MealKind | 'mealMin'> | 'timeRange' | 'meals';

export type RuleLimit = Limit & { rule: RuleName };

export function listLimits(tuning: Tuning, day: SearchDay): RuleLimit[] {
  return (Object.keys(RULES) as RuleName[]).flatMap((rule) =>
    RULES[rule].listLimits(tuning, day).map((limit) => ({ ...limit, rule })),
  );
}
