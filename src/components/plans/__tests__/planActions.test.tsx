import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import * as Calendar from 'expo-calendar';
import { openSettings } from 'expo-linking';
import { shareAsync } from 'expo-sharing';
import { Provider } from 'jotai';
import { Settings } from 'luxon';
import { PixelRatio, Platform } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import { shareView } from '@/services/sharing';

import { inventPlan, showing } from '../../../../testing/timetables';
import { PlanActions } from '../PlanDetail/PlanActions';

jest.mock('@expo/vector-icons/Ionicons', () => () => null);
jest.mock('expo-linking', () => ({ openSettings: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));
jest.mock('expo-calendar', () => ({
  EntityTypes: { EVENT: 'event' },
  requestCalendarPermissions: jest.fn(),
  getCalendars: jest.fn(),
  getDefaultCalendarSync() {
    if (jest.requireActual('react-native').Platform.OS === 'android') throw new Error('unavailable');
    return { id: 'main' };
  },
}));

const PLAN = inventPlan(
  showing('A', '16:00-18:00'),
  showing('B', '19:00-21:00'),
  showing('C', '22:00-24:00'),
  showing('D', '25:10-27:00'),
);

Settings.defaultZone = 'America/Los_Angeles';

function openOnDevice({ granted = true, writable = true, refusedTitle = '' } = {}) {
  const events = new Map();
  const inventCalendar = (id) => ({
    id,
    allowsModifications: writable,
    isPrimary: Platform.OS === 'android' && id === 'main',
    async createEvent(details) {
      if (details.title === refusedTitle) throw new Error('refused');
      const eventId = `${id}${events.size}`;
      events.set(eventId, details);
      return { id: eventId, delete: async () => events.delete(eventId) };
    },
  });
  Calendar.requestCalendarPermissions.mockResolvedValue({ granted });
  Calendar.getCalendars.mockResolvedValue(['other', 'main'].map(inventCalendar));
  render(<PlanActions plan={PLAN} />, { wrapper: Provider });
  return events;
}

const pressAdd = () => fireEvent.press(screen.getByLabelText('Add to calendar'));

test('acceptance 10: denied permission explains, offers settings and adds nothing', async () => {
  const events = openOnDevice({ granted: false });
  pressAdd();
  await screen.findByText(/Calendar access is off/);
  fireEvent.press(screen.getByText('Open settings'));
  expect(openSettings).toHaveBeenCalled();
  expect(events.size).toBe(0);
});

test('a double tap adds one set at the Seoul instants, and a second add warns', async () => {
  const events = openOnDevice();
  pressAdd();
  pressAdd();
  await waitFor(() => expect(events.size).toBe(4));
  expect(events.get('main3')).toMatchObject({
    title: 'D',
    location: 'CGV Riverside',
    notes: expect.stringMatching(/2D[^]*Not a ticket/),
    startDate: new Date('2027-01-09T16:10Z'),
    timeZone: 'Asia/Seoul',
  });
  pressAdd();
  await screen.findByText('Add again');
  expect(events.size).toBe(4);
});

test('if the third of four events fails, none remains', async () => {
  const events = openOnDevice({ refusedTitle: 'C' });
  pressAdd();
  await screen.findByText(/none were added/);
  expect(events.size).toBe(0);
});

test('a device with no writable calendar says so', async () => {
  openOnDevice({ writable: false });
  pressAdd();
  expect(await screen.findByText(/no calendar that can be written to/)).toBeTruthy();
});

test.each([2, 2.625, 3])('the capture is 1080 pixels wide at pixel ratio %d', async (ratio) => {
  jest.spyOn(PixelRatio, 'get').mockReturnValue(ratio);
  captureRef.mockResolvedValue('file:///plan.png');
  await shareView({}, { width: 1080 / ratio, height: 2000 / ratio }, 'plan');
  const { width, height } = captureRef.mock.lastCall[1];
  const pixelsPerUnit = Platform.OS === 'ios' ? ratio : 1;
  expect(width * pixelsPerUnit).toBeCloseTo(1080);
  expect(height * pixelsPerUnit).toBeCloseTo(2000);
  expect(shareAsync).toHaveBeenLastCalledWith(
    'file:///plan.png',
    expect.objectContaining({ mimeType: 'image/png' }),
  );
});
