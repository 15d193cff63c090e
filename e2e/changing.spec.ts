import { showing } from '../testing/timetables';
import { expect, test } from './moviegoer';

const [X, Y, Z] = [showing('X', '09:00-11:00'), showing('Y', '11:20-13:00'), showing('Z', '14:00-16:00')];

// Twenty plans of four films, which differ in the last.
const DAY = [
  X,
  Y,
  Z,
  ...Array.from({ length: 20 }, (_, film) => showing(`F${film}`, `17:${10 + film}-19:00`)),
];

test('a film is replaced by keyboard, and the list behind keeps its place', async ({ app, page }) => {
  await app.open(DAY);
  await app.plan();
  await app.card('X.*Y.*Z.*F0,').hover();
  await page.mouse.wheel(0, 1200);
  const card = app.card('X.*Y.*Z.*F5,');
  await card.click();
  await app.button(/^17:15.*F5/).press('Enter');
  await app.button(/^17:10–19:00 F0/).press('Enter');
  await expect(app.button(/^17:10.*F0/)).toBeFocused();
  await page.goBack();
  await expect(card).toBeInViewport();
});

test('reloading on a film’s sheet comes back to the results', async ({ app, page }) => {
  await app.open(DAY);
  await app.plan();
  await app.card('X.*Y.*Z.*F0,').click();
  await app.button(/^17:10.*F0/).click();
  await expect(page).toHaveURL(/change/);
  await page.reload();
  await expect(app.card('X.*Y.*Z.*F0,')).toBeVisible();
});

test('the pane shows another plan from its top', async ({ app, page }) => {
  await page.setViewportSize({ width: 841, height: 673 });
  await app.open(DAY);
  await app.plan();
  const pane = page.getByTestId('plan-detail');
  await pane.getByText('Open the CGV site').scrollIntoViewIfNeeded();
  await expect(pane).not.toHaveJSProperty('scrollTop', 0);
  await app.card('X.*Y.*Z.*F1,').click();
  await expect(pane).toHaveJSProperty('scrollTop', 0);
});

test('a saved plan sells out, is checked and is planned anew around the rest', async ({ app, page }) => {
  const [later, other] = [showing('Y', '16:30-18:10'), showing('W', '11:30-13:30')];
  await app.open([X, Y, Z, later, other]);
  await app.plan();
  await app.card('11:20 Y.*14:00 Z').click();
  await page.getByTestId('plan-detail').getByLabel('Save to archive').click();

  app.chains.showings = [X, { ...Y, seatsLeft: 0, soldOut: true }, Z, later, other];
  await app.tab('Archive').click();
  await page.getByTestId('archive-row').click();
  await app.button('Check now').click();
  await expect(page.getByTestId('plan-detail').last().getByTestId('schedule-stop')).toHaveText([
    /Unchanged/,
    /Sold out now/,
    /Unchanged/,
  ]);
  await app.button('Back').click();
  await page.getByTestId('archive-row').getByText('1 showing has changed').click();

  await app.button('Replan around the other 2').click();
  await expect(app.button(/^Remove:/)).toHaveText([/09:00 X/, /14:00 Z/]);
  await expect(app.card('09:00 X.*11:30 W.*14:00 Z.*16:30 Y')).toBeVisible();
  await app.button('Undo').click();
  await expect(app.button(/^Remove:/)).toHaveCount(0);
  await page.goBack();
  await expect(app.button('Check now')).toBeVisible();
});
