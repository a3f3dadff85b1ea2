export * from './limits';
export * from './query';
export * from './result';
