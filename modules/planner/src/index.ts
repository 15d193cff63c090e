export { type Day, prepareDay } from './day';
export { findPlans, hasPlans } from './plans';
export * from './types';
