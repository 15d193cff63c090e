import {
  type Chain,
  CHAIN_NAMES,
  type Cinema,
  formatMinutes,
  getMinutesInto,
  getSeoulDate,
  isSampleCinema,
  parseSeoulTime,
  REGIONS,
  type Showing,
  toMinutes,
} from '@cinema/showtimes';
import type { TFunction } from 'i18next';
import memoize from 'lodash.memoize';

import type { Film, Language, MealKind, Plan, Version } from '@/lib/models';

/** How the app's records read in one language. */
export type Wording = {
  t: TFunction;
  chain: (chain: Chain) => string;
  region: (region: string) => string;
  branch: (cinema: Cinema) => string;

  /** Chain and branch, and the sample label where it applies. */
  cinema: (cinema: Cinema) => string;
  title: (film: Film) => string;
  format: (version: Version) => string;

  /** Start and title. */
  showing: (showing: Showing) => string;
  screen: (showing: Showing) => string;

  /** Format and screen. */
  hall: (showing: Showing) => string;
  seats: (showing: Showing) => string;
  duration: (minutes: number) => string;

  /** The time between two films, named after the meals that it holds. */
  gap: (minutes: number, meals: readonly MealKind[]) => string;

  /** The number of films, and the waiting. */
  totals: (plan: Plan) => string[];
  summary: (plan: Plan) => string;
  date: (date: string, style: 'long' | 'short' | 'full' | 'weekday' | 'shortWeekday') => string;

  /** Seoul time, with its date unless that is `today`. */
  instant: (instant: string, today?: string) => string;
};

export function joinFacts(...facts: (string | false | null)[]): string {
  return facts.filter(Boolean).join(' · ');
}

export function createWording(t: TFunction, language: Language): Wording {
  const pickName = (korean: string, english?: string): string => (language === 'en' && english) || korean;
  const tags = { 자막: t('plan.subtitled'), 더빙: t('plan.dubbed') };

  // Every card repeats these, and i18next is slow to fill them in.
  const describeCount = memoize((films: number) => t('plan.filmCount', { films }));
  const describeDuration = memoize((total: number) => {
    const [hours, minutes] = [Math.floor(total / 60), total % 60];
    return t(`plan.durations.${hours === 0 ? 'minutes' : minutes === 0 ? 'hours' : 'both'}`, {
      hours,
      minutes,
    });
  });
  const describeWait = memoize((minutes: number) => t('plan.waiting', { time: describeDuration(minutes) }));
  const describeGap = memoize((minutes: number) => t('plan.gap', { time: describeDuration(minutes) }));
  const describeMeal = memoize((kind: MealKind) => t(`plan.meals.${kind}`));
  const describeScreen = memoize((number: string) => t('plan.screen', { number }));
  const describeSeats = memoize((count: number) => t('plan.seats', { count }));
  const describeNoSeats = memoize((soldOut: boolean) => t(soldOut ? 'plan.soldOut' : 'plan.seatsUnknown'));
  const parseDate = memoize(parseSeoulTime);
  const listNames = memoize((kind: 'months' | 'shortMonths' | 'weekdays' | 'shortWeekdays') =>
    t(`dates.${kind}`).split(' '),
  );

  const wording: Wording = {
    t,
    chain: (chain) => CHAIN_NAMES[chain][language],
    region: (region) => REGIONS.find(({ ko }) => ko === region)?.[language] ?? region,
    branch: ({ name, nameEn }) => pickName(name, nameEn),
    cinema: (cinema) =>
      joinFacts(
        `${wording.chain(cinema.chain)} ${wording.branch(cinema)}`,
        isSampleCinema(cinema) && t('common.sample'),
      ),
    title: ({ filmTitle, filmTitleEn }) => pickName(filmTitle, filmTitleEn),
    format: ({ format, formatEn }) =>
      pickName(format, formatEn).replace(/자막|더빙/g, (tag) => tags[tag as keyof typeof tags]),
    showing: (showing) =>
      `${formatMinutes(toMinutes(showing.date, showing.start))} ${wording.title(showing)}`,
    screen({ screen, screenEn }) {
      const number = /^(\d+)관?$/.exec(screen)?.[1];
      return number ? describeScreen(number) : pickName(screen, screenEn);
    },
    hall: (showing) => joinFacts(wording.format(showing), wording.screen(showing)),
    seats: ({ soldOut, seatsLeft }) =>
      soldOut || seatsLeft === null ? describeNoSeats(soldOut) : describeSeats(seatsLeft),
    duration: describeDuration,
    gap: (minutes, meals) =>
      meals.length > 0
        ? `${meals.map((kind) => describeMeal(kind)).join(', ')} ${describeDuration(minutes)}`
        : describeGap(minutes),
    totals: ({ showings, totalWaitMin }) => [describeCount(showings.length), describeWait(totalWaitMin)],
    summary: (plan) => joinFacts(...wording.totals(plan)),

    // The names come from the translations, since Hermes has only part of Intl.
    date(date, style) {
      const { year, month, day, weekday } = parseDate(date);
      return t(`dates.${style}`, {
        year,
        day,
        month: listNames('months')[month - 1],
        shortMonth: listNames('shortMonths')[month - 1],
        weekday: listNames('weekdays')[weekday - 1],
        shortWeekday: listNames('shortWeekdays')[weekday - 1],
      });
    },
    instant(instant, today) {
      const date = getSeoulDate(Date.parse(instant));
      const time = formatMinutes(Math.floor(getMinutesInto(date, Date.parse(instant))));
      return date === today ? time : `${wording.date(date, 'short')} ${time}`;
    },
  };
  return wording;
}
