// What tests and benchmarks use to run the real server.
export * from './api-client';
export * from './balancer';
export * from './cable';
export * from './certificates';
export * from './live-connection';
export * from './mailbox';
export * from './object-store';
export * from './organizations';
export { freePorts } from '@fleet/server/platform';
export * from './postgres';
export * from './programs';
export * from './server-process';
export * from './storage';
export * from './test-server';
