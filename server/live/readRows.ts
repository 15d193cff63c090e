import type { Chain } from '@cinema/showtimes';

import { ChainFailure } from '../errors';
import type { ListFormat, Reader } from './reader';

/** `flaw` says, in our words alone, what kept the reply from being read whole. */
export type Reading<Row> = { rows: Row[]; flaw: string | undefined };

function parseJson(body: string): unknown {
  try {
    return JSON.parse(body);
  } catch {
    return undefined;
  }
}

/** The rows of a reply that can be read. */
export function readRows<Row>(
  body: string,
  chain: Chain,
  { isSuccess }: Reader,
  format: ListFormat<Row>,
): Reading<Row> {
  const reply = parseJson(body);
  if (isSuccess.safeParse(reply).data === false) throw new ChainFailure(chain, 'reported an error');

  const results = format.rows.safeParse(reply).data?.map((row) => format.row.safeParse(row));
  if (!results) return { rows: [], flaw: 'a reply that could not be read' };

  const issue = results.find(({ error }) => error)?.error?.issues[0];
  return {
    rows: results.flatMap(({ data }) => data ?? []),
    flaw: issue && `a row with no readable ${String(issue.path.at(-1) ?? 'fields')}`,
  };
}
