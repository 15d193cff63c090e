// Turns the rendered app into plain boxes, with the styles that React Native would hand to Yoga.
import { StyleSheet } from 'react-native';

import { createText } from './text';

const flatten = (...styles) => StyleSheet.flatten(styles);

// The preset's ScrollView leaves out the real one's base style and content style.
function toScroller(box, { horizontal, style, contentContainerStyle }) {
  const flexDirection = horizontal ? 'row' : 'column';
  return {
    ...box,
    scrolls: horizontal ? 'x' : 'y',
    style: flatten({ flexGrow: 1, flexShrink: 1, flexDirection, overflow: 'scroll' }, style),
    children: [{ ...box.children.at(-1), style: flatten({ flexDirection }, contentContainerStyle) }],
  };
}

/** The boxes of an element. Covered routes are left out, and a modal's content is added to `modals`. */
function toBoxes(element, fontScale, modals) {
  if (typeof element === 'string') return [];
  const { type, props } = element;
  const listChildren = () => element.children.flatMap((child) => toBoxes(child, fontScale, modals));
  if (typeof type !== 'string') return listChildren();

  const box = { type, props, style: flatten(props.style), children: [] };
  if (props.inert || box.style.display === 'none') return [];
  if (type === 'Text' || type === 'TextInput') return [{ ...box, text: createText(element, fontScale) }];
  if (type === 'RNSVGSvgView') return [box];

  box.children = listChildren();
  if (type === 'RCTScrollView') return [toScroller(box, props)];
  if (type !== 'Modal') return [box];
  modals.push({ ...box, style: StyleSheet.absoluteFill });
  return [];
}

export function createWindowBox(root, { width, height, fontScale }) {
  const modals = [];
  const children = toBoxes(root, fontScale, modals);
  return { props: {}, style: { width, height }, children: [...children, ...modals] };
}

export const listBoxes = (box) => [box, ...box.children.flatMap(listBoxes)];
