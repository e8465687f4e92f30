// A browser has no keychain.
export { preference as secret } from './preferences';
