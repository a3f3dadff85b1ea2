export * from './company';
export { SCREENS } from './native/hardware';
export * from './phone';
export * from './routes';
export * from './screen';
export * from './steps';
