import { type Chain, CHAIN_NAMES } from '@cinema/showtimes';

type FailureStatus = 502 | 503 | 504;

/** The caller asked for something that cannot exist. The message says what is wrong. */
export class BadRequest extends Error {
  readonly status = 400;
}

/** A chain gave no answer that we can use. The message names it, and never quotes what it sent. */
export class ChainFailure extends Error {
  readonly status: FailureStatus;

  constructor(chain: Chain, problem: string, status: FailureStatus = 502) {
    super(`${CHAIN_NAMES[chain].en} ${problem}.`);
    this.status = status;
  }
}
