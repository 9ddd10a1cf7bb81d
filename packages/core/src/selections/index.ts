export * from './bulk';
export * from './handOver';
