// JT/T 808 (2013 and 2019), its safety alarms, and the signalling half of JT/T 1078.
export * from './alarm-codes';
export * from './commands';
export * from './extras';
export * from './fields';
export * from './frame';
export * from './identity';
export * from './media';
export * from './messages';
export * from './position';
export * from './safety-item';
export * from './session';
export * from './split';
