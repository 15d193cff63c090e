import type { Stage } from './stage';
import type { Step } from './steps';
import type { Combination } from './types';

// By length. Hermes copies an array with `concat` in half the time that it takes to make or slice one.
const BLANK_IDS = Array.from({ length: 7 }, (_, length) => new Array<string>(length).fill(''));

/** A list linked from the last step back to the empty draft, so that drafts share what they begin with. */
export type Draft = ({ step: Step; before: Draft } | { step: null; before: null }) & {
  stage: Stage;

  /** The costs of its steps, given that another follows. */
  spent: number;

  /** `1 << film` of each of its films. That wraps at 32, so only a clear bit proves anything. */
  filmBits: number;
};

export function holdsFilm(draft: Draft, film: number): boolean {
  for (; draft.step; draft = draft.before) if (draft.step.film === film) return true;
  return false;
}

export function makePlan(draft: Draft, lastStep: Step, filmCount: number): Combination {
  const showingIds = BLANK_IDS[filmCount]!.concat();
  let { showing, start } = lastStep;
  const lastEnd = showing.end;
  let totalWaitMin = 0;
  showingIds[filmCount - 1] = showing.id;
  for (let place = filmCount - 2; place >= 0; place--) {
    const step = draft.step!;
    totalWaitMin += start - step.end;
    ({ showing, start } = step);
    showingIds[place] = showing.id;
    draft = draft.before!;
  }
  return { showingIds, filmCount, totalWaitMin, firstStart: showing.start, lastEnd };
}
