// Fragments and their header, as mediabunny reads them.
import { BufferSource, EncodedPacketSink, Input, MP4 } from 'mediabunny';
import { expect, test } from 'vitest';
import { decoderConfig } from '../h26x';
import { parameterSets } from '../h26x/testing';
import { initSegment, readFragment, writeFragment } from '.';

const DAY_MS = 86_400_000;
const sample = (decodeMs: number, timeMs: number, key = false) => ({
  key,
  data: Buffer.from(`\0\0\0\x05\x41${decodeMs % 1000}`.padEnd(9)),
  decodeMs: DAY_MS + decodeMs,
  timeMs: DAY_MS + timeMs,
});
const first = [sample(0, 0, true), sample(40, 120), sample(80, 40)];
const second = [sample(120, 80)];

test.each(['avc', 'hevc'] as const)(
  'fault 17, %s: another reader finds the track, times and bytes',
  async (codec) => {
    const config = decoderConfig(codec, parameterSets[codec]);
    const file = Buffer.concat([
      initSegment(config),
      writeFragment(1, first, DAY_MS + 120),
      writeFragment(2, [], DAY_MS + 120),
      writeFragment(3, second, DAY_MS + 160),
    ]);
    expect(file.includes(codec === 'avc' ? 'avc1' : 'hvc1')).toBe(true);
    const track = await new Input({
      source: new BufferSource(file),
      formats: [MP4],
    }).getPrimaryVideoTrack();
    expect(await track.getDecoderConfig()).toMatchObject({
      codec: config.codec,
      codedWidth: 1920,
      codedHeight: 1080,
    });
    const packets = [];
    for await (const { type, data, timestamp } of new EncodedPacketSink(track).packets()) {
      packets.push([type === 'key', Buffer.from(data), Math.round(timestamp * 1000)]);
    }
    expect(packets).toEqual(
      [...first, ...second].map(({ key, data, timeMs }) => [key, data, timeMs]),
    );
  },
);

test('a fragment gives back the samples that it was written from', () => {
  expect([...readFragment(writeFragment(1, first, DAY_MS + 120))]).toEqual(first);
  expect([...readFragment(writeFragment(1, [], 0))]).toEqual([]);
});
