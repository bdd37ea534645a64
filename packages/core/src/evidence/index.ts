// Incidents as evidence: an event together with its footage, track and history.
export * from './readings';
export * from './routes';
