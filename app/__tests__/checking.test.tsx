import { act, screen, userEvent } from '@testing-library/react-native';

import { getSavedPlanFile } from '@/storage/archiveFiles';
import { writeFile } from '@/storage/files/disk';

import stored from '../../src/storage/__tests__/version1/files.json';
import { findCard, openApp, openTab, press } from '../../testing/deviceApp';
import { showing } from '../../testing/timetables';

test('a plan saved by 1.0.1 is checked and replanned, each time onto the list, and stays as saved', async () => {
  const [X, Y] = stored['plan.p1'].data.showings;
  writeFile('plan.p1.a.json', JSON.stringify(stored['plan.p1']));
  openApp([X, showing('Z', '12:30-14:00')]);
  await screen.findByText('Add a cinema to start');
  await act(() => jest.advanceTimersByTimeAsync(60_000));
  await openTab('Archive');
  await userEvent.press(screen.getByText('10:00 – 14:00'));
  expect(screen.getByText(/Seats from before Sat 9 Jan 08:00$/)).toBeOnTheScreen();

  await press('Check now');
  await press('Replan around the other film');
  await userEvent.press(await findCard('12:30 Z'));
  await openTab('Archive');
  await press('Replan around the other film');
  expect(await screen.findByLabelText('Remove: 10:00 X')).toBeOnTheScreen();
  expect(getSavedPlanFile('p1').read().showings).toEqual([X, Y]);
});
