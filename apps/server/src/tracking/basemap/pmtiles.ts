// Checks a PMTiles (version 3) file while it is being stored.
import { invalid } from '@fleet/server/platform';

export interface MapFile {
  bytes: number;
  vector: boolean;
  maxZoom: number;
}

const HEADER_BYTES = 127;
const MAGIC = 'PMTiles\x03';
/** Where the header holds each section's offset, with its length after it. */
const SECTIONS_AT = [8, 24, 40, 56];
const COMPRESSIONS_AT = [97, 98];
const TILE_TYPE_AT = 99;
const MAX_ZOOM_AT = 101;
const GZIP = 2;
const VECTOR = 1;
const LAST_PICTURE_TYPE = 5;

const refuse = (message: string) => invalid({ file: message });
const notPmtiles = () => refuse('This is not a PMTiles file of version 3');

function readHeader(header: Buffer): MapFile {
  if (header.toString('latin1', 0, MAGIC.length) !== MAGIC) throw notPmtiles();
  if (COMPRESSIONS_AT.some((at) => header.readUInt8(at) > GZIP)) {
    throw refuse('Browsers cannot unpack this file. Make it again with gzip compression');
  }
  const tileType = header.readUInt8(TILE_TYPE_AT);
  if (tileType < VECTOR || tileType > LAST_PICTURE_TYPE) {
    throw refuse('Its tiles must be MVT, PNG, JPEG, WebP or AVIF');
  }
  const ends = SECTIONS_AT.map((at) => header.readBigUInt64LE(at) + header.readBigUInt64LE(at + 8));
  return {
    bytes: Math.max(...ends.map(Number)),
    vector: tileType === VECTOR,
    maxZoom: header.readUInt8(MAX_ZOOM_AT),
  };
}

/** Hands the bytes to `store`, and fails it as soon as they prove wrong or too few. */
export async function storeMapFile(
  upload: AsyncIterable<Buffer>,
  store: (content: AsyncIterable<Buffer>) => Promise<unknown>,
): Promise<MapFile> {
  let header = Buffer.alloc(0);
  async function* checked() {
    let file: MapFile | undefined;
    let received = 0;
    for await (const chunk of upload) {
      received += chunk.length;
      if (!file) header = Buffer.concat([header, chunk]);
      if (received >= HEADER_BYTES) file ??= readHeader(header);
      yield chunk;
    }
    if (!file) throw notPmtiles();
    if (received < file.bytes) throw refuse('The file is cut short. Download it again');
  }
  await store(checked());
  return readHeader(header);
}
