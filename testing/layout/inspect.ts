import { act, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { registerCSS, setupAllComponents } from 'react-native-css-interop/test';

import { createWindowBox, listBoxes } from './boxes';
import { findFaults } from './faults';
import { layOut } from './yoga';

// Under Jest, NativeWind leaves class names alone until it is told otherwise.
setupAllComponents();
beforeEach(() => registerCSS(globalThis.layoutTools.css, { inlineRem: 16 }));

/** The faults of what is rendered, in a window of this size, once every `onLayout` has had its answer. */
export async function inspect(window) {
  const layOutWindow = () => layOut(createWindowBox(screen.UNSAFE_root, window));

  await act(async () => Dimensions.set({ window: { ...window, scale: 2 } }));
  await act(async () => {
    for (const { props, frame } of listBoxes(layOutWindow())) {
      props.onLayout?.({ nativeEvent: { layout: frame }, persist() {} });
    }
  });
  return findFaults(layOutWindow());
}
