export { useCovered } from './Cover';
export { useAnswer, useAsk, useBack, useGo, useOpenDetail } from './hooks';
export { route, type RouteParams, type ScreenProps } from './routes';
