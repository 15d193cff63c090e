import type { LinkingOptions, NavigatorScreenParams } from '@react-navigation/native';
import type { StackScreenProps } from '@react-navigation/stack';

type PlanRoutes = { Home: undefined; Results: undefined; Detail: undefined };

/** `ids` is a comma-separated list, so that it survives in a URL. */
type ArchiveRoutes = { Archive: undefined; SavedPlan: { id: string }; Compare: { ids: string } };

export type TabRoutes = {
  PlanTab: NavigatorScreenParams<PlanRoutes>;
  ArchiveTab: NavigatorScreenParams<ArchiveRoutes>;
  Settings: undefined;
};

type RootRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes>;
  CinemaSearch: undefined;
  Details: { over: 'results' } | undefined;
  Films: undefined;
  ChangeFilm: { filmId: string } | undefined;
};

export type StackRoutes = PlanRoutes & ArchiveRoutes & RootRoutes;

export type ScreenProps<Name extends keyof StackRoutes> = StackScreenProps<StackRoutes, Name>;

/** The way to Results from another tab or a sheet. A navigator follows each such object only once. */
export function createResultsRoute(): RootRoutes['Tabs'] {
  return { screen: 'PlanTab', params: { screen: 'Results', initial: false, pop: true } };
}

/** Gives each screen a web address, and so the browser's Back button. */
export const LINKING: LinkingOptions<RootRoutes> = {
  prefixes: [],
  config: {
    initialRouteName: 'Tabs',
    screens: {
      Tabs: {
        screens: {
          PlanTab: {
            initialRouteName: 'Home',
            screens: { Home: '', Results: 'results', Detail: 'results/plan' },
          },
          ArchiveTab: {
            initialRouteName: 'Archive',
            screens: { Archive: 'archive', SavedPlan: 'archive/plan/:id', Compare: 'archive/compare/:ids' },
          },
          Settings: 'settings',
        },
      },
      CinemaSearch: 'cinemas',
      Details: 'details',
      Films: 'films',
      ChangeFilm: 'change',
    },
  },
};
