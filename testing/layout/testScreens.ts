import { act, screen } from '@testing-library/react-native';

import { i18n } from '@/lib/translations/i18n';
import { createWording } from '@/utils/wording';

import { openApp } from '../deviceApp';
import { inspect } from './inspect';
import { CINEMAS, SHOWINGS } from './longDay';
import { SCENES } from './scenes';

jest.mock('@shopify/flash-list', () => ({
  ...jest.requireActual('@shopify/flash-list'),
  FlashList: jest.requireActual('./PlainList').PlainList,
}));

// The wide ones come last, since widening closes a plan's own screen.
const WINDOWS = {
  '320 pt': { width: 320, height: 548, fontScale: 1 },
  '320 pt, 200% text': { width: 320, height: 548, fontScale: 2 },
  '390 pt': { width: 390, height: 763, fontScale: 1 },
  '390 pt, the largest text of iOS': { width: 390, height: 763, fontScale: 3.57 },
  'a phone on its side': { width: 750, height: 369, fontScale: 1 },
  'an unfolded phone': { width: 674, height: 800, fontScale: 1 },
};

/** Each language has a test file of its own, so that they run side by side. */
export function testScreens(language) {
  test.each(Object.keys(SCENES))('%s', async (scene) => {
    const backend = Object.assign(openApp(SHOWINGS, language), { cinemas: CINEMAS });
    await screen.findAllByRole('heading');
    await SCENES[scene]({ ...createWording(i18n.getFixedT(language), language), backend });
    await act(() => jest.advanceTimersByTimeAsync(1000));

    const faults = [];
    for (const [name, window] of Object.entries(WINDOWS)) {
      faults.push(...(await inspect(window)).map((fault) => `${name}: ${fault}`));
    }
    expect(faults).toEqual([]);
  });
}
