export { inBatches } from './api/coalesce';
export type { Resource, ResourceState } from './api/resource';
export type * from './basics/platform';
export type { Account, Identity } from './session/account';
export { createSession } from './session/session';
