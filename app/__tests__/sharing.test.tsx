import { act, screen, within } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { press } from '../../testing/deviceApp';
import { openArchive } from '../../testing/savedPlans';
import { deviceSharing, tagViews } from '../../testing/standInSharing';
import { inventPlan, showing } from '../../testing/timetables';

const HIDDEN = { includeHiddenElements: true };
const PLAN = {
  ...inventPlan(
    showing('A', '15:00-17:30', { format: '2D(자막)' }),
    showing('B', '22:00-24:20'),
    showing('C', '25:15-27:00'),
  ),
  meals: [
    { kind: 'lunch', gap: 0, start: 690, end: 870 },
    { kind: 'dinner', gap: 1, start: 1050, end: 1230 },
  ],
};

beforeEach(tagViews);

async function openPlan(languageCode = 'en', plan = PLAN) {
  await openArchive([plan], languageCode);
  await press(/15:00 A/);
}

/** Lays the poster out at its own width and twice as high, which starts the capture. Returns its words. */
async function shareImage(label = 'Share image') {
  await press(label);
  const poster = screen.getByTestId('poster', HIDDEN);
  const words = within(poster)
    .getAllByText(/./, HIDDEN)
    .map((text) => text.props.children);
  const { width } = poster.props.style;
  await act(async () => poster.props.onLayout({ nativeEvent: { layout: { width, height: 2 * width } } }));
  return words;
}

test.each([2, 2.625, 3])('the shared image is 1080 pixels wide at pixel ratio %d', async (scale) => {
  Dimensions.set({ window: { ...Dimensions.get('window'), scale } });
  await openPlan();
  await shareImage();
  expect(deviceSharing.shared).toMatchObject([
    { view: 'poster', format: 'png', mimeType: 'image/png', pixels: [1080, 2160] },
  ]);
  expect(screen.queryByText(/could not be shared/)).toBeNull();
});

test('the image names its meals and the small hours, and its file names the cinema', async () => {
  await openPlan('ko');
  const words = await shareImage('이미지 공유');
  expect(words.filter((text) => /점심|저녁|새벽|^[ABC]$/.test(text))).toEqual([
    '점심 11:30–14:30',
    'A',
    '저녁 4시간 30분',
    'B',
    '일요일 새벽 0:20 종료',
    'C',
    '일요일 새벽 1:15–3:00',
  ]);
  expect(deviceSharing.shared[0].file.name).toBe('films-2027-01-09-CGV-강변나루.png');
});

test('the image names a meal after the last film', async () => {
  const plan = inventPlan(showing('Z', '12:00-14:00'), PLAN.showings[0]);
  await openPlan('en', { ...plan, meals: [{ kind: 'dinner', gap: 2, start: 1050, end: 1230 }] });
  expect(await shareImage()).toContain('Dinner 17:30–20:30');
});

test.each(['capture', 'share sheet'])('a failed %s is shown, and the next try works', async (failing) => {
  await openPlan();
  deviceSharing.failing = failing;
  await shareImage();
  await screen.findByText(/could not be shared/);
  deviceSharing.failing = null;
  await shareImage();
  expect(deviceSharing.shared).toHaveLength(1);
});

test('copied text reaches the clipboard with no nested brackets, and a refusal is shown', async () => {
  await openPlan('ko');
  deviceSharing.failing = 'clipboard';
  await press('텍스트 복사');
  await screen.findByText('복사하지 못했어요.');
  deviceSharing.failing = null;
  await press('텍스트 복사');
  await screen.findByText('복사했어요.');
  expect(deviceSharing.clipboard.split('\n')).toEqual([
    '2027년 1월 9일 토요일 · CGV 강변나루',
    '15:00–17:30 A (2D 자막)',
    '22:00–24:20 B (2D)',
    '25:15–27:00 C (2D)',
  ]);
});
