import type { Chain } from '@cinema/showtimes';

import { ChainFailure } from '../errors';
import type { ListFormat, Reader } from './reader';

// The largest real replies have about 500, counting those of every list in them.
export const MAX_ROWS = 5000;

// A row starts with a bracket, or, if it is a bare value, after a comma that no key follows.
const TEXT_OR_ROW_START = /"[^"]*"|([{[]|,(?!\s*(?:[{[]|"[^"]*"\s*:)))/g;

/** `flaw` says, in our words alone, what kept the reply from being read whole. */
export type Reading<Row> = { rows: Row[]; flaw: string | undefined };

/** Counts without parsing, since a million empty rows take 100 MB as objects. */
function hasTooManyRows(body: string): boolean {
  let rows = 0;
  for (const [, rowStart] of body.replace(/\\./g, '').matchAll(TEXT_OR_ROW_START)) {
    if (rowStart && ++rows > MAX_ROWS) return true;
  }
  return false;
}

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
  if (hasTooManyRows(body)) throw new ChainFailure(chain, `sent more than ${MAX_ROWS} rows`);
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
