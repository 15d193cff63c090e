import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { usePalette } from '@/hooks/usePalette';
import { useWording } from '@/hooks/useWording';

import { ChangeFilmSheet } from '../sheets/ChangeFilmSheet';
import { CinemaSearchSheet } from '../sheets/CinemaSearchSheet';
import { DetailsSheet } from '../sheets/DetailsSheet';
import { FilmsSheet } from '../sheets/FilmsSheet';
import { SHEET_OPTIONS, Stack, useStackOptions } from './navigators';
import { LINKING } from './routes';
import { TabNavigator } from './TabNavigator';

/** After a crash, the address still names the screen that crashed: `startsAtHome` ignores it. */
type RootNavigatorProps = { startsAtHome: boolean };

export function RootNavigator({ startsAtHome }: RootNavigatorProps): ReactElement {
  const { t } = useWording();
  const { accent, page, card, label, divider } = usePalette();
  const stackOptions = useStackOptions();

  const colors = {
    ...DefaultTheme.colors,
    primary: accent,
    background: page,
    card,
    text: label,
    border: divider,
  };

  return (
    <NavigationContainer
      linking={LINKING}
      initialState={startsAtHome ? { routes: [{ name: 'Tabs' }] } : undefined}
      theme={{ ...DefaultTheme, colors }}
      documentTitle={{ formatter: () => t('appName') }}
    >
      <Stack.Navigator screenOptions={stackOptions}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Group screenOptions={SHEET_OPTIONS}>
          <Stack.Screen name="CinemaSearch" component={CinemaSearchSheet} />
          <Stack.Screen name="Details" component={DetailsSheet} />
          <Stack.Screen name="Films" component={FilmsSheet} />
          <Stack.Screen name="ChangeFilm" component={ChangeFilmSheet} />
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
