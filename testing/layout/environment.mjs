import { execSync } from 'node:child_process';

import DeviceEnvironment from '@react-native/jest-preset/jest/react-native-env.js';
import { loadYoga } from 'yoga-layout/load';

/** Hands the tests what cannot load inside Jest: Yoga, and the stylesheet that Tailwind makes for a phone. */
export default class LayoutEnvironment extends DeviceEnvironment {
  async setup() {
    await super.setup();
    const css = execSync('npx tailwindcss --input global.css', {
      encoding: 'utf8',
      stdio: 'pipe',
      env: { ...process.env, NATIVEWIND_OS: 'ios' },
    });
    this.global.layoutTools = { Yoga: await loadYoga(), css };
  }
}
