import { listBoxes } from './boxes';
import { countByCss, countByYoga } from './wrapping';

const MIN_TARGET = 44;
const MAX_TEXT_SCALE = 2;
const MIN_SCROLLER_HEIGHT = 120;
const SLACK = 0.5;

// A word longer than this has to break somewhere on a small phone.
const ROOMY_WIDTH = 200;

const AXES = {
  x: { size: 'width', margins: ['marginLeft', 'marginRight'] },
  y: { size: 'height', margins: ['marginTop', 'marginBottom'] },
};

const isControl = ({ type, props }) => type === 'TextInput' || (props.accessible && props.onClick);
const toSize = ({ width, height }) => `${Math.round(width)}×${Math.round(height)}`;

function sticksOut({ frame, style }, parent, axis) {
  const { size, margins } = AXES[axis];
  const [before, after] = margins.map((name) => (style[name] < 0 ? -style[name] : 0) + SLACK);
  return frame[axis] < -before || frame[axis] + frame[size] > parent.frame[size] + after;
}

function overlap(a, b) {
  return Object.entries(AXES).every(
    ([axis, { size }]) => a[axis] + SLACK < b[axis] + b[size] && b[axis] + SLACK < a[axis] + a[size],
  );
}

/** Each takes a box, its parent and the window, and says what is wrong, if anything. */
const RULES = [
  ({ text, frame }) =>
    text && frame.width + SLACK < Math.min(text.leastWidth, ROOMY_WIDTH) && 'is squeezed: a word breaks',
  ({ text, frame, innerWidth }) => text && text.fit(innerWidth).height > frame.height + SLACK && 'is cut off',
  ({ text }) => text?.scale > MAX_TEXT_SCALE && 'grows past 200%',
  (box, { children }) =>
    box.text &&
    children.some((other) => other !== box && other.text && overlap(box.frame, other.frame)) &&
    'overlaps another text',
  (box, parent) =>
    (box.style.position !== 'absolute' || box.text) &&
    Object.keys(AXES).some((axis) => axis !== parent.scrolls && sticksOut(box, parent, axis)) &&
    `overflows its ${toSize(parent.frame)} parent`,
  (box) =>
    isControl(box) && Math.min(box.frame.width, box.frame.height) + SLACK < MIN_TARGET && 'is a small target',
  (box, _parent, window) =>
    isControl(box) && box.frame.width > window.frame.width && 'is wider than the screen',
  ({ scrolls, frame, children }) =>
    scrolls === 'y' &&
    frame.height + SLACK < Math.min(children[0].frame.height, MIN_SCROLLER_HEIGHT) &&
    'has too little room to scroll in',
  (box) => {
    if (box.style.flexWrap !== 'wrap') return false;
    const [yoga, css] = [countByYoga(box), countByCss(box)].map((counts) => counts.join('+'));
    return yoga !== css && `wraps as ${yoga} on a phone, but as ${css} in a browser`;
  },
];

function describe(box) {
  const names = listBoxes(box).map(({ props, text }) => props.accessibilityLabel ?? text?.content);
  return `“${[...new Set(names.filter(Boolean))].join(' | ').slice(0, 70)}” (${toSize(box.frame)})`;
}

export function findFaults(window) {
  const faults = listBoxes(window).flatMap((parent) =>
    parent.children.flatMap((box) =>
      RULES.map((rule) => rule(box, parent, window))
        .filter(Boolean)
        .map((fault) => `${describe(box)} ${fault}`),
    ),
  );
  return [...new Set(faults)];
}
