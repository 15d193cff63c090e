import { readFileSync } from 'node:fs';

import AxeBuilder from '@axe-core/playwright';

import { showing } from '../testing/timetables';
import { expect, test } from './moviegoer';

const ODD_TITLE = '밤, 배; <b>둘</b>\n🎬';
const DAY = [
  showing('X', '22:00-24:00'),
  showing('Y', '25:10-27:00', { filmTitle: ODD_TITLE }),
  showing('Z', '25:30-27:00', { format: 'IMAX', seatsLeft: 0, soldOut: true }),
];

async function download(page, button) {
  const [file] = await Promise.all([page.waitForEvent('download'), button.click()]);
  return file.path();
}

test('an odd title stays text on screen, in copied text and in the calendar file', async ({ app, page }) => {
  await app.open(DAY);
  await app.plan();
  await app.card('밤').click();
  await expect(page.getByTestId('plan-detail')).toContainText(ODD_TITLE);
  await app.button('Copy text').click();
  await expect
    .poll(() => page.evaluate(() => navigator.clipboard.readText()))
    .toContain('\n25:10–27:00 밤, 배; <b>둘</b> 🎬 (2D)');
  const calendar = readFileSync(await download(page, app.button('Add to calendar')), 'utf8');
  expect(calendar).toContain('SUMMARY:밤\\, 배\\; <b>둘</b>\\n🎬\r\n');
  expect(calendar).toContain('DTSTART:20270109T161000Z');
  await app.button('Add to calendar').click();
  await expect(app.button('Add again')).toBeVisible();
});

test('a calendar file is named after its cinema and business date', async ({ app, page }) => {
  await app.open([showing('X', '24:10-25:00'), DAY[2]]);
  await app.plan();
  await app.card('Z').click();
  const [file] = await Promise.all([page.waitForEvent('download'), app.button('Add to calendar').click()]);
  expect(file.suggestedFilename()).toBe('films-2027-01-09-CGV-Riverside.ics');
});

test('copying works without the Clipboard API, and fails aloud when the browser refuses', async ({
  app,
  page,
}) => {
  await app.open(DAY);
  await app.plan();
  await app.card('Z').click();
  const clipboard = await page.evaluateHandle(() => navigator.clipboard);
  await page.evaluate(() => delete Navigator.prototype.clipboard);
  await app.button('Copy text').click();
  await expect(page.getByText('Copied.', { exact: true })).toBeVisible();
  expect(await clipboard.evaluate((board) => board.readText())).toContain('\n25:30–27:00 Z (IMAX)');

  await page.evaluate(() => void (document.execCommand = () => false));
  await app.button('Copy text').click();
  await expect(page.getByText('The text could not be copied.')).toBeVisible();
});

test('on a phone’s side the archive and Compare have room, and a short film is named whole', async ({
  app,
  page,
}) => {
  await app.open([showing('A short film with a long, long title', '24:30-24:53'), DAY[1], DAY[2]]);
  await app.plan();
  await app.button('Save to archive').first().click();
  await app.button('Save to archive').click();
  await app.tab('Archive').click();
  await page.setViewportSize({ width: 844, height: 390 });
  for (const index of [0, 1]) await page.getByRole('checkbox').nth(index).click();
  for (const index of [0, 1])
    await expect(page.getByTestId('archive-row').nth(index)).toBeInViewport({ ratio: 0.8 });

  await app.button('Compare 2 plans').click();
  const labels = page.getByTestId('compare-label');
  await expect(labels.first()).toBeInViewport({ ratio: 1 });
  await expect(async () => {
    const [short, next] = [await labels.nth(0).boundingBox(), await labels.nth(1).boundingBox()];
    expect(short.y + short.height).toBeLessThan(next.y);
  }).toPass({ timeout: 5000 });
});

test('a short drag on an archive row, even as the first gesture, neither deletes nor opens its plan', async ({
  app,
  page,
}) => {
  await app.open(DAY);
  await app.plan();
  await app.button('Save to archive').first().click();
  await app.tab('Archive').click();
  await page.reload();
  const row = page.getByTestId('archive-row');
  await row.hover({ position: { x: 300, y: 30 } });
  const { x, y } = await row.boundingBox();
  await page.mouse.down();
  await page.mouse.move(x + 240, y + 30, { steps: 8 });
  await page.mouse.up();
  await page.getByRole('checkbox').click();
  await expect(page).toHaveURL(/archive$/);
});

test.describe('in Korean', () => {
  test.use({ locale: 'ko-KR', deviceScaleFactor: 2.625 });

  test('the image of a six-film plan is 1080 pixels wide', async ({ app, page }, testInfo) => {
    const titles = [
      '새벽 첫차를 기다리는 사람들의 아주 긴 이야기: 감독판',
      ODD_TITLE,
      '소금과 눈',
      '종이 호랑이',
      '궤도',
      '두 번째 여름',
    ];
    await app.open(titles.map((title, index) => showing(title, `${10 + 2 * index}:00-${11 + 2 * index}:45`)));
    await app.button('극장 검색').click();
    await app.button('CGV 강변나루').click();
    await app.button(/^상세 설정/).click();
    await app.button('편수 늘리기').click();
    await app.button('편수 늘리기').click();
    await app.button('닫기').click();
    await app.button('일정 짜기').click();
    await app.button(/까지 6편/).click();
    const [file] = await Promise.all([page.waitForEvent('download'), app.button('이미지 공유').click()]);
    await file.saveAs(testInfo.outputPath('plan.png'));
    expect(readFileSync(testInfo.outputPath('plan.png')).readUInt32BE(16)).toBe(1080);
  });
});

test('unfolding and folding keep the chosen plan, with no request', async ({ app, page }) => {
  await app.open(DAY);
  await app.plan();
  await app.card('Z').click();
  const requests = [];
  page.on('request', (request) => request.url().includes('/chains/') && requests.push(request.url()));
  await page.setViewportSize({ width: 720, height: 840 });
  await expect(app.card('')).toHaveCount(2);
  await expect(page.getByTestId('plan-detail')).toHaveText([/25:30/]);
  await page.setViewportSize({ width: 390, height: 844 });
  await expect(app.card('')).toHaveCount(0);
  await expect(page.getByTestId('plan-detail')).toHaveText([/25:30/]);
  expect(requests).toEqual([]);
});

test('every screen works after Clear cache, and axe finds nothing serious', async ({ app, page }) => {
  test.slow();
  async function visit(control) {
    await control.click();
    await page.mouse.move(0, 0);
    await page.waitForTimeout(300);
    const { violations } = await new AxeBuilder({ page }).analyze();
    const serious = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
    expect
      .soft(serious.map(({ id, nodes }) => `${id}: ${nodes[0].html} ${nodes[0].failureSummary}`))
      .toEqual([]);
  }
  await app.open(DAY);
  await visit(app.button('Search cinemas'));
  await visit(app.button('CGV Riverside'));
  await visit(app.button(/^Details/));
  await app.button('Close').click();
  await visit(app.button('Plan'));
  await visit(app.button('Films'));
  await app.button('Close').click();
  await app.button('Save to archive').first().click();
  await visit(app.card('Z'));
  await app.button('Save to archive').click();
  await visit(app.tab('Settings'));
  await app.button('Clear cache').click();
  await page.route('**/chains/**', (route) => route.abort());
  await visit(app.tab('Archive'));
  await page.getByRole('checkbox').nth(0).click();
  await page.getByRole('checkbox').nth(1).click();
  await visit(app.button('Compare 2 plans'));
  await expect(page.getByTestId('compare-column')).toHaveCount(2);
  await expect(page.getByTestId('compare-column').filter({ hasText: 'Sold out' })).toContainText('ZIMAX');
  await app.button('Back').click();
  await visit(app.button(/25:30 Z/));
  await expect(page.getByText(/Saved at Sat 9 Jan 08:0/)).toBeVisible();
});
