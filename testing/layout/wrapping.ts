// How many children stand on each line of a wrapping row, in Yoga and by the rules of CSS.
import { layOut } from './yoga';

const listInFlow = (row) => row.children.filter(({ style }) => style.position !== 'absolute');

function measureWantedWidth(box, room) {
  const toPoints = (size) => (typeof size === 'string' ? (parseFloat(size) * room) / 100 : size);
  const { flex, flexBasis = flex > 0 ? 0 : undefined, width, minWidth = 0, maxWidth = Infinity } = box.style;
  const { marginLeft = 0, marginRight = 0 } = box.style;
  const basis = [flexBasis, width].map(toPoints).find(Number.isFinite) ?? layOut(box).frame.width;
  const margins = (toPoints(marginLeft) || 0) + (toPoints(marginRight) || 0);
  return Math.max(toPoints(minWidth), Math.min(basis, toPoints(maxWidth))) + margins;
}

export function countByCss(row) {
  const gap = row.style.columnGap ?? row.style.gap ?? 0;
  const counts = [];
  let used = Infinity;
  for (const child of listInFlow(row)) {
    const width = measureWantedWidth(child, row.innerWidth);
    const fits = used + gap + width <= row.innerWidth + 0.001;
    used = fits ? used + gap + width : width;
    counts.push(fits ? counts.pop() + 1 : 1);
  }
  return counts;
}

export function countByYoga(row) {
  const counts = [];
  let bottom = -Infinity;
  for (const { frame } of listInFlow(row)) {
    counts.push(frame.y < bottom - 0.01 ? counts.pop() + 1 : 1);
    bottom = Math.max(bottom, frame.y + frame.height);
  }
  return counts;
}
