// Simulated devices' connections to the server, one kind per protocol.
export { openHttpLink } from './http';
export * from './link';
