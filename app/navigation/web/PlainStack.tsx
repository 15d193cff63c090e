import { StackActions, useNavigationBuilder } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useEffect } from 'react';

import { Box } from '@/components/elements/Box';

import { createStackRouter } from './createStackRouter';
import { RouteBox } from './RouteBox';

type PlainStackProps = { children: ReactNode };

export function PlainStack(props: PlainStackProps): ReactElement {
  const { state, descriptors, navigation, render } = useNavigationBuilder(createStackRouter, props);

  // A tap on the open tab goes back to its first screen.
  useEffect(() => {
    if (state.index === 0) return;
    return navigation.addListener?.('tabPress', () => {
      if (navigation.isFocused()) navigation.dispatch({ ...StackActions.popToTop(), target: state.key });
    });
  }, [navigation, state.index, state.key]);

  return render(
    <Box className="flex-1">
      {state.routes.map(({ key }, index) => {
        const route = descriptors[key]!;
        const shade = 'isSheet' in route.options ? 'bg-shade' : '';
        return (
          <RouteBox key={key} isOpen={index === state.index} className={shade}>
            {route.render()}
          </RouteBox>
        );
      })}
    </Box>,
  );
}
