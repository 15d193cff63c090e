import '../../../../testing/deviceApp';

import { act, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { GroupedList } from '../GroupedList';

const list = (items) => (
  <GroupedList
    groups={[{ title: 'Seoul', items }]}
    getKey={String}
    renderItem={(item) => <Text>{item}</Text>}
  />
);

/** The event that a phone sends, some time later, for a row that has grown. */
function queueLayoutEvent(text) {
  let cell = screen.getByText(text);
  while (!cell.props.onLayout) cell = cell.parent;
  const { onLayout } = cell.props;
  return () => act(() => void onLayout({ nativeEvent: { layout: { width: 390, height: 150 } } }));
}

test('a layout event for a row that the list has lost is dropped', () => {
  render(list(['a', 'b', 'c']));
  const deliver = queueLayoutEvent('c');
  screen.rerender(list(['a']));
  expect(deliver).not.toThrow();
});

test('a layout event for a listed row has the list measured again', () => {
  render(list(['a', 'b', 'c']));
  const measuring = jest.requireMock('@shopify/flash-list/dist/recyclerview/utils/measureLayout');
  const measure = jest.spyOn(measuring, 'measureItemLayout');
  queueLayoutEvent('c')();
  expect(measure).toHaveBeenCalled();
});
