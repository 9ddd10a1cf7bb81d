export { contentOf } from './device/entries';
export { checkDevice } from './keys/deviceCheck';
export { checkNewPassword, MIN_PASSWORD_CHARACTERS } from './keys/password';
export type * from './contract/platform';
export { asSettled, conflictsAmong, isTooLarge } from './rules/conflicts';
export { exportable, type Exportable } from './rules/exportable';
export { searchEntries } from './rules/search';
export type * from './contract/types';
export { createVault } from './vault';
