import { showing } from '../testing/timetables';
import { expect, test } from './moviegoer';

const DAY = ['X', 'Y', 'Z'].flatMap((film) =>
  ['10:00-12:00', '12:20-14:00', '15:00-17:00'].map((times) => showing(film, times)),
);
const CINEMAS = ['CGV Riverside', 'Lotte Cinema Old Town', 'Megabox Harbour'];

/** Each gives one tap of a double tap, stamped as such, so that a test can wait between the two. */
const POINTERS = {
  async mouse(page, { x, y }, clickCount) {
    await page.mouse.move(x, y);
    await page.mouse.down({ clickCount });
    await page.mouse.up({ clickCount });
  },
  async finger(page, { x, y }, count) {
    await page.evaluate(
      (value) => {
        const stamp = (event) => Object.defineProperty(event, 'timeStamp', { value });
        addEventListener('click', stamp, { capture: true, once: true });
      },
      1e9 + count * 150,
    );
    await page.touchscreen.tap(x, y);
  },
};

test.use({ hasTouch: true });

for (const [pointer, tap] of Object.entries(POINTERS)) {
  async function doubleTap(control, broughtUp) {
    await control.click({ trial: true });
    const { x, y, width, height } = await control.boundingBox();
    const spot = { x: x + width / 2, y: y + height / 2 };
    await tap(control.page(), spot, 1);
    await broughtUp.waitFor();
    await tap(control.page(), spot, 2);
  }

  test(`a ${pointer}’s double tap on Plan opens only the results`, async ({ app, page }) => {
    await app.open(DAY);
    await app.choose('CGV Riverside');
    await doubleTap(app.button('Plan'), page.getByTestId('plan-card').nth(2));
    await app.button('Back').click();
    await expect(page).toHaveURL(/\/$/);
  });

  test(`a ${pointer}’s double tap on Remove takes one cinema, and Undo brings it back`, async ({
    app,
    page,
  }) => {
    await app.open();
    await app.button('Search cinemas').click();
    for (const name of CINEMAS) await page.getByRole('checkbox', { name }).click();
    await app.button('Close').click();
    await app.tab('Settings').click();
    await doubleTap(app.button('Remove CGV Riverside'), app.button('Undo'));
    await app.button('Undo').click();
    await expect(app.button(/^Remove/)).toHaveCount(3);
    await expect(app.button(/^Remove/).first()).toHaveAccessibleName('Remove CGV Riverside');
    await expect(app.button('Undo')).toBeHidden({ timeout: 2000 });
  });

  test(`a stepper takes both taps of a ${pointer}`, async ({ app, page }) => {
    await app.open();
    await doubleTap(app.button('Longer break'), page.getByText('15 min'));
    await expect(page.getByText('20 min')).toBeVisible();
  });
}

test('taking a star away in search offers Undo', async ({ app, page }) => {
  await app.open();
  await app.button('Search cinemas').click();
  const star = page.getByRole('checkbox', { name: CINEMAS[0] });
  await star.check();
  await star.uncheck();
  await app.button('Undo').click();
  await expect(star).toBeChecked();
});
