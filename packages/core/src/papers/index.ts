export { totalsOf } from '../basics/totals';
export * from './dates';
export * from './drafts';
export * from './finder';
export * from './form';
export * from './papers';
export * from './typedAmount';
