import { isValidElement, useImperativeHandle } from 'react';
import { ScrollView, View } from 'react-native';

const MAX_ROWS = 8;

const draw = (Part) => (!Part || isValidElement(Part) ? Part : <Part />);

/** Stands in for FlashList, which places its rows by measuring them natively. */
export function PlainList({ ref, data, renderItem, ...props }) {
  useImperativeHandle(ref, () => ({ scrollToOffset() {}, scrollToIndex() {} }));

  return (
    <ScrollView testID={props.testID} style={{ flex: 1 }} contentContainerStyle={props.contentContainerStyle}>
      {draw(props.ListHeaderComponent)}
      {data?.slice(0, MAX_ROWS).map((item, index) => (
        <View key={index}>{renderItem({ item, index })}</View>
      ))}
      {!data?.length && draw(props.ListEmptyComponent)}
      {draw(props.ListFooterComponent)}
    </ScrollView>
  );
}
