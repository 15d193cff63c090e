import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ErrorBoundary } from '@/components/feedback/ErrorBoundary';
import { ToastHost } from '@/components/feedback/ToastHost';
import { Theme } from '@/components/layout/Theme';
import { Translation } from '@/components/layout/Translation';
import { useStartUp } from '@/hooks/useStartUp';

import { RootNavigator } from './navigation/RootNavigator';

export function App(): ReactElement | null {
  const isReady = useStartUp();
  const [hasCrashed, setHasCrashed] = useState(false);
  if (!isReady) return null;

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <Theme>
          <StatusBar style="auto" />
          <Translation>
            <ErrorBoundary onRestart={() => setHasCrashed(true)}>
              <RootNavigator startsAtHome={hasCrashed} />
              <ToastHost />
            </ErrorBoundary>
          </Translation>
        </Theme>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
