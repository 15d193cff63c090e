import './elements.css';

import type { ReactElement } from 'react';

import type { BoxProps } from './Box';

export function Box({ className = '', testID, ...props }: BoxProps): ReactElement {
  return <div className={`box ${className}`} data-testid={testID} {...props} />;
}
