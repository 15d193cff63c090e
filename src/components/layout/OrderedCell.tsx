/** A phone's screen reader follows the cells' positions, so FlashList's own cell will do. */
export const OrderedCell = undefined;
