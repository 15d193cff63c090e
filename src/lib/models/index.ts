export * from './plan';
export * from './settings';
export * from './snapshot';
export * from './tuning';
