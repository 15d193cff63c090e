import { createNavigatorFactory } from '@react-navigation/native';

import { PlainStack } from './web/PlainStack';
import { PlainTabs } from './web/PlainTabs';

// A browser gets no transitions or swipes from React Navigation, so it uses the routers without the views for those.
export const Stack = createNavigatorFactory(PlainStack)();
export const Tabs = createNavigatorFactory(PlainTabs)();

export const SHEET_OPTIONS = { isSheet: true };

export function useStackOptions(): object {
  return {};
}
