import './elements.css';

import type { ReactElement } from 'react';

import type { PlainTextProps } from './PlainText';

export function PlainText(props: PlainTextProps): ReactElement {
  const { className = '', numberOfLines, style } = props;
  const cut = numberOfLines === 1 ? 'one-line' : 'few-lines';

  return (
    <span
      id={props.id}
      role={props.role}
      aria-hidden={props['aria-hidden']}
      aria-level={props['aria-level']}
      aria-live={props['aria-live']}
      className={`plain-text ${numberOfLines ? cut : ''} ${className}`}
      style={numberOfLines ? { ...style, WebkitLineClamp: numberOfLines } : style}
    >
      {props.children}
    </span>
  );
}
