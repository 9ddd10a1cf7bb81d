export * from './papers';
export * from './typedAmount';
