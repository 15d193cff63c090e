import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Tappable } from '@/components/buttons/Tappable';
import { Box } from '@/components/elements/Box';
import { AppText } from '@/components/text/AppText';
import { Glyph } from '@/components/text/Glyph';
import { useBarHeights } from '@/hooks/useBarHeights';
import { useWindowShape } from '@/hooks/useWindowShape';
import { useWording } from '@/hooks/useWording';

import type { TabRoutes } from './routes';

const TABS = {
  PlanTab: { label: 'tabs.plan', glyph: 'film' },
  ArchiveTab: { label: 'tabs.archive', glyph: 'bookmark' },
  Settings: { label: 'tabs.settings', glyph: 'settings' },
} as const;

// iOS has no trait for a tab.
const ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

/** Made of the app's own control, so that a tab never takes the second tap of a sheet's last button. */
export function TabBar({ state, navigation }: Pick<BottomTabBarProps, 'state' | 'navigation'>): ReactElement {
  const { t } = useWording();
  const { tabBar } = useBarHeights();
  const { isWide, isSideways } = useWindowShape();
  const { bottom, left, right } = useSafeAreaInsets();

  // The event takes an open tab's stack back to its first screen.
  function handlePress(key: string, name: string, isOpen: boolean): void {
    navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
    if (!isOpen) navigation.navigate(name);
  }

  return (
    <Box
      role="tablist"
      className="flex-row border-t-[0.5px] border-divider bg-card"
      style={{ height: tabBar + bottom, paddingBottom: bottom, paddingLeft: left, paddingRight: right }}
    >
      {state.routes.map(({ key, name }, index) => {
        const { label, glyph } = TABS[name as keyof TabRoutes];
        const isOpen = index === state.index;
        const tone = isOpen ? 'accent' : 'secondary';
        return (
          <Tappable
            key={key}
            role={ROLE}
            aria-label={t(label)}
            aria-selected={isOpen}
            accessibilityShowsLargeContentViewer
            accessibilityLargeContentTitle={t(label)}
            className={`flex-1 items-center justify-center gap-x-2 ${isWide || isSideways ? 'flex-row' : 'flex-col'}`}
            onPress={() => handlePress(key, name, isOpen)}
          >
            <Glyph name={isOpen ? glyph : `${glyph}-outline`} size={25} tone={tone} />
            <AppText variant="tab" tone={tone} allowFontScaling={false}>
              {t(label)}
            </AppText>
          </Tappable>
        );
      })}
    </Box>
  );
}
