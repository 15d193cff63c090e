import { OLD_TOWN, showing } from '../testing/timetables';
import { expect, test } from './moviegoer';

const X = showing('X', '10:00-12:00');
const PAIR = [X, showing('Y', '12:20-14:00', { format: 'IMAX' })];
const TWO_STARTS = [...PAIR, showing('Y', '12:05-13:45')];

test('acceptance 1: empty home', async ({ app }) => {
  await app.open();
  await expect(app.button('Add a cinema to start')).toBeVisible();
  await expect(app.button('Plan')).toBeDisabled();
});

test('acceptance 2: favourites', async ({ app, page }) => {
  await app.open();
  await app.button('Add a cinema to start').click();
  await page.getByRole('checkbox', { name: 'Riverside' }).click();
  await page.getByRole('checkbox', { name: 'Old Town' }).click();
  await app.button('Close').click();
  await expect(app.radio('CGV Riverside')).toBeChecked();
  await app.radio('Lotte Cinema Old Town').click();
  await page.reload();
  await expect(page.getByRole('heading', { name: 'Old Town' })).toBeVisible();
  await expect(app.radio('CGV Riverside')).not.toBeChecked();
});

test('acceptance 3: break rule', async ({ app }) => {
  await app.open(TWO_STARTS);
  await app.plan();
  await expect(app.card('12:20 Y')).toContainText('20 min waiting');
  await expect(app.card('12:05 Y')).toHaveCount(0);
});

test('acceptance 4: no refetch', async ({ app, page, context }) => {
  await app.open([...TWO_STARTS, showing('Z', '15:00-17:00')]);
  await app.plan();
  await expect(app.card('').first()).toContainText('3 films');
  const requests = [];
  page.on('request', (request) => requests.push(request.url()));
  await context.setOffline(true);
  await app.button(/^Sort/).click();
  await app.radio('Least waiting').click();
  await expect(app.card('').first()).toContainText('12:20 – 17:00');
  await expect(app.card('').nth(1)).toContainText('12:05 – 17:00');
  await app.button('Shorter break').click();
  await expect(page.getByText('5 plans.')).toBeVisible();
  await app.radio('2').click();
  await page.getByRole('switch', { name: 'Show all 2-film plans' }).click();
  await page.getByRole('switch', { name: 'Hide sold out' }).click();
  await app.mark('Must see', 'X');
  await expect(app.card('')).toHaveText([/^10:00 – 13:45/, /^10:00 – 14:00/, /^10:00 – 17:00/]);
  await expect(page.getByRole('alert')).toHaveCount(0);
  expect(requests).toEqual([]);
});

test('acceptance 5: count filter', async ({ app }) => {
  await app.open([...PAIR, showing('Z', '14:30-16:00')]);
  await app.plan();
  await expect(app.card('')).toHaveCount(3);
  await app.radio('3').click();
  await expect(app.card('')).toHaveText([/3 films/]);
});

test('acceptance 6: sold out', async ({ app, page }) => {
  await app.open([...PAIR, showing('Z', '12:30-14:00', { soldOut: true, seatsLeft: 0 })]);
  await app.plan();
  await expect(app.card('Z')).toContainText('Sold out');
  await page.getByRole('switch', { name: 'Hide sold out' }).click();
  await expect(app.card('Z')).toHaveCount(0);
  await page.getByRole('switch', { name: 'Hide sold out' }).click();
  await expect(app.card('Z')).toHaveCount(1);
});

test('acceptance 7: per-chain filter', async ({ app, page }) => {
  const atB = { cinemaId: OLD_TOWN.id };
  await app.open([
    ...PAIR,
    showing('Z', '12:30-14:00'),
    showing('X', '10:00-12:00', atB),
    showing('Z', '12:30-14:00', atB),
  ]);
  await app.plan();
  await app.mark('Exclude', 'Z');
  await app.button('Back').click();
  await app.plan('Lotte Cinema Old Town');
  await expect(app.card('Z')).toHaveCount(1);
  await app.button('Back').click();
  await page.reload();
  await app.plan();
  await expect(app.card('Y')).toHaveCount(1);
  await expect(app.card('Z')).toHaveCount(0);
});

test('acceptance 8: must films', async ({ app, page }) => {
  await app.open([...PAIR, showing('W', '10:05-12:05')]);
  await app.plan();
  await app.mark('Must see', 'X', 'W');
  await expect(page.getByText(/overlap and cannot all fit:\s+• X\s+• W/)).toBeVisible();
  await app.button('Unmark W').click();
  await expect(app.card('X')).toHaveCount(1);
});

test('acceptance 9: archive', async ({ app, page }) => {
  await app.open(PAIR);
  await app.plan();
  await app.button('Save to archive').click();
  await app.button('Refresh').click();
  await app.button('Saved in archive').click();
  await expect(page.getByText('Already saved.')).toBeVisible();
  await app.tab('Archive').click();
  const row = page.getByTestId('archive-row');
  await expect(row).toHaveCount(1);
  await row.hover({ position: { x: 330, y: 30 } });
  const { y } = await row.boundingBox();
  await page.mouse.down();
  await page.mouse.move(60, y + 30, { steps: 15 });
  await page.mouse.up();
  await expect(page.getByText('Save plans from results.')).toBeVisible();
  await app.button('Undo').click();
  await expect(row).toHaveCount(1);
});

test('acceptance 11: text copy', async ({ app, page }) => {
  await app.open(PAIR);
  await app.plan();
  await app.card('').click();
  await app.button('Copy text').click();
  await expect(page.getByText('Copied.')).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(
    'Saturday 9 January 2027 · CGV Riverside\n10:00–12:00 X (2D)\n12:20–14:00 Y (IMAX)',
  );
});

test('acceptance 12: source failure', async ({ app, page }) => {
  await app.open(PAIR);
  app.chains.before = () => Promise.reject(new Error('unreachable'));
  await app.plan();
  await expect(page.getByText('CGV is not giving out showtimes')).toBeVisible();
  app.chains.before = async () => {};
  await app.button('Retry').click();
  await expect(app.card('')).toHaveCount(1);
});
