export { checkDevice } from './keys/deviceCheck';
export { isLongEnough, MIN_PASSWORD_CHARACTERS } from './keys/password';
export type * from './platform';
export { searchEntries } from './search';
export type * from './types';
export { createVault } from './vault';
