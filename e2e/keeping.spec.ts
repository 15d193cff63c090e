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
  await visit(app.button(/→ Z$/));
  await expect(page.getByText(/^Saved at Sat 9 Jan 08:0/)).toBeVisible();
});
