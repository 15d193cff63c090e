import { type ReactElement, useRef, useState } from 'react';
import { type LayoutChangeEvent, View } from 'react-native';
import Svg, { type SvgProps } from 'react-native-svg';

/** On a phone, shapes sized in percent keep their size after a fold or rotation, so a new width draws them anew. */
export function FullWidthSvg(props: SvgProps): ReactElement {
  const firstWidth = useRef<number>(null);
  const [growth, setGrowth] = useState(0);

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    if (firstWidth.current === null) firstWidth.current = layout.width;
    setGrowth(layout.width - firstWidth.current);
  }

  return (
    <View onLayout={handleLayout}>
      <Svg key={growth} width="100%" {...props} />
    </View>
  );
}
