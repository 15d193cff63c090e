import {
  type ReactElement,
  type ReactNode,
  type RefObject,
  useEffect,
  useEffectEvent,
  useLayoutEffect,
} from 'react';

import { useGuardedLayout } from '@/hooks/useGuardedLayout';

type OrderedCellProps = {
  ref: RefObject<HTMLDivElement>;
  index: number;
  style: { top: number };
  children: ReactNode;
  onLayout: (event: { nativeEvent: { layout: { width: number; height: number } } }) => void;
};

// Moving an element takes its focus away, so the others move around the focused one.
function sortCells(parent: HTMLElement): void {
  const cells = ([...parent.children] as HTMLElement[]).sort(
    (a, b) => parseFloat(a.style.top) - parseFloat(b.style.top),
  );
  const focused = cells.findIndex((cell) => cell.contains(document.activeElement));
  const fixed = focused < 0 ? Math.floor(cells.length / 2) : focused;
  for (let i = fixed + 1; i < cells.length; i++) {
    if (cells[i - 1]!.nextSibling !== cells[i]) cells[i - 1]!.after(cells[i]!);
  }
  for (let i = fixed - 1; i >= 0; i--) {
    if (cells[i + 1]!.previousSibling !== cells[i]) cells[i + 1]!.before(cells[i]!);
  }
}

/** FlashList reuses cells in any order, while Tab and screen readers follow the document's. */
export function OrderedCell({ ref, index, onLayout, ...props }: OrderedCellProps): ReactElement {
  const reportLayout = useGuardedLayout(index, onLayout);
  const handleResize = useEffectEvent(({ clientWidth: width, clientHeight: height }: Element) =>
    reportLayout({ nativeEvent: { layout: { width, height } } }),
  );

  const { top } = props.style;

  useLayoutEffect(() => sortCells(ref.current.parentElement!), [ref, top]);

  // A View's onLayout would also measure each of its ancestors.
  useEffect(() => {
    const cell = ref.current;
    const observer = new ResizeObserver(() => handleResize(cell));
    observer.observe(cell);
    return () => observer.disconnect();
  }, [ref]);

  // With this cell in the middle, the next one is drawn before Tab looks for it.
  function handleFocus(): void {
    if (ref.current.querySelector(':focus-visible')) ref.current.scrollIntoView({ block: 'center' });
  }

  return <div ref={ref} className="box" onFocus={handleFocus} {...props} />;
}
