import { existsSync } from 'node:fs';

import { RECORDINGS, replayRecording } from '../server/testing/replayRecording';
import { DATE, OLD_TOWN, showing } from '../testing/timetables';
import { createMoviegoer, expect, test } from './moviegoer';

const PAIR = [showing('X', '10:00-12:00'), showing('Y', '12:20-14:00')];
const RECORDED = '../shared/chains';

test.describe('in Los Angeles', () => {
  test.use({ timezoneId: 'America/Los_Angeles' });

  test('dates and times are Seoul’s', async ({ app, page }) => {
    await app.open(PAIR);
    await expect(app.radio('Saturday 9 January · Today')).toBeChecked();
    await app.plan();
    await expect(app.card('')).toContainText('10:00 – 14:00');
    await expect(page.getByText(/fetched\s08:00/)).toBeVisible();
  });
});

test('results stay past midnight until their showings start', async ({ app }) => {
  await app.open(
    [showing('X', '24:20-25:50'), showing('Y', '26:00-27:30')],
    Date.parse(`${DATE}T23:50+09:00`),
  );
  await app.plan();
  await expect(app.card('24:20 X')).toBeVisible();
  const page = app.card('').page();
  await page.clock.fastForward('20:00');
  await expect(app.card('24:20 X')).toBeVisible();
  await page.clock.fastForward('15:00');
  await app.button('Plan today').click();
  await expect(page.getByText('CGV has not published showtimes')).toBeVisible();
});

test('a restart offline shows the stale snapshot and keeps a break of 0', async ({ app, page }) => {
  await app.open([...PAIR, showing('Z', '12:00-14:00')]);
  await app.plan();
  await app.button('Shorter break').click();
  await app.button('Shorter break').click();
  await expect(app.card('12:00 Z')).toBeVisible();
  await page.clock.fastForward('30:00');
  await page.route('**/chains/**', (route) => route.abort());
  await page.reload();
  await expect(page.getByText('CGV showtimes could not be loaded')).toBeVisible();
  await expect(page.getByText('Stale: fetched 08:00')).toBeVisible();
  await app.card('12:00 Z').click();
  await expect(page.getByTestId('plan-detail')).toContainText('Stale: fetched 08:00');
});

test('a slow reply for an earlier cinema is never shown', async ({ app, page }) => {
  const atB = { cinemaId: OLD_TOWN.id };
  await app.open([...PAIR, showing('P', '10:00-12:00', atB), showing('Q', '13:00-15:00', atB)]);
  let release;
  const held = new Promise((resolve) => (release = resolve));
  app.chains.before = async (chain) => chain === 'A' && held;
  await app.plan();
  await app.button('Back').click();
  await app.plan('Lotte Cinema Old Town');
  await expect(app.card('Q')).toBeVisible();
  const late = page.waitForEvent('requestfinished');
  release();
  await late;
  await app.button('Longer break').click();
  await expect(app.card('')).toHaveText([/13:00–15:00Q/]);
});

test('an empty result offers a change that gives plans', async ({ app, page }) => {
  await app.open([showing('X', '10:00-12:00'), showing('Y', '12:05-14:00')]);
  await app.plan();
  await expect(page.getByTestId('fix')).toHaveText(['Use a 5 min break']);
  await page.getByTestId('fix').click();
  await expect(app.card('')).toHaveCount(1);
});

test('of 500 plans only those in view are rendered, also under another screen', async ({ app, page }) => {
  await app.open(
    Array.from({ length: 48 }, (_, film) =>
      showing(`F${film}`, `${10 + (film % 12)}:00-${11 + (film % 12)}:30`),
    ),
  );
  await app.plan();
  await expect(page.getByText('The best 500 plans.')).toBeVisible();
  await app.button('Longer break').click();
  await app.mark('Must see', 'F0');
  await app.card('').first().click();
  await app.button('Save to archive').click();
  await expect(page.getByText('Saved to the archive.')).toBeVisible();
  expect(await page.getByTestId('plan-card').count()).toBeLessThan(12);
});

for (const recording of RECORDINGS.filter(({ isWholeDay }) => isWholeDay)) {
  test(`the recorded day ${recording.showings.file} gives plans`, async ({ page }) => {
    test.skip(!existsSync(RECORDED), 'The recordings are kept outside the project.');
    const replay = await replayRecording(RECORDED, recording, 'dist/web');
    const app = createMoviegoer(page);
    await page.clock.install({ time: replay.now() });
    await page.goto(replay.url);
    await app.button('Search cinemas').click();
    await page.getByRole('textbox').fill(replay.cinema.name);
    await page
      .getByRole('button', { name: replay.cinema.nameEn ?? replay.cinema.name })
      .first()
      .click();
    await app.button('Plan').click();
    await expect(app.card('').first()).toBeVisible();
    await page.close();
    await replay.close();
  });
}
