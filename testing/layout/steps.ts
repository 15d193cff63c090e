import { screen, userEvent, within } from '@testing-library/react-native';

import { openTab, press } from '../deviceApp';
import { CINEMAS, SHOWINGS } from './longDay';

export const see = (text) => screen.findAllByText(text, { exact: false });

export async function search({ t }) {
  await press(t('search.title'));
  await screen.findAllByRole('checkbox');
}

export async function home(app) {
  await search(app);
  for (const cinema of CINEMAS) await press(app.t('search.star', { cinema: app.cinema(cinema) }), 'checkbox');
  await press(app.t('common.close'));
}

export async function results(app) {
  await home(app);
  await press(app.t('home.plan'));
  return screen.findAllByTestId('plan-card');
}

export async function archive(app) {
  await results(app);
  for (let saved = 0; saved < 3; saved++) await press(app.t('plan.saveToArchive'));
  await openTab(app.t('tabs.archive'));
  return screen.findAllByTestId('archive-row');
}

export const open = (row) => userEvent.press(within(row).getAllByRole('button')[0]);

/** Turns on every rule of Details, and leaves the sheet open. */
export async function steer(app) {
  const { t } = app;
  await home(app);
  await press(new RegExp(`^${t('details.title')}`));
  await press(t('details.seats.more'));
  await press(t('home.presets.custom'), 'radio');
  for (const rule of screen.getAllByRole('switch')) await userEvent.press(rule);
}

/** Unfolds the film with the longest title, and pins its first showing. */
export async function pin(app) {
  await press(app.t('results.films'));
  await press(new RegExp(`^${app.title(SHOWINGS[0])}`));
  await press(new RegExp(app.t('films.pin', { showing: app.showing(SHOWINGS[0]) })), 'checkbox');
}
