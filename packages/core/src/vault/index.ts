export { isLongEnough, MIN_PASSWORD_CHARACTERS } from './password';
export type * from './platform';
export { searchEntries } from './search';
export type * from './types';
