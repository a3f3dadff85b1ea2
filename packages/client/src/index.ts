export { Auth } from './auth';
export {
  type AuthState,
  type Challenge,
  isSamePerson,
  type Person,
  type SecretStorage,
} from './authStore';
export * from './changeSocket';
export * from './http';
export { refresh, type SignedSession } from './session';
