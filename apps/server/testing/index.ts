// What tests and benchmarks use to run the real server.
export * from './api-client';
export * from './organizations';
export * from './ports';
export * from './storage';
export * from './test-server';
export * from './mailbox';
export * from './postgres';
export * from './programs';
export * from './server-process';
