import { showing } from '../testing/timetables';
import { expect, test } from './moviegoer';

test('the chosen language reaches every screen and survives a reload', async ({ app, page }) => {
  const heading = (name) => page.getByRole('heading', { name, exact: true });
  await app.open([showing('X', '10:00-12:00'), showing('Y', '12:20-14:00')]);
  await app.plan();
  await expect(page.getByText('1 plan.')).toBeVisible();
  await app.tab('Settings').click();
  await app.radio('한국어').click();
  await expect(heading('설정')).toBeVisible();
  await app.tab('일정').click();
  await expect(page.getByText('일정 1개.')).toBeVisible();
  await app.button('뒤로').click();
  await expect(heading('강변나루')).toBeVisible();
  await page.reload();
  await expect(app.button('일정 짜기')).toBeVisible();
  await expect(page.locator('html')).toHaveAttribute('lang', 'ko');
});

test('reordering and removing my cinemas shows on Home and survives a reload', async ({ app, page }) => {
  const chips = page.getByRole('radiogroup', { name: 'My cinemas' }).getByRole('radio');
  await app.open();
  await app.button('Search cinemas').click();
  for (const name of ['Riverside', 'Old Town', 'Harbour']) await page.getByRole('checkbox', { name }).check();
  await app.button('Close').click();
  await expect(chips).toHaveText([/Riverside/, /Old Town/, /Harbour/]);

  await app.tab('Settings').click();
  await app.button('Move Megabox Harbour up').click();
  await app.button('Move CGV Riverside down').click();
  await app.tab('Plan').click();
  await expect(chips).toHaveText([/Harbour/, /Riverside/, /Old Town/]);

  await app.tab('Settings').click();
  await app.button('Remove Lotte Cinema Old Town').click();
  await app.tab('Plan').click();
  await expect(chips).toHaveText([/Harbour/, /Riverside/]);
  await page.reload();
  await expect(chips).toHaveText([/Harbour/, /Riverside/]);
});

test('a custom time range keeps only the showings that start within it', async ({ app, page }) => {
  await app.open([
    showing('W', '10:00-12:00'),
    showing('X', '13:30-15:00'),
    showing('Y', '25:10-26:30'),
    showing('Z', '27:00-28:30'),
  ]);
  await app.plan();
  await expect(app.card('').first()).toContainText('10:00 – 28:30');
  await app.button('Back').click();
  await app.radio('Custom').click();
  await page.getByLabel('Earliest start: hour').selectOption('13');
  await page.getByLabel('Earliest start: minute').selectOption('30');
  await page.getByLabel('Latest start: hour').selectOption('25');
  await page.getByLabel('Latest start: minute').selectOption('10');
  await expect(page.getByText('13:30 – 25:10')).toBeVisible();
  await app.button('Plan').click();
  await expect(app.card('')).toHaveText([/13:30 – 26:30/]);
});
