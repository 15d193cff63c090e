import { TabRouter, useNavigationBuilder } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useState } from 'react';

import { Box } from '@/components/elements/Box';

import { RouteBox } from './RouteBox';

type PlainTabsProps = { children: ReactNode; tabBar: (props: object) => ReactNode };

export function PlainTabs({ tabBar, ...props }: PlainTabsProps): ReactElement {
  const { state, descriptors, navigation, render } = useNavigationBuilder(TabRouter, props);
  const [visited, setVisited] = useState([state.index]);
  if (!visited.includes(state.index)) setVisited([...visited, state.index]);

  return render(
    <>
      <Box className="flex-1">
        {state.routes.map(({ key }, index) => {
          const isOpen = index === state.index;
          return (
            visited.includes(index) && (
              <RouteBox key={key} isOpen={isOpen} className={isOpen ? '' : 'invisible'}>
                {descriptors[key]!.render()}
              </RouteBox>
            )
          );
        })}
      </Box>
      {tabBar({ state, navigation })}
    </>,
  );
}
