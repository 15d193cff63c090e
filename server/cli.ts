import { join } from 'node:path';

import { Command, InvalidArgumentError, Option } from 'commander';

import { description, name, version } from '../package.json';
import { LOOPBACK } from './http/listen';
import { startServer } from './startServer';

const DEFAULT_PORT = 8787;
const LAST_PORT = 65535;

type CommandOptions = { sample?: true; port: number; host: string; web: boolean };

// An empty setting means the default. An empty host would otherwise open every interface.
function parseHost(input: string): string {
  return input.trim() || LOOPBACK;
}

function parsePort(input: string): number {
  const digits = input.trim() || String(DEFAULT_PORT);
  if (!/^\d+$/.test(digits) || Number(digits) > LAST_PORT) {
    throw new InvalidArgumentError(`A port is a whole number from 0 to ${LAST_PORT}.`);
  }
  return Number(digits);
}

function explain(error: NodeJS.ErrnoException, { port, host }: CommandOptions): string {
  switch (error.code) {
    case 'EADDRINUSE':
      return `Port ${port} is already in use. Choose another with --port or PORT.`;
    case 'EACCES':
      return `Port ${port} needs more rights than you have. Choose another with --port or PORT.`;
    case 'EADDRNOTAVAIL':
    case 'ENOTFOUND':
    case 'EAI_AGAIN':
      return `${JSON.stringify(host)} is not an address of this computer. Choose another with --host or HOST.`;
    default:
      return error.message;
  }
}

async function serve(options: CommandOptions, command: Command): Promise<void> {
  const { sample, port, host, web } = options;
  const server = await startServer({
    port,
    host,
    source: sample ? 'sample' : 'live',
    webRoot: web ? join(__dirname, 'web') : undefined,
  }).catch((error: NodeJS.ErrnoException) => command.error(`error: ${explain(error, options)}`));

  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, server.close);
  const served = web ? 'Cinema Schedule Planner' : 'The backend';
  console.log(
    `${served} is running with ${sample ? 'the sample timetable' : 'real showtimes'} at ${server.url}`,
  );
}

void new Command(name)
  .description(description)
  .version(version)
  .option('--sample', 'serve an invented timetable instead of reading the chains')
  .addOption(
    new Option('--port <number>', 'port to listen on; 0 takes any free one')
      .env('PORT')
      .default(DEFAULT_PORT)
      .argParser(parsePort),
  )
  .addOption(
    new Option('--host <address>', 'address to listen on').env('HOST').default(LOOPBACK).argParser(parseHost),
  )
  .option('--no-web', 'serve the backend alone, without the web app')
  .action(serve)
  .parseAsync();
