import type { Span } from '../plans/spans';

/** How far down the axis a minute lies, in points. */
export type TimeScale = (minute: number) => number;

/** An even scale, stretched for all columns alike wherever a film is too short for its label. */
export function createTimeScale(
  axis: Span,
  pointsPerMinute: number,
  labels: readonly (Span & { height: number })[],
): TimeScale {
  const offsets = [0];
  for (let minute = axis.start; minute < axis.end; minute++) {
    const needs = labels
      .filter(({ start, end }) => start <= minute && minute < end)
      .map(({ start, end, height }) => height / (end - start));
    offsets.push(offsets[minute - axis.start]! + Math.max(pointsPerMinute, ...needs));
  }
  return (minute) => offsets[minute - axis.start]!;
}
