import { useIsFocused } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AdSlot } from './AdSlot';

type PageProps = { isFullWidth?: boolean; hasAd?: boolean; children: ReactNode };

export function Page({ isFullWidth, hasAd, children }: PageProps): ReactElement {
  const { top, left, right } = useSafeAreaInsets();

  // On the web, the keyboard would otherwise reach the screens that lie under this one.
  const webProps = { inert: !useIsFocused() };

  return (
    <View
      className="flex-1 bg-page"
      style={{ paddingTop: top, paddingLeft: left, paddingRight: right }}
      {...webProps}
    >
      <View className={`w-full flex-1 self-center ${isFullWidth ? 'max-w-[1280px]' : 'max-w-page'}`}>
        {children}
      </View>
      {hasAd && <AdSlot />}
    </View>
  );
}
