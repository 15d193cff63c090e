import { fireEvent, screen } from '@testing-library/react-native';
import { Settings } from 'luxon';
import { Linking } from 'react-native';

import stored from '@/storage/__tests__/version1/files.json';
import { writeFile } from '@/storage/files/disk';

import { press } from '../../testing/deviceApp';
import { openArchive } from '../../testing/savedPlans';
import { deviceCalendar, inventCalendar } from '../../testing/standInCalendar';
import { inventPlan, showing } from '../../testing/timetables';

const X = showing('X', '10:00-12:00');
const PLAN = inventPlan(
  X,
  showing('B', '19:00-21:00'),
  showing('C', '22:00-24:00'),
  showing('D', '25:10-27:00'),
);

Settings.defaultZone = 'America/Los_Angeles';

const listTitles = () => deviceCalendar.events.map(({ title }) => title).join(' ');

async function addOn(phone, ...otherPlans) {
  Object.assign(deviceCalendar, phone);
  await openArchive([PLAN, ...otherPlans]);
  await press(/25:10 D/);
  await press('Add to calendar');
}

test('acceptance 10: denied permission explains, offers settings and adds nothing', async () => {
  await addOn({ isAllowed: false });
  await screen.findByText(/Calendar access is off/);
  await press('Open settings');
  expect(Linking.openSettings).toHaveBeenCalled();
  expect(listTitles()).toBe('');

  deviceCalendar.isAllowed = true;
  await press('Add to calendar');
  expect(listTitles()).toBe('X B C D');
  expect(screen.queryByText(/Calendar access is off/)).toBeNull();
});

test('two quick taps add one set at the Seoul instants, and a later one warns', async () => {
  await openArchive([PLAN]);
  await press(/25:10 D/);
  fireEvent.press(screen.getByLabelText('Add to calendar'));
  fireEvent.press(screen.getByLabelText('Add to calendar'));
  await screen.findByText('Added to your calendar: Home · Cloud');
  expect(deviceCalendar.events[3]).toMatchObject({
    title: 'D',
    location: 'CGV Riverside',
    notes: expect.stringMatching(/2D[^]*Not a ticket/),
    startDate: '2027-01-09T16:10:00.000Z',
    endDate: '2027-01-09T18:00:00.000Z',
    timeZone: 'Asia/Seoul',
  });
  await press('Add to calendar');
  expect(listTitles()).toBe('X B C D');
  await press('Add again');
  expect(listTitles()).toBe('X B C D X B C D');
});

test.each([
  ['Add only the rest', 'X B C D E'],
  ['Add all', 'X B C D X E'],
])('a showing that came with another plan is named, and “%s” does that', async (answer, titles) => {
  await addOn({}, inventPlan(X, showing('E', '13:00-15:00')));
  await press('Back');
  await press(/13:00 E/);
  await press('Add to calendar');
  await screen.findByText(/^You have already added 10:00 X\./);
  expect(listTitles()).toBe('X B C D');
  await press(answer);
  expect(listTitles()).toBe(titles);
});

test('a showing that the first release added counts too', async () => {
  writeFile('calendar-events.a.json', JSON.stringify(stored['calendar-events']));
  await addOn({});
  await screen.findByText(/^You have already added 10:00 X\./);
  expect(listTitles()).toBe('');
});

test('of several accounts, the main calendar that is shown and synced is used and named', async () => {
  await addOn({
    calendars: [
      inventCalendar('Holidays', 'me@example.com', { isWritable: false }),
      inventCalendar('Hidden', 'old@example.com', { isMain: true, isVisible: false }),
      inventCalendar('Unsynced', 'work@example.com', { isMain: true, isSynced: false }),
      inventCalendar('Family', 'me@example.com'),
      inventCalendar('me@example.com', 'me@example.com', { isMain: true }),
    ],
  });
  await screen.findByText('Added to your calendar: me@example.com');
  expect(deviceCalendar.events[0].calendarId).toBe('me@example.com/me@example.com');
});

test('a lone calendar is used though it is not the main one and has no name', async () => {
  await addOn({ calendars: [inventCalendar(null, null)] });
  await screen.findByText('Added to your calendar.');
  expect(listTitles()).toBe('X B C D');
});

test('a phone with no writable calendar says so', async () => {
  await addOn({ calendars: [inventCalendar('Holidays', 'Cloud', { isWritable: false })] });
  expect(await screen.findByText(/no calendar that can be written to/)).toBeTruthy();
});

test('if the third of four events fails, none remains, and trying again gives no warning', async () => {
  await addOn({ refusedTitle: 'C' });
  await screen.findByText(/none were added/);
  expect(listTitles()).toBe('');
  deviceCalendar.refusedTitle = null;
  await press('Add to calendar');
  expect(listTitles()).toBe('X B C D');
});

test('events that could not be taken back are remembered, and only they', async () => {
  await addOn({ refusedTitle: 'C', canDelete: false });
  await screen.findByText(/could not be taken back/);
  deviceCalendar.refusedTitle = null;
  await press('Add to calendar');
  await press('Add only the rest');
  expect(listTitles()).toBe('X B C D');
});

test('a phone that cannot list its calendars says so, and opens its event form for each film', async () => {
  await addOn({ canList: false });
  await screen.findByText(/calendars could not be read/);
  await press('25:10 D');
  expect(deviceCalendar.forms).toMatchObject([
    { title: 'D', location: 'CGV Riverside', startDate: '2027-01-09T16:10:00.000Z', timeZone: 'Asia/Seoul' },
  ]);
  expect(screen.queryByText(/^Added/)).toBeNull();

  deviceCalendar.hasCalendarApp = false;
  await press('10:00 X');
  await screen.findByText('No calendar app could be opened.');
});
