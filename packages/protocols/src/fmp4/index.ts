// Fragmented MP4 (ISO/IEC 14496-12) with one video track, cut at any frame, as live HLS needs.
export * from './fragment';
export * from './init-segment';
