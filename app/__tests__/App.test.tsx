import { fireEvent, render, screen, userEvent } from '@testing-library/react-native';
import { getLocales } from 'expo-localization';
import { Provider } from 'jotai';
import { Dimensions, RefreshControl } from 'react-native';

import * as planText from '@/utils/planText';

import { MORNING, RIVERSIDE, showing } from '../../testing/timetables';
import { App } from '../App';

jest.mock('@react-native-community/datetimepicker', () => 'TimePicker');
jest.mock('expo-calendar', () => ({}));
jest.mock('expo-localization', () => ({ getLocales: jest.fn() }));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// The stack navigator reads the deprecated InteractionManager as it loads, which warns.
jest.mock('react-native/Libraries/Utilities/warnOnce', () => ({
  __esModule: true,
  default: (key, message) => key === 'interaction-manager-deprecated' || console.warn(message),
}));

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

const PAIR = [showing('X', '10:00-12:00'), showing('Y', '12:20-14:00')];

// The presets' own window is as wide as a tablet's.
Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale: 1 } });

beforeEach(() => jest.useFakeTimers({ now: MORNING }));

/** Starts the app at 08:00 in Seoul. The backend that it returns keeps the requests and the showings. */
function openApp(languageCode = 'en') {
  const backend = { showings: PAIR, requests: [] };
  getLocales.mockReturnValue([{ languageCode }]);
  jest.spyOn(globalThis, 'fetch').mockImplementation(async (url) => {
    backend.requests.push(url);
    const cinemas = url.includes('/chains/A/') ? [RIVERSIDE] : [];
    const fetchedAt = new Date(MORNING).toISOString();
    return { json: async () => ({ status: 'ok', fetchedAt, cinemas, showings: backend.showings }) };
  });
  render(<App />, { wrapper: Provider });
  return backend;
}

// On iOS the Plan tab is a button too, and it comes after Home's.
const press = async (name) => userEvent.press((await screen.findAllByRole('button', { name }))[0]);
const findCard = (film) => screen.findByRole('button', { name: new RegExp(`films from.*${film}`) });

async function plan() {
  await press('Search cinemas');
  await press('CGV Riverside');
  await press('Plan');
}

test('choosing a cinema and pressing Plan shows a plan', async () => {
  const backend = openApp();
  await plan();
  expect(await findCard('12:20 Y')).toHaveTextContent(/10:00 – 14:00/);
  expect(backend.requests.at(-1)).toMatch(/\/chains\/A\/showings\?cinemaId=A%3A1&date=2027-01-09$/);
});

test('tuning changes the plans without a request', async () => {
  const backend = openApp();
  backend.showings = [...PAIR, showing('Z', '12:05-14:00')];
  await plan();
  await screen.findByText('1 plan.');
  backend.requests = [];
  await press('Shorter break');
  await findCard('12:05 Z');
  expect(backend.requests).toEqual([]);
});

test('pulling the list down makes one request and shows its plans', async () => {
  const backend = openApp();
  await plan();
  await findCard('12:20 Y');
  backend.requests = [];
  backend.showings = [PAIR[0], showing('Z', '15:00-17:00')];
  fireEvent(screen.getByTestId('plan-list').findByType(RefreshControl), 'refresh');
  await findCard('15:00 Z');
  expect(backend.requests).toHaveLength(1);
});

test('a Korean device starts in Korean', async () => {
  openApp('ko');
  await press('극장 검색');
  await press('CGV 강변나루');
  await press('일정 짜기');
  expect(await screen.findByText('일정 1개.')).toBeOnTheScreen();
});

test('a crash shows a message, and its button leads back to Home', async () => {
  const crash = new Error('A card cannot be drawn.');
  const log = jest.spyOn(console, 'error').mockImplementation(() => {});
  jest.spyOn(planText, 'createPlanSentence').mockImplementation(() => {
    throw crash;
  });
  openApp();
  await plan();
  await screen.findByText('Something went wrong. Your saved plans are safe.');
  expect(log.mock.calls.flat()).toContain(crash);
  await press('Back to the planner');
  expect(await screen.findByRole('heading', { name: 'Riverside' })).toBeOnTheScreen();
  expect(screen.getByText('Starting between')).toBeOnTheScreen();
});
