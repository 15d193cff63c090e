import {
  getStateFromPath,
  type NavigationState,
  type PartialState,
  StackRouter,
  type StackRouterOptions,
} from '@react-navigation/native';

import { LINKING } from '../routes';

function leadsThrough(
  state: NavigationState | PartialState<NavigationState> | undefined,
  name: string,
): boolean {
  const route = state?.routes.at(-1);
  return route !== undefined && (route.name === name || leadsThrough(route.state, name));
}

/** The browser's Back reaches the innermost stack first, even when it returns to another tab. The address tells which. */
export function createStackRouter(options: StackRouterOptions): ReturnType<typeof StackRouter> {
  const router = StackRouter(options);

  return {
    ...router,
    getStateForAction(state, action, config) {
      const below = state.routes.at(-2);
      const isBrowserBack = action.type === 'GO_BACK' && action.source === undefined;
      if (
        below &&
        isBrowserBack &&
        !leadsThrough(getStateFromPath(location.pathname, LINKING.config), below.name)
      ) {
        return null;
      }
      return router.getStateForAction(state, action, config);
    },
  };
}
