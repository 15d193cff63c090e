import { readFile } from 'node:fs/promises';
import { join } from 'node:path';

import { type Chain, type Cinema, cinemasReplySchema, parseSeoulTime } from '@cinema/showtimes';

import type { RunningServer } from '../http/listen';
import { toCinemaId } from '../source';
import { inventCinemasReply, inventShowingsReply } from './inventedReplies';
import { startWithStandIns } from './standIns';

export type Recording = {
  chain: Chain;
  branchCode: string;
  date: string;
  isWholeDay: boolean;
  showings: { file: string; count: number };

  /** Where none was recorded, the replay lists the one cinema under an invented name. */
  cinemas?: { file: string; count: number };
};

type Replay = RunningServer & { cinema: Cinema; date: string; now: () => number };

const MEGABOX_FILE = 'megabox-showings-and-cinemas-0059-2025-08-28.json';

/** The recordings are the chains' data, and are kept outside the project. */
export const RECORDINGS: readonly Recording[] = [
  {
    chain: 'A',
    branchCode: '0371',
    date: '2026-01-31',
    isWholeDay: true,
    showings: { file: 'cgv-showings-0371-2026-01-31.json', count: 30 },
  },
  {
    chain: 'A',
    branchCode: '0059',
    date: '2026-08-11',
    isWholeDay: false,
    showings: { file: 'cgv-showings-0059-2026-08-11-excerpt.json', count: 11 },
  },
  {
    chain: 'A',
    branchCode: '0300',
    date: '2026-10-24',
    isWholeDay: false,
    showings: { file: 'cgv-showings-0300-2026-10-24-one-film.json', count: 9 },
  },
  {
    chain: 'B',
    branchCode: '1004',
    date: '2020-06-29',
    isWholeDay: true,
    showings: { file: 'lotte-showings-1004-2020-06-29.json', count: 75 },
    cinemas: { file: 'lotte-cinemas-2020-04.json', count: 130 },
  },
  {
    chain: 'C',
    branchCode: '0059',
    date: '2025-08-28',
    isWholeDay: false,
    showings: { file: MEGABOX_FILE, count: 9 },
    cinemas: { file: MEGABOX_FILE, count: 118 },
  },
];

/** Serves a recording through the real readers, with the clock held at 06:00 in Seoul on its date. */
export async function replayRecording(
  folder: string,
  recording: Recording,
  webRoot?: string,
): Promise<Replay> {
  const { chain, branchCode, date } = recording;
  const instant = parseSeoulTime(`${date}T06:00`).toMillis();
  const now = (): number => instant;
  const recorded = {
    showings: await readFile(join(folder, recording.showings.file)),
    cinemas: recording.cinemas
      ? await readFile(join(folder, recording.cinemas.file))
      : inventCinemasReply(chain, [{ branch: branchCode }]),
  };

  const server = await startWithStandIns(
    (request) => {
      if (request.chain === chain) return recorded[request.wants];
      return (request.wants === 'cinemas' ? inventCinemasReply : inventShowingsReply)(request.chain, []);
    },
    { now, webRoot },
  );

  const response = await fetch(`${server.url}/chains/${chain}/cinemas`);
  const { cinemas } = cinemasReplySchema.parse(await response.json());
  const cinema = cinemas.find((listed) => listed.branchCode === branchCode);
  if (!cinema) {
    await server.close();
    throw new Error(`The cinema list does not hold ${toCinemaId(recording)}.`);
  }
  return { ...server, cinema, date, now };
}
