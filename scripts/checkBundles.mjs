// Exports the iOS and Android bundles, and checks that neither holds server or test code.
import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { runExpo } from './expo.mjs';

process.env.EXPO_PUBLIC_API_URL ??= 'https://backend.invalid';
runExpo('export --platform ios --platform android --no-bytecode --source-maps --output-dir dist/native');

for (const platform of ['ios', 'android']) {
  const folder = join('dist/native/_expo/static/js', platform);
  const map = readdirSync(folder).find((name) => name.endsWith('.map'));
  const { sources } = JSON.parse(readFileSync(join(folder, map), 'utf8'));
  assert(
    sources.some((path) => path.includes('modules/planner/')),
    `The ${platform} bundle lacks the planner.`,
  );
  assert.deepEqual(
    sources.filter((path) => /^\/?(server|testing|node_modules\/hono)\//.test(path)),
    [],
  );
  console.log(`${platform}: ${sources.length} modules, none of the server's`);
}
