export * from './client';
export * from './program';
export * from './server';
export * from './socket';
export * from './storage';
