import type { ReactElement } from 'react';
import Svg, { type SvgProps } from 'react-native-svg';

export function FullWidthSvg(props: SvgProps): ReactElement {
  return <Svg width="100%" {...props} />;
}
