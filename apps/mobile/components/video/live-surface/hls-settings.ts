// How hls.js is set up for live cameras. The benchmark uses the same settings.
export const hlsSettings = {
  /** Fragmented MP4 is passed straight through, so a worker would only delay the start. */
  enableWorker: false,
  backBufferLength: 10,
  /** After a stall, plays a little fast until it is live again. */
  maxLiveSyncPlaybackRate: 1.25,
  /** The default adds a second of delay for every stall, for good. */
  liveSyncOnStallIncrease: 0.2,
};
