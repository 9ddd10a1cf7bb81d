export * from './account';
export * from './drive';
export * from './endpoint';
export * from './errors';
export * from './limits';
export * from './primitives';
export * from './realtime';
