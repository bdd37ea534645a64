// Live video: the fleet's cameras and their status, and viewers' streams.
export * from './cameras';
export * from './streams';
