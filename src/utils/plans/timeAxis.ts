import type { Span } from './spans';

/** The whole hours that cover every span. */
export function createAxis(spans: readonly Span[]): Span {
  if (spans.length === 0) return { start: 0, end: 60 };
  return {
    start: Math.floor(Math.min(...spans.map(({ start }) => start)) / 60) * 60,
    end: Math.ceil(Math.max(...spans.map(({ end }) => end)) / 60) * 60,
  };
}

/** The minutes of the axis that fall on a multiple of `everyHours`, ends included. */
export function listTicks({ start, end }: Span, everyHours: number): number[] {
  const step = everyHours * 60;
  const ticks = [];
  for (let tick = Math.ceil(start / step) * step; tick <= end; tick += step) ticks.push(tick);
  return ticks;
}

/** A length of time as a share of the axis. */
export function toPercent(minutes: number, { start, end }: Span): `${number}%` {
  return `${(100 * minutes) / (end - start)}%`;
}
