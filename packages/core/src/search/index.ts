export * from './answers';
export * from './results';
export { excerptOf } from './words';
