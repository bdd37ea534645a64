// The rules that turn position reports into trips, stops and totals; see docs/tracking-rules.md.
export { STOP_AFTER_MS } from './drive';
export * from './follower';
export { type Logbook, logReport, newLogbook } from './logbook';
export * from './outlook';
export * from './periods';
export * from './route';
export { type Segment, segmentAt } from './segments';
export type { PeriodAt, Tally } from './tally';
export * from './visits';
export * from './ignition';
