import { showing } from '../testing/timetables';
import { expect, test } from './moviegoer';

// One opening film, and twenty that can only follow it: each plan waits five minutes more than the last.
const DAY = [
  showing('X', '10:00-12:00'),
  ...Array.from({ length: 20 }, (_, film) =>
    showing(`F${film}`, `${13 + Math.floor(film / 12)}:${String((film % 12) * 5).padStart(2, '0')}-18:00`),
  ),
];

test('Space and Enter press controls', async ({ app }) => {
  await app.open(DAY);
  await app.choose('CGV Riverside');
  await app.button('Plan').press('Enter');
  await app.radio('2').press('Space');
  await expect(app.radio('2')).toBeChecked();
  await app.card('F0').press('Enter');
  await expect(app.button('Copy text')).toBeVisible();
});

test('Tab visits every plan in order, down the list and back up', async ({ app, page }) => {
  await app.open(DAY);
  await app.plan();
  await app.card('F0,').focus();
  const down = Array.from({ length: 19 }, (_, index) => ['Tab', index + 1]);
  const up = Array.from({ length: 19 }, (_, index) => ['Shift+Tab', 18 - index]);
  for (const [key, film] of [...down, ...up]) {
    await page.keyboard.press(key);
    await expect(app.card(`F${film},`)).toBeAttached();
    await page.keyboard.press(key);
    await expect(app.card(`F${film},`)).toBeFocused();
  }
});

test('a sheet takes the focus, keeps it from the tabs, and gives it back on Escape', async ({
  app,
  page,
}) => {
  await app.open();
  await app.button('Search cinemas').press('Enter');
  await expect(page.getByRole('textbox')).toBeFocused();
  await page.keyboard.press('Shift+Tab');
  await expect(app.button('Close')).toBeFocused();
  await page.keyboard.press('Shift+Tab');
  await expect(page.locator('[role=tab]:focus')).toHaveCount(0);
  await page.getByRole('textbox').press('Escape');
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(app.button('Search cinemas')).toBeFocused();
});

test('a sheet shades the screen beside it', async ({ app, page }) => {
  await page.setViewportSize({ width: 1180, height: 820 });
  await app.open();
  await app.button('Search cinemas').click();
  await expect(page.getByRole('dialog').locator('../..')).toHaveCSS(
    'background-color',
    /^rgba\(0, 0, 0, 0\.25/,
  );
});

test('the browser’s Back and Forward retrace every step', async ({ app, page }) => {
  await app.open(DAY);
  await app.plan();
  await app.card('F0').click();
  await app.tab('Archive').click();
  await app.tab('Settings').click();
  for (const landmark of [
    page.getByText('Save plans from results.'),
    app.button('Copy text'),
    app.card('F0'),
    app.button('Plan'),
  ]) {
    await page.goBack();
    await expect(landmark).toBeVisible();
  }
  await page.goForward();
  await expect(app.card('F0')).toBeVisible();
});

test('the browser’s Back closes a sheet, and returns to the tab that was left', async ({ app, page }) => {
  await app.open(DAY);
  await app.plan();
  await app.tab('Archive').click();
  await app.tab('Plan').click();
  await app.button('Films').click();
  await page.goBack();
  await expect(app.card('F0')).toBeVisible();
  await page.goBack();
  await expect(page.getByText('Save plans from results.')).toBeVisible();
  await page.goBack();
  await expect(app.card('F0')).toBeVisible();
});

test('a tab keeps its screen out of sight, and a tap on the open tab goes to its first', async ({
  app,
  page,
}) => {
  await app.open(DAY);
  await app.plan();
  await app.card('F0').click();
  await app.tab('Archive').click();
  await expect(page.getByRole('tab', { selected: true })).toHaveText(/Archive/);
  await expect(page.getByText('Copy text')).toBeHidden();
  await app.tab('Plan').click();
  await expect(app.button('Copy text')).toBeVisible();
  await app.tab('Plan').press('Enter');
  await expect(app.button('Plan')).toBeVisible();
  await expect(page).toHaveURL(/\d\/$/);
});

test('the browser’s Forward opens Results anew, and asks for a day that failed', async ({ app, page }) => {
  await app.open(DAY);
  await page.route('**/showings?*', (route) => route.abort(), { times: 1 });
  await app.plan();
  await expect(app.button('Retry')).toBeVisible();
  await page.goBack();
  await expect(app.button('Plan')).toBeVisible();
  await page.goForward();
  await expect(app.card('F0')).toBeVisible();
});

test('reloading on the films sheet comes back to the results', async ({ app, page }) => {
  await app.open(DAY);
  await app.plan();
  await app.button('Films').click();
  await expect(page).toHaveURL(/films$/);
  await page.reload();
  await expect(app.card('F0')).toBeVisible();
});

test('on a phone that lies on its side, the bars leave a screen two thirds of the height', async ({
  app,
  page,
}) => {
  await page.setViewportSize({ width: 844, height: 390 });
  await app.open();
  const content = await app.button('Add a cinema to start').locator('../..').boundingBox();
  const ad = await page.getByText('Ad', { exact: true }).locator('..').boundingBox();
  expect(ad.y - content.y).toBeGreaterThanOrEqual(260);
});
