// One JT/T 1078 connection on the live port. It may carry several channels of one device.
import { SECOND } from '@fleet/core/common';
import {
  FrameAssembler,
  MediaFramingError,
  MediaPacketReader,
  possibleSources,
  SOURCE_BYTES,
  type MediaPacket,
} from '@fleet/protocols/jt1078';
import type { KnownDevice } from '@fleet/server/fleet';
import type { UplinkSink } from '@fleet/server/streaming';
import type { GatewayFeatures } from '../features';
import { deviceOfPhone } from '../footage/sender';
import type { DeviceConnection, Session } from '../tcp';

/** How often the packets of a channel that was not asked for lead to another look. */
const RECHECK_MS = SECOND;

export class LiveSession implements Session {
  private firstBytes: Buffer = Buffer.alloc(0);
  private sender: { device: KnownDevice; reader: MediaPacketReader } | null = null;
  private readonly assembler = new FrameAssembler();
  private readonly sinks = new Map<number, UplinkSink>();
  private recheckAt = 0;

  constructor(
    private readonly features: Pick<GatewayFeatures, 'fleet' | 'streaming'>,
    private readonly connection: DeviceConnection,
  ) {}

  async receive(chunk: Buffer): Promise<void> {
    let bytes = chunk;
    if (!this.sender) {
      bytes = this.firstBytes = Buffer.concat([this.firstBytes, chunk]);
      if (bytes.length < SOURCE_BYTES) return;
      this.firstBytes = Buffer.alloc(0);
      this.sender = await this.identify(bytes);
      if (!this.sender) return this.connection.close();
      this.connection.identified();
    }
    const { device, reader } = this.sender;
    try {
      for (const packet of reader.push(bytes)) {
        const sink = this.sinks.get(packet.channel) ?? (await this.lookAgain(device, packet));
        const frame = sink && this.assembler.push(packet);
        if (frame) sink.push(frame);
      }
    } catch (error) {
      if (!(error instanceof MediaFramingError)) throw error;
      this.features.fleet.devices.noteTrouble(device, `Live video: ${error.message}`);
      this.closed(`${error.message}.`);
    }
  }

  closed(problem?: string): void {
    for (const sink of this.sinks.values()) sink.close(problem);
  }

  /** Tries each reading of the first header, and keeps the one that matches a request. */
  private async identify(bytes: Buffer) {
    for (const { sim, channel, simWidth } of possibleSources(bytes)) {
      const device = await deviceOfPhone(this.features.fleet, sim);
      if (device && (await this.open(device, channel))) {
        return { device, reader: new MediaPacketReader(simWidth) };
      }
    }
    return null;
  }

  private async lookAgain(device: KnownDevice, { channel }: MediaPacket) {
    if (this.sinks.size === 0 || performance.now() < this.recheckAt) return null;
    const sink = await this.open(device, channel);
    if (!sink) this.recheckAt = performance.now() + RECHECK_MS;
    return sink;
  }

  private async open(device: KnownDevice, channel: number) {
    const sink = await this.features.streaming.receiveChannel(device, channel, () => {
      this.sinks.delete(channel);
      if (this.sinks.size === 0) this.connection.close();
    });
    if (sink) this.sinks.set(channel, sink);
    return sink;
  }
}
