export { type Day, prepareDay } from './day';
export { placeMeal } from './meals';
export { findPlans, hasPlans } from './plans';
export * from './types';
