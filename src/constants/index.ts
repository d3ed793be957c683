export * from './limits';
export * from './options';
export * from './timing';
