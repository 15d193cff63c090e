import { inventCinema } from '../testing/timetables';
import { expect, test } from './moviegoer';

test('a custom range keeps its start while the end passes earlier hours', async ({ app, page }) => {
  await app.open();
  await app.radio('Custom').click();
  await page.getByLabel('Earliest start: hour').selectOption('14');
  for (const hour of ['10', '13', '22']) await page.getByLabel('Latest start: hour').selectOption(hour);
  await expect(page.getByText('14:00 – 22:59')).toBeVisible();
});

test('a long cinema name leaves Home compact at 320 pt', async ({ app, page }) => {
  const cinema = inventCinema('C', '7', '남한강나루아울렛', 'Namhangang Riverside Outlet Square1');
  await page.route('**/chains/C/cinemas', (route) =>
    route.fulfill({ json: { status: 'ok', fetchedAt: cinema.cachedAt, cinemas: [cinema] } }),
  );
  await page.setViewportSize({ width: 320, height: 568 });
  await app.open();
  await app.button('Search cinemas').click();
  await page.getByRole('checkbox', { name: cinema.nameEn }).click();
  await app.button('Close').click();

  const title = await page.getByRole('heading', { name: cinema.nameEn }).boundingBox();
  expect(title.height).toBeLessThanOrEqual(48);
  await expect(app.radio(`Megabox ${cinema.nameEn}`)).toBeInViewport({ ratio: 1 });
});

test('a stepper’s value lies above its pill', async ({ app, page }) => {
  await app.open();
  const isOnTop = await page.getByText('10 min', { exact: true }).evaluate((text) => {
    const { x, y, width, height } = text.getBoundingClientRect();
    return document.elementFromPoint(x + width / 2, y + height / 2) === text;
  });
  expect(isOnTop).toBe(true);
});
