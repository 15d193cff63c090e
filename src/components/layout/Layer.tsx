import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

/** Fills a route. On the web, the keyboard would otherwise reach it while another route covers it. */
export function Layer(props: ViewProps): ReactElement {
  const webProps = { inert: !useIsFocused() };

  return <View className="flex-1 bg-page" {...webProps} {...props} />;
}
