// What tests and benchmarks use to run the real server.
export * from './api-client';
export * from './certificates';
export * from './live-connection';
export * from './mailbox';
export * from './organizations';
export * from './ports';
export * from './postgres';
export * from './programs';
export * from './server-process';
export * from './storage';
export * from './test-server';
