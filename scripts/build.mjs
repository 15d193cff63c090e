// Builds dist/: the command as one file, and the web app unless its sources are unchanged.
import './install.mjs';

import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { runExpo } from './expo.mjs';

const WEB_SOURCES = [
  'app',
  'assets',
  'modules',
  'src',
  'app.json',
  'babel.config.js',
  'global.css',
  'index.ts',
  'metro.config.js',
  'package-lock.json',
  'tailwind.config.ts',
  '.env',
  '.env.local',
];
const STAMP = 'dist/web.stamp';

function listFiles(path) {
  if (!existsSync(path) || path.endsWith('__tests__')) return [];
  return statSync(path).isFile() ? [path] : readdirSync(path).flatMap((name) => listFiles(join(path, name)));
}

const hash = createHash('sha256').update(process.env.EXPO_PUBLIC_API_URL ?? '');
for (const file of WEB_SOURCES.flatMap(listFiles)) hash.update(file).update(readFileSync(file));
const stamp = hash.digest('hex');

if (!existsSync('dist/web/index.html') || !existsSync(STAMP) || readFileSync(STAMP, 'utf8') !== stamp) {
  console.log('Building the web app; the first build takes about a minute…');
  runExpo('export --platform web --output-dir dist/web');
  writeFileSync(STAMP, stamp);
}

// Imported late, since it may only just have been installed.
const { build } = await import('esbuild');
await build({
  entryPoints: ['server/cli.ts'],
  outfile: 'dist/cli.cjs',
  bundle: true,
  banner: { js: '#!/usr/bin/env node' },
  platform: 'node',
  target: 'node20',
});
