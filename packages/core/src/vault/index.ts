export { checkDevice } from './keys/deviceCheck';
export { isLongEnough, MIN_PASSWORD_CHARACTERS } from './keys/password';
export type * from './contract/platform';
export { searchEntries } from './rules/search';
export type * from './contract/types';
export { createVault } from './vault';
