import { fireEvent, render, screen } from '@testing-library/react-native';
import { Rect } from 'react-native-svg';

import { Timeline } from '../../plans/PlanCard/Timeline';

test('a timeline’s shapes are made anew when its width changes, and only then', () => {
  render(<Timeline stops={[]} axis={{ start: 600, end: 840 }} />);
  const shapes = [screen.UNSAFE_getByType(Rect).instance];
  for (const width of [330, 330, 500, 330]) {
    fireEvent(screen.UNSAFE_getByType(Rect), 'layout', { nativeEvent: { layout: { width } } });
    shapes.push(screen.UNSAFE_getByType(Rect).instance);
  }
  expect(shapes.map((shape) => shapes.indexOf(shape))).toEqual([0, 0, 0, 3, 4]);
});
