// Answers a download route from the file store, honouring Range.
import { Readable } from 'node:stream';
import type { FastifyReply, FastifyRequest } from 'fastify';
import parseRange from 'range-parser';
import { ApiError, found } from '../errors';
import type { FileStore } from '../files/file-store';

/** Use as a download's `content`. Pass `knownSize` to save the store a lookup. */
export async function rangedContent(
  files: FileStore,
  key: string,
  { request, reply }: { request: FastifyRequest; reply: FastifyReply },
  knownSize?: number,
) {
  const size = knownSize ?? found(await files.size(key), 'File');
  const ranges = parseRange(size, request.headers.range ?? '', { combine: true });
  if (ranges === -1 && request.headers.range) {
    reply.header('content-range', `bytes */${size}`);
    throw new ApiError(416, 'bad_range', 'The range lies outside the file');
  }
  const range = Array.isArray(ranges) && ranges.length === 1 ? ranges[0] : undefined;
  const content = request.method === 'HEAD' ? Readable.from([]) : await files.get(key, range);
  // Compressing would change what the byte offsets mean.
  request.headers['x-no-compression'] = 'true';
  reply.header('accept-ranges', 'bytes');
  reply.header('content-length', range ? range.end - range.start + 1 : size);
  if (range) reply.status(206).header('content-range', `bytes ${range.start}-${range.end}/${size}`);
  return content;
}
