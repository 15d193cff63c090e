import { getOpenBusinessDate, getSeoulDate, MINUTE_MS } from '@cinema/showtimes';
import { atom } from 'jotai';
import { atomWithLazy } from 'jotai/utils';
import { AppState } from 'react-native';

/** Epoch milliseconds; moves on each minute, and when the app comes back to the front. */
export const nowAtom = atomWithLazy(() => Date.now());

nowAtom.onMount = (setNow) => {
  let timer: ReturnType<typeof setTimeout> | undefined;
  function tick(): void {
    clearTimeout(timer);
    setNow(Date.now());

    // Just past the minute, so that a showing of that minute counts as started.
    timer = setTimeout(tick, MINUTE_MS - (Date.now() % MINUTE_MS) + 1);
  }
  tick();
  const subscription = AppState.addEventListener('change', tick);
  return () => {
    clearTimeout(timer);
    subscription.remove();
  };
};

export const todayAtom = atom((get) => getSeoulDate(get(nowAtom)));

/** Business dates before this one have passed. */
export const openDateAtom = atom((get) => getOpenBusinessDate(get(nowAtom)));
