// Positions, trips, route history and places.
export * from './feed';
export * from './geo';
export * from './history';
export * from './places';
export * from './positions';
export * from './shapes';
export * from './state';
