export { allPages } from '@docvault/protocol';
export type { Api } from './api/api';
export { coalesce } from './api/coalesce';
export type { Live } from './api/live';
export { createResource, type Resource, type ResourceState } from './api/resource';
export { pathOf, type CallOptions } from './api/transport';
export type * from './platform';
export type { Account } from './session/account';
export { createSession, type Session, type SessionState } from './session/session';
