import './elements.css';

import type { MouseEvent, ReactElement } from 'react';

import type { PlainButtonProps } from './PlainButton';

export function PlainButton({
  ref,
  ...props
}: PlainButtonProps<HTMLButtonElement, MouseEvent>): ReactElement {
  return (
    <button
      ref={ref}
      type="button"
      role={props.role}
      aria-busy={props['aria-busy']}
      aria-checked={props['aria-checked']}
      aria-describedby={props['aria-describedby']}
      aria-expanded={props['aria-expanded']}
      aria-label={props['aria-label']}
      aria-selected={props['aria-selected']}
      data-testid={props.testID}
      disabled={props.disabled}
      className={`box plain-button ${props.className}`}
      style={props.style}
      onClick={props.onPress}
    >
      {props.children}
    </button>
  );
}
