// The attachment codecs against the standard's layouts, and however TCP cuts the bytes.
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { encodeFrame, terminalOf } from '../jt808';
import { chunkSizes, cut, fuzzOptions, fuzzTimeoutMs, mangled } from '../testing';
import {
  AttachmentReader,
  decodeFileEndReply,
  decodeFileList,
  decodeFileNotice,
  encodeChunk,
  encodeFileEndReply,
  encodeFileList,
  LostFramingError,
  parseFileName,
} from '.';

const ticket = 'abcdefghijklmnopqrstuvwxyz012345';
const name = `02_65_6501_0_${ticket}.h264`;

test.each([
  ['Jiangsu', 16, 57],
  ['Guangdong', 40, 104],
  ['Sichuan 2019', 39, 103],
])('a %s file list is read without being told its layout', (_, identification, filesAt) => {
  const list = { ticket, resumed: true, files: [{ name, size: 70_000 }] };
  const body = encodeFileList(Buffer.alloc(identification), list);
  expect(body.toString('latin1', filesAt + 1, filesAt + 51)).toBe(name);
  expect(decodeFileList(body)).toEqual(list);
});

test('0x9212 carries a count of 0 when complete, and only the gaps that fit a frame', () => {
  const file = { name: 'a', type: 2, size: 9 };
  expect(encodeFileEndReply(file, []).toString('hex')).toBe('0161020000');
  expect(encodeFileEndReply(file, [{ offset: 1, length: 2 }]).toString('hex')).toBe(
    '01610201010000000100000002',
  );
  const gaps = Array.from({ length: 500 }, (_, index) => ({ offset: index * 2, length: 1 }));
  expect(decodeFileEndReply(encodeFileEndReply({ ...file, name }, gaps))).toEqual(
    gaps.slice(0, 121),
  );
});

test('a file name gives its type and channel', () => {
  expect(parseFileName(name)).toEqual({ type: 2, channel: 65 });
  expect(parseFileName('../../video.mp4')).toBeNull();
});

test('frames and chunks decode alike however they are cut, markers in the data included', () => {
  const data = fc
    .array(fc.constantFrom('\x7e', '01cd', '\x7d', 'x'), { minLength: 1, maxLength: 60 })
    .map((pieces) => Buffer.from(pieces.join(''), 'latin1'));
  fc.assert(
    fc.property(
      fc.array(data, { maxLength: 6 }),
      fc.integer({ min: 1, max: 200 }),
      (parts, step) => {
        let size = 0;
        const wire = Buffer.concat(
          parts.flatMap((part, sequence) => [
            encodeChunk({ name, offset: (size += part.length) - part.length, data: part }),
            encodeFrame({ ...terminalOf('1'), messageId: 0x1212, sequence, body: part }),
          ]),
        );
        const reader = new AttachmentReader();
        const file = Buffer.alloc(size);
        const bodies = [];
        for (const bytes of cut(wire, [step])) {
          for (const item of reader.read(bytes)) {
            if ('body' in item) bodies.push(item.body);
            else if (item.name === name) item.data.copy(file, item.offset);
          }
        }
        expect(bodies).toEqual(parts);
        expect(file).toEqual(Buffer.concat(parts));
      },
    ),
    { seed: 808 },
  );
});

test('foreign bytes and endless frames end the connection', () => {
  const read = (bytes: Buffer) => () => [...new AttachmentReader().read(bytes)];
  expect(read(Buffer.from('GET / HTTP/1.1'))).toThrow(LostFramingError);
  expect(read(Buffer.alloc(3000, 1).fill(0x7e, 0, 1))).toThrow(LostFramingError);
});

const fileList = encodeFileList(Buffer.alloc(16), {
  ticket,
  resumed: false,
  files: [{ name, size: 9 }],
});

test('fuzz: no body makes a decoder throw', { timeout: fuzzTimeoutMs }, () => {
  const smallCounts = fc.uint8Array({ maxLength: 200, max: 9, size: 'max' });
  const reply = encodeFileEndReply({ name, type: 2, size: 9 }, [{ offset: 1, length: 2 }]);
  fc.assert(
    fc.property(fc.oneof(smallCounts, mangled([fileList, reply])), (bytes) => {
      for (const decode of [decodeFileList, decodeFileNotice, decodeFileEndReply]) {
        expect(() => decode(Buffer.from(bytes))).not.toThrow();
      }
    }),
    fuzzOptions,
  );
});

test(
  'fuzz: a damaged stream gives no more than it holds, or loses its framing',
  { timeout: fuzzTimeoutMs },
  () => {
    const frame = encodeFrame({
      ...terminalOf('1'),
      messageId: 0x1210,
      sequence: 1,
      body: fileList,
    });
    const chunk = encodeChunk({ name, offset: 0, data: Buffer.alloc(9, 0x7e) });
    fc.assert(
      fc.property(mangled([Buffer.concat([frame, chunk, frame])]), chunkSizes, (wire, sizes) => {
        const reader = new AttachmentReader();
        try {
          const items = cut(wire, sizes).flatMap((bytes) => [...reader.read(bytes)]);
          return Buffer.concat(items.map((item) => item.body ?? item.data)).length <= wire.length;
        } catch (error) {
          return error instanceof LostFramingError;
        }
      }),
      fuzzOptions,
    );
  },
);
