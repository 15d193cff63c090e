import { type BottomTabNavigationOptions, createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Layer } from '@/components/layout/Layer';
import { Glyph } from '@/components/text/Glyph';
import { useBarHeights } from '@/hooks/useBarHeights';
import { usePalette } from '@/hooks/usePalette';
import { useWording } from '@/hooks/useWording';

import { SettingsScreen } from '../screens/SettingsScreen';
import { ArchiveNavigator } from './ArchiveNavigator';
import { PlanNavigator } from './PlanNavigator';
import type { TabRoutes } from './routes';
import { TabButton } from './TabButton';

const Tabs = createBottomTabNavigator<TabRoutes>();

// A browser's Back retraces every step; Android's goes to the first tab.
const BACK_BEHAVIOR = Platform.OS === 'web' ? 'fullHistory' : 'firstRoute';

function describeTab(title: string, glyph: 'film' | 'bookmark' | 'settings'): BottomTabNavigationOptions {
  return {
    title,
    tabBarAccessibilityLabel: title,
    tabBarIcon: ({ focused, size }) => (
      <Glyph
        name={focused ? glyph : `${glyph}-outline`}
        size={size}
        tone={focused ? 'accent' : 'secondary'}
      />
    ),
  };
}

export function TabNavigator(): ReactElement {
  const { t } = useWording();
  const { secondary } = usePalette();
  const { tabBar } = useBarHeights();
  const { bottom } = useSafeAreaInsets();

  return (
    <Layer>
      <Tabs.Navigator
        backBehavior={BACK_BEHAVIOR}
        screenOptions={{
          headerShown: false,
          tabBarInactiveTintColor: secondary,
          tabBarAllowFontScaling: false,
          tabBarLabelStyle: { fontSize: 12, lineHeight: 16 },
          tabBarStyle: { height: tabBar + bottom },
          tabBarButton: (props) => <TabButton {...props} />,
        }}
      >
        <Tabs.Screen name="PlanTab" component={PlanNavigator} options={describeTab(t('tabs.plan'), 'film')} />
        <Tabs.Screen
          name="ArchiveTab"
          component={ArchiveNavigator}
          options={describeTab(t('tabs.archive'), 'bookmark')}
        />
        <Tabs.Screen
          name="Settings"
          component={SettingsScreen}
          options={describeTab(t('tabs.settings'), 'settings')}
        />
      </Tabs.Navigator>
    </Layer>
  );
}
