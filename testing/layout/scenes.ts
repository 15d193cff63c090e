// Each scene taps its way from a fresh install to one state of the app, and ends by waiting for it.
import { act, screen, userEvent, within } from '@testing-library/react-native';

import { openTab, press } from '../deviceApp';
import { CINEMAS, SHOWINGS } from './longDay';
import { archive, home, open, pin, results, search, see, steer } from './steps';

export const SCENES = {
  'Home, empty': ({ t }) => see(t('home.addCinema')),
  async 'Home, with a custom range'(app) {
    await home(app);
    await press(app.t('home.presets.custom'), 'radio');
    await see(app.t('home.afterMidnight'));
  },
  'Cinema search': search,
  async 'Cinema search, offline'({ t, backend }) {
    backend.before = () => Promise.reject(new Error('Offline'));
    await press(t('search.title'));
    await see(t('common.retry'));
  },
  Details: steer,
  async 'Home, with every rule'(app) {
    await steer(app);
    await press(app.t('common.close'));
  },
  async 'Results, emptied by rules'(app) {
    await steer(app);
    await press(app.t('common.close'));
    await press(app.t('home.plan'));
    await see(app.t('rules.dayPassOnly.lift'));
  },
  async 'Results, with a meal and a pin'(app) {
    await results(app);
    await press(app.t('details.title'));
    await press(app.t('plan.meals.lunch'), 'switch');
    await press(app.t('common.close'));
    await pin(app);
    await press(new RegExp(app.t('films.apply')));
    await see(app.t('plan.pinned'));
  },
  Results: results,
  async 'Results, failed'(app) {
    await home(app);
    app.backend.before = () => Promise.reject(new Error('Offline'));
    await press(app.t('home.plan'));
    await see(app.t('common.retry'));
  },
  async 'Results, empty'(app) {
    await results(app);
    await press('4+', 'radio');
    await see(app.t('rules.countFilter.lift'));
  },
  async 'Results, pairs and the sort menu'(app) {
    await results(app);
    await press('2', 'radio');
    await press(app.t('results.sortBy', { sort: app.t('results.sorts.mostFilms') }));
    await see(app.t('results.sorts.earliestEnd'));
  },
  async Films(app) {
    await results(app);
    await pin(app);
    await see(app.t('films.apply'));
  },
  async 'Plan detail'(app) {
    await open((await results(app))[0]);
    await see(app.t('sharing.copyText'));
  },
  async 'Changing a film'(app) {
    await open((await results(app))[0]);
    await userEvent.press((await screen.findAllByTestId('schedule-stop')).at(-1));
    await see(app.t('changing.otherTimes'));
  },
  async 'Archive, empty'({ t }) {
    await openTab(t('tabs.archive'));
    await see(t('archive.empty'));
  },
  Archive: archive,
  async 'Saved plan'(app) {
    await open((await archive(app))[0]);
    await see(app.t('sharing.copyText'));
  },
  async 'Saved plan, checked'(app) {
    await open((await archive(app))[0]);
    app.backend.showings = SHOWINGS.slice(5).map((showing) => ({ ...showing, seatsLeft: 0, soldOut: true }));
    await act(() => jest.advanceTimersByTimeAsync(60_000));
    await press(app.t('checking.checkNow'));
    await see(app.t('checking.changes.gone'));
  },
  async Compare(app) {
    for (const row of await archive(app)) await userEvent.press(within(row).getByRole('checkbox'));
    await press(app.t('archive.compareChosen', { plans: 3 }));
    await screen.findByRole('heading', { name: app.t('archive.compare') });
  },
  async 'Settings, with Undo'(app) {
    await home(app);
    await openTab(app.t('tabs.settings'));
    await press(app.t('settings.remove', { cinema: app.cinema(CINEMAS[1]) }));
    await see(app.t('common.undo'));
  },
};
