import { type Chain, CHAIN_NAMES, type ReplyEnvelope } from '@cinema/showtimes';

type FailureDetails = Pick<ReplyEnvelope, 'reason'> & {
  status?: 502 | 503 | 504;

  /** When to ask again, in epoch milliseconds. */
  retryAt?: number;

  /** What the failure tells of: the whole chain, the branch that was asked for, or the way there. */
  scope?: 'chain' | 'branch' | 'connection';
};

/** The caller asked for something that cannot exist. The message says what is wrong. */
export class BadRequest extends Error {}

/** A chain gave no answer that we can use. The message names it, and never quotes what it sent. */
export class ChainFailure extends Error {
  readonly details: FailureDetails;

  constructor(chain: Chain, problem: string, details: FailureDetails = {}) {
    super(`${CHAIN_NAMES[chain].en} ${problem}.`);
    this.details = details;
  }
}

export function createTimeout(chain: Chain): ChainFailure {
  return new ChainFailure(chain, 'did not answer in time', { status: 504, scope: 'connection' });
}
