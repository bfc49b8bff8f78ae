export * from './expense';
export * from './fields';
export * from './health';
export * from './medication';
export * from './memories';
export * from './pet';
export * from './settings';
