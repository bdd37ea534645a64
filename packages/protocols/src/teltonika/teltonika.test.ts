// Teltonika packets, against bytes written out by hand.
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { chunkSizes, cut, fuzzOptions, fuzzTimeoutMs, hex, mangled } from '../testing';
import { codecs, encodeEnvelope, encodeHandshake, encodePacket, PacketReader } from '.';

const readAll = (chunks: Buffer[], reader = new PacketReader()) =>
  chunks.flatMap((chunk) => [...reader.read(chunk)]);

const fixed = '000001977420dc32 00 d5db2e80 ec0fc580 0000 010e 09 003e';
const record = {
  ts: 1_750_000_000_050,
  lon: -70.7056,
  lat: -33.451072,
  heading: 270,
  satellites: 9,
  speedKmh: 62,
  eventId: 253,
  elements: new Map([
    [253, 2],
    [66, 12_500],
  ]),
};
const samples = {
  8: `08 01 ${fixed} fd 02 01 fd02 01 4230d4 00 00 01`,
  '8E': `8e 01 ${fixed} 00fd 0002 0001 00fd02 0001 004230d4 0000 0000 0000 01`,
  16: `10 01 ${fixed} 00fd 00 02 01 00fd02 01 004230d4 00 00 01`,
};
const good = encodeEnvelope(hex(samples[8]));
const message = { kind: 'records', count: 1, records: [record] };

test('the envelope carries a length and a CRC-16/ARC', () => {
  expect(encodeEnvelope(Buffer.from('123456789'))).toEqual(
    hex('00000000 00000009 313233343536373839 0000bb3d'),
  );
});

test.each([
  [codecs.codec8, samples[8]],
  [codecs.codec8e, samples['8E']],
  [codecs.codec16, samples[16]],
])('codec %i goes both ways', (codec, data) => {
  expect(readAll([encodeEnvelope(hex(data))])).toEqual([message]);
  expect(encodePacket(codec, [record])).toEqual(encodeEnvelope(hex(data)));
});

test('long and variable elements are skipped by their length', () => {
  const long = `${fixed} 00fd 0004 0001 00fd02 0001 004230d4 0000 0001 004e${'ff'.repeat(8)} 0001 2a4c 0258 ${'00'.repeat(600)}`;
  expect(readAll([encodeEnvelope(hex(`8e 02 ${long} ${long} 02`))])).toEqual([
    { kind: 'records', count: 2, records: [record, record] },
  ]);
});

test('a record whose elements overrun keeps its position, and the packet its count', () => {
  expect(readAll([encodeEnvelope(hex(`08 03 ${fixed} fd 02 09 fd02 03`))])).toEqual([
    { kind: 'records', count: 3, records: [{ ...record, elements: new Map() }] },
  ]);
});

test('the stream reads the same wherever it is cut, past keep-alives and text', () => {
  const text = encodeEnvelope(hex('0c 01 06 00000002 4f4b 01'));
  const stream = Buffer.concat([
    encodeHandshake('490154203237518'),
    hex('ff'),
    good,
    text,
    hex('ffff'),
    good,
  ]);
  fc.assert(
    fc.property(chunkSizes, (sizes) => {
      expect(readAll(cut(stream, sizes))).toEqual([
        { kind: 'handshake', imei: '490154203237518' },
        message,
        message,
      ]);
    }),
    { seed: 1 },
  );
});

test.each([
  ['a wrong CRC', Buffer.concat([good.subarray(0, -2), hex('0000')])],
  ['its end missing', good.subarray(0, 30)],
  ['an absurd length', hex('00000000 7fffffff 08')],
  ['another protocol', Buffer.from('GET / HTTP/1.1\r\n\r\n')],
])('a packet with %s costs only itself', (_, bad) => {
  const stream = Buffer.concat([encodeHandshake('490154203237518'), bad, good]);
  for (const size of [1, 1000]) expect(readAll(cut(stream, [size])).slice(1)).toEqual([message]);
});

test(
  'fuzz: damaged streams and records read the same wherever they are cut',
  { timeout: fuzzTimeoutMs },
  () => {
    const data = Object.values(samples).map(hex);
    const damaged = mangled([good, encodeHandshake('490154203237518')]);
    const summary = (chunks: Buffer[]) => JSON.stringify(readAll(chunks));
    fc.assert(
      fc.property(mangled(data), damaged, chunkSizes, (sealed, noise, sizes) => {
        const stream = Buffer.concat([encodeEnvelope(sealed), noise, good]);
        return summary(cut(stream, sizes)) === summary([stream]);
      }),
      fuzzOptions,
    );
  },
);
