// Talking to the server.
export * from './cache';
export * from './client';
export * from './errors';
export * from './hooks';
export * from './live';
