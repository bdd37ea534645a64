// Running simulated vehicles against a server.
export * from './enrollment';
export * from './reporting';
