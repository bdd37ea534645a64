// The JT/T 808 active-safety attachment flow: an alarm's files, sent on a connection of their own.
export * from './messages';
export * from './reader';
