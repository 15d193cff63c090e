import { render } from '@testing-library/react-native';
import { Pressable, ScrollView, Text, View } from 'react-native';

import { inspect } from './inspect';

const inRow = (style) => (
  <View className="flex-row flex-wrap">
    <Text className="grow" style={{ flexBasis: 200, ...style }}>
      Starting between
    </Text>
    <View style={{ width: 280, height: 44 }} />
  </View>
);
const inColumns = (style) => (
  <View className="flex-row flex-wrap gap-x-2 px-4">
    {[1, 2, 3].map((key) => (
      <View key={key} className="min-h-11 grow" style={style} />
    ))}
  </View>
);
const inBox = (style, child) => <View style={style}>{child}</View>;

async function listFaults(element, fontScale = 2) {
  render(element);
  return (await inspect({ width: 320, height: 548, fontScale })).join('\n');
}

test.each([
  ['is squeezed', inRow({ flexShrink: 1 })],
  ['wraps as 2 on a phone, but as 1+1', inRow({ flexShrink: 1 })],
  ['wraps as 2+1 on a phone, but as 3', inColumns({ minWidth: '30%' })],
  ['overflows', inBox({ width: 321 })],
  ['overflows', inBox({ height: 20 }, <Text>Ad</Text>)],
  ['is cut off', <Text style={{ height: 20 }}>Ad</Text>],
  [
    'overlaps',
    <View>
      <Text>Title</Text>
      <Text className="absolute">10:00</Text>
    </View>,
  ],
  ['is a small target', <Pressable style={{ height: 43 }} />],
  [
    'is wider than the screen',
    <ScrollView horizontal>
      <Pressable style={{ width: 321 }} />
    </ScrollView>,
  ],
  ['too little room', inBox({ height: 60 }, <ScrollView>{inBox({ height: 500 })}</ScrollView>)],
])('the check sees what %s', async (fault, element) => {
  expect(await listFaults(element)).toContain(fault);
});

test('the check sees text without a cap on its size', async () => {
  expect(await listFaults(<Text>Ad</Text>, 3.57)).toContain('grows past 200%');
});

test('the check passes the mended row and columns', async () => {
  expect(await listFaults(inRow({ maxWidth: '100%' }))).toBe('');
  expect(await listFaults(inColumns({ flexBasis: '30%' }))).toBe('');
});
