/** A phone's screen reader follows the cells' positions, so they need no sorting. */
export { GuardedCell as OrderedCell } from './GuardedCell';
