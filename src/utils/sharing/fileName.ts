import type { Plan } from '@/lib/models';

import type { Wording } from '../wording';

// A file name holds 255 bytes, and a Hangul syllable takes three.
const MAX_LETTERS = 80;

/** Without an ending. Only the letters and digits of the cinema's name go in, so it never makes a path. */
export function createFileName({ date, cinema }: Plan, wording: Wording): string {
  const words =
    wording
      .cinema(cinema)
      .normalize()
      .match(/[a-z\d가-힣]+/gi) ?? [];
  return ['films', date, ...words].join('-').slice(0, MAX_LETTERS);
}
