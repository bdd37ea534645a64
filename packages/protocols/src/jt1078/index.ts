// JT/T 1078 media connections: packets both ways, and their reassembly into timed frames.
export * from './frame-assembler';
export * from './media-packet';
export * from './media-reader';
export * from './media-writer';
