// Teltonika Codec 8, 8 Extended and 16 over TCP.
export * from './elements';
export * from './packet';
export * from './record';
