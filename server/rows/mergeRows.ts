// One showing can come as several rows: repeated, by seat class, or as a hall and its premium section.

import type { ShowingRow } from './showingRow';

const SECTION_MARK = /\s*[[(]\s*(PREMIUM|프리미엄)\s*[\])]/i;

type SeatCount = 'seatsLeft' | 'seatsTotal';

function groupRows(rows: readonly ShowingRow[], toKey: (row: ShowingRow) => unknown[]): ShowingRow[][] {
  const groups = new Map<string, ShowingRow[]>();
  for (const row of rows) {
    const key = toKey(row).join('\n');
    if (!groups.has(key)) groups.set(key, []);
    groups.get(key)!.push(row);
  }
  return [...groups.values()];
}

function isSection({ screen }: ShowingRow): boolean {
  return SECTION_MARK.test(screen);
}

/** `7관`, for both `7관 (Laser)` and `7관[PREMIUM]`. */
function getDoorName({ screen }: ShowingRow): string {
  return screen.replace(/\s*[[(].*/, '');
}

/** A section may have a screen id of its own, so only its name ties it to its hall. */
function groupByHall(rows: readonly ShowingRow[]): ShowingRow[][] {
  const hallIds = new Map(
    rows.filter((row) => !isSection(row)).map((row) => [getDoorName(row), row.screenId]),
  );
  return groupRows(rows, (row) => [(isSection(row) && hallIds.get(getDoorName(row))) || row.screenId]);
}

/** Counts that contradict each other say nothing. */
function settleRepeats(repeats: readonly ShowingRow[]): ShowingRow {
  const row = repeats[0]!;
  if (repeats.some(({ seatsLeft, seatsTotal }) => (seatsLeft ?? 0) > (seatsTotal ?? Infinity))) {
    return { ...row, seatsLeft: null, seatsTotal: null };
  }
  return repeats.every(({ seatsLeft }) => seatsLeft === row.seatsLeft) ? row : { ...row, seatsLeft: null };
}

function compareClasses(a: ShowingRow, b: ShowingRow): number {
  const bySize = a.seatsTotal === null || b.seatsTotal === null ? 0 : b.seatsTotal - a.seatsTotal;
  return +isSection(a) - +isSection(b) || bySize || a.format.length - b.format.length;
}

/** The hall, or else the larger or plainer seat class, describes the showing. */
function mergeClasses(rows: readonly ShowingRow[]): ShowingRow {
  const classes = groupRows(rows, (row) => [row.screen, row.format, row.seatsTotal])
    .map(settleRepeats)
    .sort(compareClasses);
  const main = classes[0]!;
  const add = (count: SeatCount): number => classes.reduce((sum, row) => sum + (row[count] ?? 0), 0);
  const isKnown = (count: SeatCount): boolean => classes.every((row) => row[count] !== null);

  // A small class with unknown seats leaves the hall's count standing, but keeps it from being sold out.
  const hasSeats = main.seatsLeft !== null && add('seatsLeft') > 0;
  return {
    ...main,
    seatsLeft: hasSeats || isKnown('seatsLeft') ? add('seatsLeft') : null,
    seatsTotal: isKnown('seatsTotal') ? add('seatsTotal') : null,
  };
}

/** One row for each showing of a cinema's day. */
export function mergeRows(rows: readonly ShowingRow[]): ShowingRow[] {
  return groupRows(rows, ({ filmId, start }) => [filmId, start])
    .flatMap(groupByHall)
    .map(mergeClasses);
}
