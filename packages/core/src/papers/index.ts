export * from './filing';
export * from './form';
export * from './papers';
export * from './typedAmount';
