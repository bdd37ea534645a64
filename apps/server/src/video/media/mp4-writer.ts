// Writes one video track to an MP4 file, a packet at a time and without re-encoding.
import {
  EncodedVideoPacketSource,
  FilePathTarget,
  Logging,
  LogLevel,
  Mp4OutputFormat,
  Output,
  type EncodedPacket,
  type VideoCodec,
  type VideoTrackMetadata,
} from 'mediabunny';

// It would print its remarks on a device's file into the server's structured log.
Logging.level = LogLevel.Silent;

export interface Mp4Writer {
  add(packet: EncodedPacket): Promise<void>;
  finish(): Promise<void>;
  /** Frees the file, unless it is finished already. */
  abandon(): Promise<void>;
}

const WRITE_BUFFER_BYTES = 1024 * 1024;

/** With `maximumPacketCount`, room is kept for the index at the front: the file starts fast. */
export async function openMp4(
  path: string,
  codec: VideoCodec,
  decoderConfig: VideoDecoderConfig,
  track: VideoTrackMetadata = {},
): Promise<Mp4Writer> {
  const output = new Output({
    format: new Mp4OutputFormat({ fastStart: track.maximumPacketCount ? 'reserve' : false }),
    target: new FilePathTarget(path, { chunkSize: WRITE_BUFFER_BYTES }),
  });
  const source = new EncodedVideoPacketSource(codec);
  output.addVideoTrack(source, track);
  await output.start();
  return {
    add: (packet) => source.add(packet, { decoderConfig }),
    finish: () => output.finalize(),
    abandon: async () => (output.state === 'started' ? output.cancel() : undefined),
  };
}
