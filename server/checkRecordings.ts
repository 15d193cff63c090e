import { readdir } from 'node:fs/promises';

import { cinemasReplySchema, showingsReplySchema } from '@cinema/showtimes';
import { Command } from 'commander';

import { type Recording, RECORDINGS, replayRecording } from './testing/replayRecording';

function report(isGood: boolean, message: string): void {
  console.log(`${isGood ? 'ok    ' : 'FAILED'} ${message}`);
  if (!isGood) process.exitCode = 1;
}

function compare(
  { file, count }: Recording['showings'],
  status: string,
  found: unknown[],
  noun: string,
): void {
  report(
    status === 'ok' && found.length === count,
    `${file}: ${found.length} of ${count} ${noun} (${status})`,
  );
}

async function checkRecording(folder: string, recording: Recording): Promise<void> {
  const { url, cinema, date, close } = await replayRecording(folder, recording);
  const get = async (route: string): Promise<unknown> =>
    (await fetch(`${url}/chains/${cinema.chain}/${route}`)).json();

  try {
    const day = showingsReplySchema.parse(await get(`showings?cinemaId=${cinema.id}&date=${date}`));
    compare(recording.showings, day.status, day.showings, 'showings');
    const list = cinemasReplySchema.parse(await get('cinemas'));
    if (recording.cinemas) compare(recording.cinemas, list.status, list.cinemas, 'cinemas');
  } finally {
    await close();
  }
}

async function checkFolder(folder: string): Promise<void> {
  for (const recording of RECORDINGS) {
    await checkRecording(folder, recording).catch((error: Error) =>
      report(false, `${recording.showings.file}: ${error.message}`),
    );
  }

  const known = RECORDINGS.flatMap(({ showings, cinemas }) => [showings.file, cinemas?.file]);
  for (const file of await readdir(folder).catch(() => [])) {
    if (file.endsWith('.json') && !known.includes(file)) report(false, `${file}: not listed in RECORDINGS`);
  }
}

void new Command('checkRecordings')
  .description('Checks that every reply recorded from the chains reads whole through the HTTP routes.')
  .argument('<folder>', 'where the recordings are')
  .action(checkFolder)
  .parseAsync();
