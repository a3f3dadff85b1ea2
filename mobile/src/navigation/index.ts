export { useGoBack, useNavigate, useOpenDetail, useReturnResult } from './hooks';
export { type EditorResult, type RouteParams, type ScreenProps, tabRouteOf } from './routes';
