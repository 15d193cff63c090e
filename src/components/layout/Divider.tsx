import type { ReactElement } from 'react';
import { View } from 'react-native';

export function Divider(): ReactElement {
  return <View className="ml-4 h-[0.5px] bg-divider" />;
}
