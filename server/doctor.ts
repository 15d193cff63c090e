import {
  addDays,
  type Chain,
  CHAIN_NAMES,
  CHAINS,
  type CinemasReply,
  getSeoulDate,
  type ReplyEnvelope,
  type ShowingsReply,
} from '@cinema/showtimes';
import { Command } from 'commander';

import { createLiveSource } from './live/createLiveSource';
import { unpack } from './packedReply';
import type { PackedSource } from './source';

// Large branches, which are sure to have showings.
const KNOWN_BRANCHES: Record<Chain, string> = { A: '0013', B: '1016', C: '1351' };

type Finding = { isGood: boolean; text: string };

function examine(subject: string, { status, message = '' }: ReplyEnvelope, count: number): Finding {
  const verdict = status === 'ok' && count === 0 ? 'empty' : status;
  const outcome = status === 'failed' ? message : `${count} read. ${message}`;
  return { isGood: verdict === 'ok', text: `${verdict.padEnd(8)}${subject}: ${outcome}` };
}

async function examineChain(source: PackedSource, chain: Chain, date: string): Promise<Finding[]> {
  const chainName = CHAIN_NAMES[chain].en;
  const list = unpack<CinemasReply>(await source.readCinemas(chain));
  const listed =
    list.cinemas.find(({ branchCode }) => branchCode === KNOWN_BRANCHES[chain]) ?? list.cinemas[0];
  const branchCode = listed?.branchCode ?? KNOWN_BRANCHES[chain];
  const day = unpack<ShowingsReply>(await source.readShowings({ chain, branchCode }, date));
  return [
    examine(`${chainName} cinemas`, list, list.cinemas.length),
    examine(`${chainName} showings at ${chain}:${branchCode} on ${date}`, day, day.showings.length),
  ];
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
