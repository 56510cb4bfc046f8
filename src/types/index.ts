export type * from './job';
export type * from './notice';
export type * from './result';
export type * from './settings';
