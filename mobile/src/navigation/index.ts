export { useCovered } from './Cover';
export { useGoBack, useLink, useNavigate, useOpenDetail, useReturnResult } from './hooks';
export { route, type RouteParams, type ScreenProps } from './routes';
