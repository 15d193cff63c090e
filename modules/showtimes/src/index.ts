export * from './chains';
export * from './clock';
export * from './minutes';
export * from './records';
export * from './regions';
