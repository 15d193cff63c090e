import { execSync } from 'node:child_process';

// An export needs nothing from Expo's services.
export function runExpo(command) {
  execSync(`npx expo ${command}`, {
    stdio: 'inherit',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
}
