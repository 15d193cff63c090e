import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { CrashScreen } from '@/components/feedback/CrashScreen';
import { ToastHost } from '@/components/feedback/ToastHost';
import { useStartUp } from '@/hooks/useStartUp';
import { ThemeProvider } from '@/providers/ThemeProvider';
import { WordingProvider } from '@/providers/WordingProvider';

import { RootNavigator } from './navigation/RootNavigator';

export function App(): ReactElement | null {
  const isReady = useStartUp();
  const [hasCrashed, setHasCrashed] = useState(false);
  if (!isReady) return null;

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <ThemeProvider>
          <StatusBar style="auto" />
          <WordingProvider>
            <ErrorBoundary FallbackComponent={CrashScreen} onReset={() => setHasCrashed(true)}>
              <RootNavigator startsAtHome={hasCrashed} />
              <ToastHost />
            </ErrorBoundary>
          </WordingProvider>
        </ThemeProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
