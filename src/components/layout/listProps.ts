import { OrderedCell } from './OrderedCell';

/** For every FlashList: new data never shifts the scroll, and few rows are drawn ahead, as each change redraws them. */
export const LIST_PROPS = {
  maintainVisibleContentPosition: { disabled: true },
  drawDistance: 60,

  // By default a new list draws two rows at a time, and lays itself out after each pair.
  overrideProps: { initialDrawBatchSize: 20 },
  CellRendererComponent: OrderedCell,
};
