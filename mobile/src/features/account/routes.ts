import { route } from '@/navigation';

import { ProfileEditor } from './ProfileEditor';
import { SignInAgainScreen } from './SignInScreen';

declare module '@/navigation/routes' {
  interface RouteParams {
    SignInAgain: undefined;
    Profile: undefined;
  }
}

export const signInAgainRoute = route('SignInAgain', SignInAgainScreen, {
  title: 'Sign in again',
  path: 'sign-in-again',
  presentation: 'modal',
});

export const accountRoutes = [
  signInAgainRoute,
  route('Profile', ProfileEditor, {
    title: 'Profile',
    path: 'profile',
    over: 'settings',
    presentation: 'modal',
  }),
];
