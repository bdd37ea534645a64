// JT/T 808 (2013 and 2019), its safety alarms, and the signalling half of JT/T 1078.
export * from './fields';
export * from './frame';
export * from './identity';
export * from './messages';
