// An entry point of its own, so that the phone's bundle holds none of this.
export * from './cellText';
export * from './columns';
export * from './definitions';
export * from './formulas';
export * from './notices';
export * from './rebalancing';
