// Running simulated vehicles against a server.
export * from './enrolment';
export * from './reporting';
