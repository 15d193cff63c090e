import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import { Layer } from '@/components/layout/Layer';

import { SettingsScreen } from '../screens/SettingsScreen';
import { ArchiveNavigator } from './ArchiveNavigator';
import { Tabs } from './navigators';
import { PlanNavigator } from './PlanNavigator';
import { TabBar } from './TabBar';

// A browser's Back retraces every step; Android's goes to the first tab.
const BACK_BEHAVIOR = Platform.OS === 'web' ? 'fullHistory' : 'firstRoute';

export function TabNavigator(): ReactElement {
  return (
    <Layer>
      <Tabs.Navigator
        backBehavior={BACK_BEHAVIOR}
        screenOptions={{ headerShown: false }}
        tabBar={(props) => <TabBar {...props} />}
      >
        <Tabs.Screen name="PlanTab" component={PlanNavigator} />
        <Tabs.Screen name="ArchiveTab" component={ArchiveNavigator} />
        <Tabs.Screen name="Settings" component={SettingsScreen} />
      </Tabs.Navigator>
    </Layer>
  );
}
