import { render, screen, userEvent } from '@testing-library/react-native';
import { getLocales } from 'expo-localization';
import { Provider } from 'jotai';
import { Dimensions } from 'react-native';

import { App } from '../app/App';
import { standInForBackend } from './standInBackend';
import { MORNING } from './timetables';

jest.mock('@react-native-community/datetimepicker', () => 'TimePicker');

jest.mock('expo-localization', () => ({ getLocales: jest.fn() }));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// Nothing is laid out here, and FlashList draws only the rows that it measures to be in view.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const measureAs = (height) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: measureAs(844),
    measureFirstChildLayout: measureAs(844),
    measureItemLayout: measureAs(100),
  };
});

beforeEach(() => {
  jest.useFakeTimers({ now: MORNING });

  // The presets' own window is as wide as a tablet's.
  Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale: 1 } });
});

/** Starts the whole app at 08:00 in Seoul, and returns its backend. */
export function openApp(showings, languageCode = 'en') {
  const backend = standInForBackend(showings);
  getLocales.mockReturnValue([{ languageCode }]);
  render(<App />, { wrapper: Provider });
  return backend;
}

// On iOS the Plan tab is a button too, and it comes after Home's.
export const press = async (name, role = 'button') =>
  userEvent.press((await screen.findAllByRole(role, { name }))[0]);

export const openTab = (name) => userEvent.press(screen.getAllByLabelText(name).at(-1));
export const findCard = (film) => screen.findByRole('button', { name: new RegExp(`films from.*${film}`) });

export async function plan(cinema = 'CGV Riverside') {
  await press('Search cinemas');
  await press(cinema);
  await press('Plan');
}
