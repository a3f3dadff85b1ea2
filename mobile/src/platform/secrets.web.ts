export { browserSecrets as secrets } from '@mbi/client/src/browserSecrets';
