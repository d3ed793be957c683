export * from './metrics';
export * from './navigation-theme';
export * from './palette-context';
export * from './palettes';
export * from './typography';
