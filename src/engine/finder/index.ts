export * from './matches';
export * from './questions';
export type * from './types';
