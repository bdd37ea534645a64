// The numbers that reading and writing a transport stream share.
export const PACKET_BYTES = 188;
export const SYNC_BYTE = 0x47;
export const TICKS_PER_MS = 90;
export const streamTypes = { avc: 0x1b, hevc: 0x24 } as const;
