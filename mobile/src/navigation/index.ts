export { useCovered } from './Cover';
export { useAnswer, useBack, useGo, useLink, useOpenDetail } from './hooks';
export { route, type RouteParams, type ScreenProps } from './routes';
