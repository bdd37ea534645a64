// Live video in an MPEG transport stream (ISO/IEC 13818-1). Audio and other streams are skipped.
export * from './reader';
export * from './writer';
