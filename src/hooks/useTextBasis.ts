import { useTextScale } from './useTextScale';

// Yoga places a box by its basis even where that is wider than the row, which pushes it out of a small phone's.
const NARROWEST_ROW = 250;

/** The room that a row's text asks for, before what stands beside it wraps under it. */
export function useTextBasis(width: number, rowWidth = NARROWEST_ROW): { flexBasis: number } {
  return { flexBasis: Math.min(width * useTextScale(), rowWidth) };
}
