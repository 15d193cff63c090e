import { useFlashListContext } from '@shopify/flash-list';

/** FlashList throws, outside any error boundary, at a layout event for a row that the list has since lost. */
export function useGuardedLayout<Event>(
  index: number,
  onLayout?: (event: Event) => void,
): (event: Event) => void {
  const list = useFlashListContext();

  return (event) => list?.getRef()?.getLayout(index) && onLayout?.(event);
}
