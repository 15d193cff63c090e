const { Yoga } = globalThis.layoutTools;

// React Native keeps all of Yoga's departures from CSS.
const config = Yoga.Config.create();
config.setErrata(Yoga.ERRATA_ALL);
config.setPointScaleFactor(0);

const SIZE = /^(flex(Grow|Shrink|Basis)?|(min|max)?(width|height)|aspectRatio)$/i;
const SIDE = '(Left|Right|Top|Bottom|Start|End|Horizontal|Vertical)?';
const CHOICES = {
  alignContent: 'ALIGN',
  alignItems: 'ALIGN',
  alignSelf: 'ALIGN',
  flexDirection: 'FLEX_DIRECTION',
  flexWrap: 'WRAP',
  justifyContent: 'JUSTIFY',
  overflow: 'OVERFLOW',
};

const toSetter = (name) => `set${name[0].toUpperCase()}${name.slice(1)}`;
const toConstant = (kind, name = 'all') =>
  Yoga[`${kind}_${name.replace('nowrap', 'no-wrap').replace('-', '_').toUpperCase()}`];

function setStyle(node, name, value) {
  const spacing = name.match(`^(margin|padding)${SIDE}$`) ?? name.match(`^(border)${SIDE}Width$`);
  const gap = name.match(/^(row|column)?gap$/i);
  if (spacing) node[toSetter(spacing[1])](toConstant('EDGE', spacing[2]), value);
  else if (gap) node.setGap(toConstant('GUTTER', gap[1]), value);
  else if (SIZE.test(name)) node[toSetter(name)](value);
  else if (name in CHOICES) node[toSetter(name)](toConstant(CHOICES[name], value));
  else if (name === 'position') node.setPositionType(toConstant('POSITION_TYPE', value));
  else if (/^(left|right|top|bottom|start|end)$/.test(name))
    node.setPosition(toConstant('EDGE', name), value);
}

function createNode({ style, text, children }) {
  const node = Yoga.Node.create(config);
  for (const [name, value] of Object.entries(style)) if (value != null) setStyle(node, name, value);
  if (text) node.setMeasureFunc((room) => text.fit(Number.isNaN(room) ? Infinity : room));
  children.forEach((child, index) => node.insertChild(createNode(child), index));
  return node;
}

function readFrames(box, node) {
  const { left: x, top: y, width, height } = node.getComputedLayout();
  const inset = (edge) => node.getComputedPadding(edge) + node.getComputedBorder(edge);
  return {
    ...box,
    frame: { x, y, width, height },
    innerWidth: width - inset(Yoga.EDGE_LEFT) - inset(Yoga.EDGE_RIGHT),
    children: box.children.map((child, index) => readFrames(child, node.getChild(index))),
  };
}

/** The same boxes, each with its frame in its parent. The outermost is as large as it likes. */
export function layOut(box) {
  const node = createNode(box);
  node.calculateLayout(undefined, undefined);
  const placed = readFrames(box, node);
  node.freeRecursive();
  return placed;
}
