import { inventCinema, MORNING } from '../testing/timetables';
import { expect, test } from './moviegoer';

const BACKEND = '**/chains/**';

const listed = (page) => page.getByRole('dialog').getByRole('button', { name: /^(CGV|Lotte|Megabox)/ });
const goOffline = (page) => page.route(BACKEND, (route) => route.abort());

/** Gives CGV the branches Hill 100, Hill 101 and so on. */
async function inventBranches(page, count) {
  const cinemas = Array.from({ length: count }, (_, index) =>
    inventCinema('A', `${100 + index}`, `언덕 ${100 + index}`, `Hill ${100 + index}`),
  );
  const json = { status: 'ok', fetchedAt: new Date(MORNING).toISOString(), cinemas };
  await page.route('**/chains/A/cinemas', (route) => route.fulfill({ json }));
}

test('offline with no cached list, search says so, and Retry works once back online', async ({
  app,
  page,
}) => {
  await goOffline(page);
  await app.open();
  await app.button('Search cinemas').click();
  await expect(page.getByText('The cinema list could not be loaded')).toBeVisible();
  await page.unroute(BACKEND);
  await app.button('Retry').click();
  await expect(listed(page)).toHaveCount(3);
  await expect(app.button('Retry')).toBeHidden();
});

test('offline with a cached list, search still works', async ({ app, page }) => {
  await app.open();
  await app.button('Search cinemas').click();
  await expect(listed(page)).toHaveCount(3);
  await goOffline(page);
  await page.reload();
  await page.getByRole('textbox').fill('old');
  await expect(listed(page)).toHaveText([/Old Town/]);
  await expect(app.button('Retry')).toBeHidden();
  await app.button('Lotte Cinema Old Town').click();
  await expect(page.getByRole('heading', { name: 'Old Town' })).toBeVisible();
});

test('a chain that refuses is named, and the others are listed', async ({ app, page }) => {
  const json = { status: 'failed', fetchedAt: new Date(MORNING).toISOString(), cinemas: [] };
  await page.route('**/chains/B/cinemas', (route) => route.fulfill({ status: 502, json }));
  await app.open();
  await app.button('Search cinemas').click();
  await expect(page.getByText('Missing from the list: Lotte Cinema.')).toBeVisible();
  await expect(app.button('CGV Riverside')).toBeVisible();
  await expect(app.button('Megabox Harbour')).toBeVisible();
});

test('the 21st favourite is refused, and the first 20 stay', async ({ app, page }) => {
  const star = (branch) => page.getByRole('checkbox', { name: `${branch} in my cinemas` });
  const twenty = Array.from({ length: 20 }, (_, index) => `Hill ${100 + index}`);
  await inventBranches(page, 21);
  await app.open();
  await app.button('Search cinemas').click();
  for (const branch of twenty) {
    await star(branch).check();
    await star(branch).evaluate((element) => element.scrollIntoView());
  }
  await star('Hill 120').click();
  await expect(page.getByText('My cinemas holds 20. Remove one first.')).toBeVisible();
  await expect(star('Hill 120')).not.toBeChecked();
  await app.button('Close').click();
  await page.reload();
  await expect(page.getByRole('radiogroup', { name: 'My cinemas' }).getByRole('radio')).toContainText(twenty);
});

test('typing far down a long list shows the matches from their top', async ({ app, page }) => {
  await inventBranches(page, 200);
  await app.open();
  await app.button('Search cinemas').click();
  await app.button('CGV Hill 100').hover();
  await page.mouse.wheel(0, 5000);
  await expect(app.button('CGV Hill 205')).toBeInViewport();
  await expect(app.button('CGV Hill 100')).not.toBeInViewport();

  // All 200 still match, so the list does not reach its top just by shrinking.
  await page.getByRole('textbox').fill('hill');
  await expect(app.button('CGV Hill 100')).toBeInViewport();
});
