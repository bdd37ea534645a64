// What tests and benchmarks use to run the real server.
export { apiClient, type ApiClient } from '@fleet/simulator/api';
export * from './balancer';
export * from './cable';
export * from './certificates';
export * from './live-connection';
export * from './mailbox';
export * from './memory';
export * from './object-store';
export * from './organizations';
export * from './ports';
export * from './postgres';
export * from './programs';
export * from './server-process';
export * from './storage';
export * from './test-server';
