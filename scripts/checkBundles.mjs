// Exports the iOS and Android bundles as Hermes bytecode, and checks that neither holds server or test code.
import assert from 'node:assert/strict';
import { execSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

const FOLDER = 'dist/native';
const BYTECODE_MAGIC = 'c61fbc03c103191f';

// React Native ships no hermesc for Linux on Arm.
const canCompile = process.platform !== 'linux' || process.arch === 'x64';

const read = (path) => readFileSync(join(FOLDER, path));

execSync(
  `npx expo export --platform ios --platform android --source-maps --output-dir ${FOLDER} ${canCompile ? '' : '--no-bytecode'}`,
  {
    stdio: 'inherit',
    env: {
      EXPO_PUBLIC_API_URL: 'https://backend.invalid',
      ...process.env,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
    },
  },
);

for (const platform of ['ios', 'android']) {
  const { bundle } = JSON.parse(read('metadata.json')).fileMetadata[platform];
  const { sources } = JSON.parse(read(`${bundle}.map`));
  if (canCompile) assert.equal(read(bundle).toString('hex', 0, 8), BYTECODE_MAGIC);
  assert(
    sources.some((path) => path.includes('modules/planner/')),
    `The ${platform} bundle lacks the planner.`,
  );
  assert.deepEqual(
    sources.filter((path) => /^\/?(server|testing|node_modules\/hono)\//.test(path)),
    [],
  );
  const compiled = canCompile ? 'compiled by hermesc' : 'not compiled: there is no hermesc for this machine';
  console.log(`${platform}: ${sources.length} modules, none of the server's, ${compiled}`);
}
