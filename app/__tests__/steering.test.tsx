import { screen } from '@testing-library/react-native';

import { filmMarksFile, filmVersionsFile } from '@/storage/tuningFiles';

import { findCard, openApp, plan, press } from '../../testing/deviceApp';
import { chooseVersion, mark } from '../../testing/plannerStore';
import { showing } from '../../testing/timetables';

const DAY = [
  showing('X', '10:00-12:00'),
  showing('Y', '11:00-13:00'),
  showing('Y', '12:20-14:20', { seatsLeft: 1 }),
  showing('Y', '15:00-17:00', { format: 'IMAX', specialHall: true }),
  showing('Y', '18:00-20:00'),
  showing('Y', '23:00-25:00'),
];

async function openResults(showings = DAY) {
  const backend = openApp(showings);
  await plan();
  await screen.findByText(/fetched/);
  return backend;
}

test('each control of Details changes the number of plans that it shows', async () => {
  await openResults();
  await press('Details');
  await screen.findByText('4 plans');
  for (const [name, role, count] of [
    ['24:00', 'radio', '3 plans'],
    ['Dinner', 'switch', '2 plans'],
    ['Less time to eat', 'button', '3 plans'],
    ['More seats', 'button', '2 plans'],
    ['Skip special halls', 'switch', '1 plan'],
  ]) {
    await press(name, role);
    expect(screen.getByText(count)).toBeOnTheScreen();
  }
});

test('the offer becomes a chip, and the chip lifts the rule', async () => {
  await openResults([DAY[0], DAY[2], showing('Z', '23:00-25:00')]);
  await press('Finish by 24:00');
  await screen.findByText('1 plan.');
  await press('Remove: By 24:00');
  expect(await screen.findByText('3 plans.')).toBeOnTheScreen();
});

test('an unfolded film offers its versions and showings, and says which give no plan', async () => {
  await openResults();
  await press('Films');
  await press(/5 showings/);
  expect(screen.getByRole('checkbox', { name: /Gives no plan/ })).toHaveTextContent(/^11:00/);
  await press('2D', 'checkbox');
  await screen.findByText('Apply · 3 plans');
  await press(/^Pin 18:00 Y/, 'checkbox');
  await screen.findByText('Apply · 1 plan');
  await press('Clear all');
  expect(screen.getByText('Apply · 4 plans')).toBeOnTheScreen();
});

test('a card shows and says its meal and its pin', async () => {
  await openResults();
  await press('Details');
  await press('Lunch', 'switch');
  await press('Films of the day');
  await press(/5 showings/);
  await press(/^Pin 15:00 Y/, 'checkbox');
  await press(/^Apply/);
  expect(await findCard('Lunch 3 h; 15:00 Y, Pinned')).toHaveTextContent(/Lunch 3 h.*Y Pinned/);
});

test('a withdrawn pin is reported', async () => {
  const backend = await openResults();
  await press('Films');
  await press(/5 showings/);
  await press(/^Pin 23:00 Y/, 'checkbox');
  await press(/^Apply/);
  backend.showings = DAY.slice(0, -1);
  await press('Refresh');
  expect(await screen.findByText(/no longer pinned: 23:00 Y/)).toBeOnTheScreen();
});

test('old marks are folded away, but for a must-see, and a version that does not play is named', async () => {
  filmMarksFile.save([...mark('exclude', 'Seen'), ...mark('must', 'Wanted')]);
  filmVersionsFile.save(chooseVersion('Y', '4DX'));
  await openResults();
  await press('Films 1');
  await screen.findByText('Wanted');
  expect(screen.getByText('No chosen version plays here on this day.')).toBeOnTheScreen();
  expect(screen.getByText('No effect until two of them are showing')).toBeOnTheScreen();
  expect(screen.queryByText('Seen')).toBeNull();
  await press('1 film that is not in this list');
  expect(await screen.findByText('Seen')).toBeOnTheScreen();
});

test('Films shows that the day is loading, then that it failed, and calls no film absent', async () => {
  filmMarksFile.save(mark('must', 'X'));
  const backend = openApp(DAY);
  let fail;
  backend.before = async (url) =>
    url.includes('showings') && new Promise((_resolve, reject) => (fail = reject));
  await plan();
  await press('Films 1');
  await screen.findByText('Films of the day');
  expect(screen.getByText('Loading CGV showtimes…')).toBeOnTheScreen();
  fail(new Error('offline'));
  await screen.findByText(/CGV showtimes could not be loaded/);
  expect(screen.queryByText(/not showing|No films/)).toBeNull();
});
