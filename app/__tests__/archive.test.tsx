import { screen } from '@testing-library/react-native';

import { getSavedPlanFile } from '@/storage/archiveFiles';

import { openApp, openTab, press } from '../../testing/deviceApp';
import { DATE, inventPlan, showing } from '../../testing/timetables';

function savePlan(start, date = DATE) {
  const plan = inventPlan(showing('X', `${start}-15:00`, { date }), showing('Y', '15:20-17:00', { date }));
  const id = start.replace(':', '');
  getSavedPlanFile(id).save({ ...plan, id, date, savedAt: new Date().toISOString() });
}

test('only a plan whose date has passed is greyed', async () => {
  savePlan('10:00', '2027-01-08');
  savePlan('11:00');
  openApp();
  await screen.findByText('Starting between');
  await openTab('Archive');
  expect((await screen.findByText('10:00 – 17:00')).props.className).toContain('text-secondary');
  expect(screen.getByText('11:00 – 17:00').props.className).toContain('text-accent');
});

test('Compare takes three plans at most', async () => {
  const starts = ['10:00', '11:00', '12:00', '13:00'];
  for (const start of starts) savePlan(start);
  openApp();
  await screen.findByText('Starting between');
  await openTab('Archive');
  for (const start of starts) await press(new RegExp(start), 'checkbox');
  await press('Compare 3 plans');
  expect(await screen.findAllByTestId('compare-column')).toHaveLength(3);
});
