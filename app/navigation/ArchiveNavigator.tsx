import type { ReactElement } from 'react';

import { ArchiveScreen } from '../screens/ArchiveScreen';
import { CompareScreen } from '../screens/CompareScreen';
import { SavedPlanScreen } from '../screens/SavedPlanScreen';
import { Stack, useStackOptions } from './navigators';

export function ArchiveNavigator(): ReactElement {
  return (
    <Stack.Navigator screenOptions={useStackOptions()}>
      <Stack.Screen name="Archive" component={ArchiveScreen} />
      <Stack.Screen name="SavedPlan" component={SavedPlanScreen} />
      <Stack.Screen name="Compare" component={CompareScreen} />
    </Stack.Navigator>
  );
}
