// Runs the sample backend beside Expo's development server. Arguments go to `expo start`.
import './install.mjs';

import { spawn } from 'node:child_process';
import { createRequire } from 'node:module';

const { resolve } = createRequire(import.meta.url);
const { PORT = '8787', EXPO_PUBLIC_API_URL = `http://127.0.0.1:${PORT}` } = process.env;

const backend = spawn(
  process.execPath,
  [resolve('tsx/cli'), 'watch', 'server/cli.ts', '--sample', '--no-web'],
  {
    stdio: ['ignore', 'inherit', 'inherit'],
  },
);
const expo = spawn(process.execPath, [resolve('expo/bin/cli'), 'start', ...process.argv.slice(2)], {
  stdio: 'inherit',
  env: { ...process.env, EXPO_PUBLIC_API_URL },
});

process.on('SIGTERM', () => expo.kill());
expo.on('exit', (code) => {
  backend.kill();
  process.exitCode = code ?? 0;
});
