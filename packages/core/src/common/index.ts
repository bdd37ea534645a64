// Shapes and helpers that every feature shares.
export * from './crud';
export * from './days';
export * from './fields';
export * from './lists';
export * from './live';
export * from './permissions';
export * from './route';
export * from './units';
