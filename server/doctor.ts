import {
  addDays,
  type Chain,
  CHAIN_NAMES,
  CHAINS,
  getSeoulDate,
  type ShowingsReply,
} from '@cinema/showtimes';
import { Command } from 'commander';

import { createLiveSource } from './live/createLiveSource';
import type { Source } from './source';

// Large branches, asked for when a chain gives no list.
const KNOWN_BRANCHES: Record<Chain, string> = { A: '0013', B: '1016', C: '1351' };

type Finding = { isGood: boolean; text: string };
type Reading = Pick<ShowingsReply, 'status' | 'message'> & { records: unknown[] };

async function examine(subject: string, read: () => Promise<Reading>): Promise<Finding> {
  try {
    const { status, message = '', records } = await read();
    const verdict = status === 'ok' && records.length === 0 ? 'empty' : status;
    return {
      isGood: verdict === 'ok',
      text: `${verdict.padEnd(8)}${subject}: ${records.length} read. ${message}`,
    };
  } catch (error) {
    return { isGood: false, text: `${'failed'.padEnd(8)}${subject}: ${(error as Error).message}` };
  }
}

async function examineChain(source: Source, chain: Chain, date: string): Promise<Finding[]> {
  const chainName = CHAIN_NAMES[chain].en;
  let branchCode = KNOWN_BRANCHES[chain];

  const list = await examine(`${chainName} cinemas`, async () => {
    const { cinemas, ...reply } = await source.readCinemas(chain);
    const listed = cinemas.find((cinema) => cinema.branchCode === branchCode) ?? cinemas[0];
    branchCode = listed?.branchCode ?? branchCode;
    return { ...reply, records: cinemas };
  });
  const day = await examine(`${chainName} showings at ${chain}:${branchCode} on ${date}`, async () => {
    const { showings, ...reply } = await source.readShowings({ chain, branchCode }, date);
    return { ...reply, records: showings };
  });
  return [list, day];
}

async function examineChains(): Promise<void> {
  const source = createLiveSource({ log: () => {} });

  // Late in the evening, today's list is rightly empty.
  const tomorrow = addDays(getSeoulDate(Date.now()), 1);
  const findings = (await Promise.all(CHAINS.map((chain) => examineChain(source, chain, tomorrow)))).flat();
  await source.close();

  for (const { text } of findings) console.log(text.trimEnd());
  if (!findings.every(({ isGood }) => isGood)) process.exitCode = 1;
}

const command = new Command('doctor')
  .description("Asks each chain for its cinemas and for tomorrow's showings at one, and prints what worked.")
  .action(examineChains);
command.parseAsync().catch((error: Error) => command.error(`error: ${error.message}`));
