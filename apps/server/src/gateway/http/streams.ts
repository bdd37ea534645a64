// Live MPEG-TS, camera conditions and stills from devices that speak HTTP.
import type { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { SECOND } from '@fleet/core/common';
import { cameraRoutes, streamRoutes } from '@fleet/core/streaming';
import type { VideoFrame } from '@fleet/protocols/h26x';
import { TransportStreamError, TransportStreamReader } from '@fleet/protocols/mpegts';
import { invalid } from '@fleet/server/platform';
import type { UplinkSink } from '@fleet/server/streaming';
import type { GatewayFeatures } from '../features';

/** Time for a sender to read its answer before it is cut off. */
const HANG_UP_AFTER_MS = SECOND;

/** Gives the number of frames once the body ends or breaks, or the video is no longer wanted. */
function relay(body: Readable, sink: UplinkSink, unwanted: Promise<void>): Promise<number> {
  const reader = new TransportStreamReader();
  let count = 0;
  return new Promise((resolve, reject) => {
    const pass = (frames: Iterable<VideoFrame>) => {
      try {
        for (const frame of frames) {
          sink.push(frame);
          count++;
        }
      } catch (error) {
        const problem = error instanceof TransportStreamError ? error.message : undefined;
        reject(problem ? invalid({ body: problem }) : error);
        sink.close(problem && `${problem}.`);
      }
    };
    const onData = (chunk: Buffer) => pass(reader.push(chunk));
    body.on('data', onData);
    body.once('end', () => {
      pass(reader.end());
      sink.close();
    });
    body.once('close', () => sink.close());
    // The sender may have left while its request was being checked.
    if (body.destroyed) sink.close();
    void unwanted.then(() => {
      body.off('data', onData);
      resolve(count);
    });
  });
}

export function serveStreamUplinks({ platform, streaming }: GatewayFeatures): void {
  const { http } = platform;

  http.route(streamRoutes.ingest, async ({ device, params, request: { raw } }) => {
    let hangUp = () => {};
    const unwanted = new Promise<void>((resolve) => (hangUp = resolve));
    try {
      const sink = await streaming.receiveStream(device, params.id, hangUp);
      return { frames: await relay(raw, sink, unwanted) };
    } finally {
      // ffmpeg reads no answer, and would send on forever.
      setTimeout(() => raw.complete || raw.destroy(), HANG_UP_AFTER_MS).unref();
    }
  });

  http.route(cameraRoutes.reportConditions, ({ device, body }) =>
    streaming.cameras.report(device, body),
  );

  http.route(cameraRoutes.uploadStill, async ({ device, query, body }) => {
    const takenAt = query.ts ? Date.parse(query.ts) : undefined;
    await streaming.cameras.saveStill(device, await buffer(body), takenAt);
  });
}
