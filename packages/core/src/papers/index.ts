export * from './drafts';
export * from './form';
export * from './papers';
export * from './typedAmount';
