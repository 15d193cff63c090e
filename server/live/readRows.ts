import type { Chain } from '@cinema/showtimes';

import { ChainFailure } from '../errors';
import type { ListFormat, Reader } from './reader';

function parseJson(body: string): unknown {
  try {
    return JSON.parse(body);
  } catch {
    return undefined;
  }
}

/** The rows of a reply that can be read. `isWhole` is false if a row, or the reply itself, cannot. */
export function readRows<Row>(
  body: string,
  chain: Chain,
  { isSuccess }: Reader,
  format: ListFormat<Row>,
): { rows: Row[]; isWhole: boolean } {
  const reply = parseJson(body);
  if (isSuccess.safeParse(reply).data === false) throw new ChainFailure(chain, 'reported an error');

  const results = format.rows.safeParse(reply).data?.map((row) => format.row.safeParse(row));
  return {
    rows: results?.flatMap(({ data }) => data ?? []) ?? [],
    isWhole: results?.every(({ success }) => success) ?? false,
  };
}
