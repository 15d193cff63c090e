import { existsSync, readFileSync } from 'node:fs';

import { toMinutes, toStamp } from '@cinema/showtimes';

import { DATE, RIVERSIDE, showing } from '../testing/timetables';
import { createMoviegoer, expect, test } from './moviegoer';

const REAL_DAYS = '../shared/days';
const [YONGSAN, WORLD_TOWER, COEX] = [
  'cgv-yongsan-2026-08-17',
  'lotte-worldtower-2023-07-01',
  'megabox-coex-2023-07-11',
];
const DAWN = Date.parse(`${DATE}T06:00+09:00`);

/** A real day, moved to the test cinema and date. */
function readRealDay(name) {
  return JSON.parse(readFileSync(`${REAL_DAYS}/${name}.json`, 'utf8')).map((real) => {
    const move = (stamp) => toStamp(DATE, toMinutes(real.date, stamp));
    return { ...real, cinemaId: RIVERSIDE.id, date: DATE, start: move(real.start), end: move(real.end) };
  });
}

const tap = (role, name) => (page) => page.getByRole(role, { name, exact: true }).click();

/** Scrolls down the films to one of its controls. */
const tapOnFilm = (title, role, name) => async (page) => {
  const rows = page.getByTestId('film-row');
  const row = rows.filter({ hasText: title });
  await page.getByRole('dialog', { name: 'Films of the day' }).hover();
  await expect(async () => {
    if ((await row.count()) === 0) await page.mouse.wheel(0, 300);
    await expect(row).toBeAttached({ timeout: 250 });
  }).toPass({ intervals: [0] });
  await row.getByRole(role, { name }).click();
};

const mustSee = (title) => tapOnFilm(title, 'radio', 'Must see');
const unfold = (title) => tapOnFilm(title, 'button', title);
const [FILMS, APPLY, ONLY] = [
  tap('button', /^Films/),
  tap('button', /^Apply/),
  tap('switch', 'Only my must-sees'),
];
const BY_MIDNIGHT = [tap('button', 'Finish by 24:00')];
const LONG_DAY = [
  tap('button', 'Details'),
  tap('switch', 'Lunch'),
  tap('switch', 'Dinner'),
  tap('radio', '23:00'),
];

for (const { wish, day, range = 'All day', taps, status, first = [] } of [
  ...[
    [YONGSAN, 26],
    [WORLD_TOWER, 44],
    [COEX, 87],
  ].map(([day, plans]) => ({
    wish: 'two films after work',
    day,
    range: 'Evening',
    taps: BY_MIDNIGHT,
    status: `${plans} plans.`,
  })),
  {
    wish: 'a plan around a ticket',
    day: WORLD_TOWER,
    taps: [FILMS, unfold('엘리멘탈'), tapOnFilm('엘리멘탈', 'checkbox', 'Pin 15:40'), APPLY],
    first: [/^15:40 – .*54 min waiting.*15:40–17:39.{0,12}엘리멘탈/],
  },
  {
    wish: 'a long day with meals',
    day: COEX,
    taps: [...LONG_DAY, tap('button', 'Close')],
    first: [/^08:05 – 18:15.*1 h 2 min waiting/, /–12:59[^–]*Lunch/],
  },
  {
    wish: 'three films, one in IMAX',
    day: YONGSAN,
    taps: [
      ...LONG_DAY,
      FILMS,
      ONLY,
      mustSee('오디세이'),
      unfold('오디세이'),
      tapOnFilm('오디세이', 'checkbox', /^IMAX$/),
      mustSee('오케이 마담2'),
      mustSee('코난'),
      APPLY,
    ],
    status: '198 plans. The first holds 3 of your 3 must-sees.',
    first: [/^07:40 – 16:14.*1 h 35 min waiting/],
  },
  {
    wish: 'as many as fit of six',
    day: COEX,
    taps: [
      FILMS,
      ONLY,
      ...['엘리멘탈', '범죄도시3', '인디아나 존스', '스파이더맨', '슬픔의 삼각형', '애스터로이드 시티'].map(
        mustSee,
      ),
      APPLY,
      tap('button', 'Allow up to 6 films'),
    ],
    status: /The first holds 6 of your 6 must-sees.$/,
    first: ['6 films · 2 h 12 min waiting'],
  },
]) {
  test(`${wish}, on ${day}, with no request (taps: ${taps.length})`, async ({ app, page }) => {
    test.skip(!existsSync(REAL_DAYS), 'The real days are kept outside the project.');
    await app.open(readRealDay(day), DAWN);
    await app.radio(range).click();
    await app.plan();
    await expect(app.card('').first()).toBeVisible();
    const requests = [];
    page.on('request', (request) => requests.push(request.url()));

    for (const step of taps) await step(page);
    if (status) await expect(page.getByText(status, { exact: true })).toBeVisible();
    for (const text of first) await expect(app.card('').first()).toContainText(text);
    expect(requests).toEqual([]);
  });
}

test('two open tabs that each mark a film keep both marks', async ({ app, page, context }) => {
  await app.open([showing('X', '10:00-12:00'), showing('Y', '13:00-15:00'), showing('Z', '16:00-18:00')]);
  await app.plan();
  await expect(app.card('')).toHaveCount(3);
  const otherTab = await context.newPage();
  await otherTab.goto(page.url());
  const other = createMoviegoer(otherTab);
  await expect(other.card('')).toHaveCount(3);

  await app.mark('Must see', 'X');
  await other.mark('Must see', 'Y');
  await page.reload();
  await expect(app.button('Films 2')).toBeVisible();
  await expect(app.card('')).toHaveText([/3 films/]);
});

test('a custom finish time, a pin and their chips work by keyboard', async ({ app, page }) => {
  await app.open([showing('X', '10:00-12:00'), showing('Y', '22:00-24:20'), showing('Z', '23:00-25:00')]);
  await app.plan();
  await app.button('Details').press('Enter');
  await app.radio('Custom').press('Space');
  await page.getByRole('combobox', { name: 'Last film ends by: minute' }).selectOption('30');
  await expect(page.getByRole('dialog')).toContainText('1 plan');
  await app.button(/^Films/).press('Enter');
  await app.button(/^Z/).press('Enter');
  await page.getByRole('checkbox', { name: 'Pin 23:00 Z' }).press('Space');
  await app.button(/^Apply/).press('Enter');
  await expect(app.card('')).toHaveText([/Z/]);
  await app.button('Remove: 23:00 Z').press('Enter');
  await expect(app.card('')).toHaveText([/Y/]);
  await app.button('Remove: By 24:30').press('Enter');
  await expect(app.card('')).toHaveCount(2);
});
