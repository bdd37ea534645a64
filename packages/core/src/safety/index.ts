// Safety events, their workflow, alert rules and driver scores.
export * from './events';
export * from './labels';
export * from './notes';
export * from './rules';
export * from './score';
export * from './scorecards';
export * from './workflow';
