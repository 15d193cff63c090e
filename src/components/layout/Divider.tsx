import type { ReactElement } from 'react';

import { Box } from '../elements/Box';

export function Divider(): ReactElement {
  return <Box className="ml-4 h-[0.5px] bg-divider" />;
}
