// A PMTiles file that holds the same tile everywhere on earth, up to zoom 12.
const MAX_ZOOM = 12;

function varint(value: number): number[] {
  return value < 128 ? [value] : [(value % 128) + 128, ...varint(Math.floor(value / 128))];
}

/** A vector tile whose `water` layer covers all of it. */
export function waterTile(): Buffer {
  const field = (tag: number, bytes: number[]) => [tag, ...varint(bytes.length), ...bytes];
  const square = [9, 0, 0, 26, 8192, 0, 0, 8192, 8191, 0, 15].flatMap(varint);
  const feature = [0x18, 3, ...field(0x22, square)];
  const layer = [0x78, 2, ...field(0x0a, [...Buffer.from('water')]), ...field(0x12, feature)];
  return Buffer.from(field(0x1a, layer));
}

export function mapFile(tile: Buffer, type: 'vector' | 'png', attribution = ''): Buffer {
  const everyTile = (4 ** (MAX_ZOOM + 1) - 1) / 3;
  const sections = [
    Buffer.from([1, 0, everyTile, tile.length, 1].flatMap(varint)),
    Buffer.from(JSON.stringify({ attribution })),
    Buffer.alloc(0),
    tile,
  ];
  const header = Buffer.alloc(127);
  header.write('PMTiles\x03', 'latin1');
  let offset = header.length;
  sections.forEach((section, index) => {
    header.writeBigUInt64LE(BigInt(offset), 8 + index * 16);
    header.writeBigUInt64LE(BigInt(section.length), 16 + index * 16);
    offset += section.length;
  });
  header.set([1, 1, 1, type === 'vector' ? 1 : 2, 0, MAX_ZOOM], 96);
  return Buffer.concat([header, ...sections]);
}
