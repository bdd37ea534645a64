// Clip uploads over HTTP, whole or in parts.
import type { Readable } from 'node:stream';
import { clipRoutes, MAX_CLIP_BYTES } from '@fleet/core/video';
import { invalid, tooLarge } from '@fleet/server/platform';
import type { PartialFile } from '@fleet/server/video';
import type { GatewayFeatures } from '../features';

const badRange = (message: string) => invalid({ 'Content-Range': message });

/** A star in place of the range sends nothing, and asks how much has arrived. */
function parseContentRange(header: string) {
  const [, first, last, total] = /^bytes[ =](?:(\d+)-(\d+)|\*)\/(\d+)$/i.exec(header.trim()) ?? [];
  if (!total) throw badRange('Write Content-Range as "bytes FIRST-LAST/SIZE" or "bytes */SIZE"');
  const size = Number(total);
  if (size > MAX_CLIP_BYTES) {
    throw tooLarge(`A clip may hold ${MAX_CLIP_BYTES.toLocaleString('en')} bytes`);
  }
  const [from, to] = first ? [Number(first), Number(last) + 1] : [0, 0];
  if (to > size || (first && from >= to)) throw badRange('The range lies outside the file');
  return { from, to, size };
}

async function writePart(
  file: PartialFile,
  body: Readable,
  { from, to }: { from: number; to: number },
) {
  let at = from;
  try {
    for await (const chunk of body as AsyncIterable<Buffer>) {
      if (at + chunk.length > to) throw badRange('The body is longer than its range');
      await file.write(at, chunk);
      at += chunk.length;
    }
  } finally {
    // What came before a connection broke need not be sent again.
    await file.flush();
  }
  if (at < to) throw badRange('The body is shorter than its range');
}

export function serveClipUploads({ platform, video: { intake } }: GatewayFeatures): void {
  platform.http.route(
    clipRoutes.upload,
    async ({ device, params, query, body, request, reply }) => {
      const clip = await intake.askedOf(device, params.id);
      const { 'content-range': header, 'content-length': length } = request.headers;

      /** Gives the offset of the first missing byte, if there is one. */
      async function receive(): Promise<number | undefined> {
        await intake.assertFetchable(clip);
        if (!header) return void (await intake.whole(clip, body, query));
        const range = parseContentRange(header);
        if (length && Number(length) !== range.to - range.from) {
          throw badRange('The body is not as long as its range');
        }
        const file = await intake.resume(clip, { size: range.size, ...query });
        await writePart(file, body, range);
        return (await file.settle())[0]?.offset;
      }

      // A resend changes nothing, and neither does losing a race with one.
      const [outcome] = await Promise.allSettled([clip.file ? undefined : receive()]);
      const { id, status, file } = await intake.askedOf(device, clip.id);
      if (file) return { id, status, received: file.bytes, sha256: file.sha256 };
      if (outcome.status === 'rejected') throw outcome.reason;
      reply.status(202);
      return { id, status, received: outcome.value ?? 0, sha256: null };
    },
  );
}
