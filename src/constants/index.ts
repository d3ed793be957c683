export * from './limits';
export * from './timing';
