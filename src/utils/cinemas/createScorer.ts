import type { Cinema } from '@cinema/showtimes';
import memoize from 'lodash.memoize';

import { listBranchParts } from './branchParts';
import { chooseSpelling } from './spelling';

const NO_MATCH = -Infinity;

/** Above 0 where the branch's own name matches, 0 where only its chain or region does, and otherwise below. */
type Scorer = (cinema: Cinema) => number;

// A longer match wins; among equals, the whole name comes before its start, and that before its middle.
function scoreSpelling(spelling: string, part: string): number {
  const place = spelling.indexOf(part);
  if (place < 0) return NO_MATCH;
  return 3 * part.length - (spelling === part ? 0 : place === 0 ? 1 : 2);
}

function createWordScorer(keys: string): Scorer {
  const listParts = memoize(
    (cinema: Cinema) => listBranchParts(keys, cinema).map((part) => ({ part, spell: chooseSpelling(part) })),
    ({ chain, region }) => chain + region,
  );
  return (cinema) => {
    let best = NO_MATCH;
    for (const { part, spell } of listParts(cinema)) {
      for (const spelling of part ? spell(cinema) : [''])
        best = Math.max(best, scoreSpelling(spelling, part));
    }
    return best;
  };
}

/** Spaces may fall anywhere, so the words are tried both as one and each by itself, in any order. */
export function createScorer(words: readonly string[]): Scorer {
  const scoreJoined = createWordScorer(words.join(''));
  if (words.length === 1) return scoreJoined;
  const scorers = [...new Set(words)].map(createWordScorer);
  return (cinema) =>
    Math.max(
      scoreJoined(cinema),
      scorers.reduce((sum, score) => sum + score(cinema), 0),
    );
}
