// A stream is one person's time-limited view of one camera.
import { z } from 'zod';
import { defineRoute, idParams, MINUTE, SECOND } from '../common';
import { cameraSchema } from '../devices';
import { clipSchema } from '../video';

export const STREAM_LIMIT = 5 * MINUTE;
/** The app warns when this much time is left. */
export const STREAM_WARNING = 30 * SECOND;
export const SAVED_LIVE_SPAN = 30 * SECOND;

/** In every state but `ended`, the server keeps asking the camera for video. */
const streamStates = ['connecting', 'live', 'reconnecting', 'no_answer', 'ended'] as const;
export type StreamState = (typeof streamStates)[number];

const streamEndReasons = ['stopped', 'time_limit', 'unwatched', 'blocked', 'removed'] as const;
export type StreamEndReason = (typeof streamEndReasons)[number];

const streamSchema = z.object({
  id: z.string(),
  deviceId: z.string(),
  vehicleId: z.string(),
  camera: cameraSchema,
  /** Low-Latency HLS, for players that can use it. It stays the same when the stream is extended. */
  url: z.string(),
  /** Plain HLS, for a player that failed on `url`. */
  plainUrl: z.string(),
  expiresAt: z.string(),
  state: z.enum(streamStates),
  endReason: z.enum(streamEndReasons).nullable(),
  /** Such as `avc1.64001f`; null until the first picture. */
  codec: z.string().nullable(),
  /** What was wrong with the camera's video, in plain words. */
  problem: z.string().nullable(),
});
export type Stream = z.infer<typeof streamSchema>;

const ownStream = { access: 'requestVideo', params: idParams } as const;

export const streamRoutes = {
  start: defineRoute({
    method: 'POST',
    path: '/devices/:id/stream',
    summary: 'Start watching a camera, for 5 minutes',
    access: 'requestVideo',
    params: idParams,
    body: z.object({ camera: cameraSchema }),
    response: streamSchema,
    status: 201,
    changes: ['viewLog'],
  }),
  read: defineRoute({
    ...ownStream,
    method: 'GET',
    path: '/streams/:id',
    summary: 'Read the state of your stream',
    response: streamSchema,
    reads: ['streams'],
  }),
  extend: defineRoute({
    ...ownStream,
    method: 'POST',
    path: '/streams/:id/extend',
    summary: 'Keep your stream for 5 minutes from now',
    response: streamSchema,
    changes: ['streams'],
  }),
  save: defineRoute({
    ...ownStream,
    method: 'POST',
    path: '/streams/:id/save',
    summary: 'Save the last 30 seconds of your stream as a clip',
    response: clipSchema,
    status: 201,
    changes: ['clips'],
  }),
  stop: defineRoute({
    ...ownStream,
    method: 'DELETE',
    path: '/streams/:id',
    summary: 'Stop your stream',
  }),
  media: defineRoute({
    method: 'GET',
    path: '/stream-media/:token/:file',
    summary: "A stream's playlists, segments and parts, by its signed URL",
    access: 'public',
    params: z.object({ token: z.string(), file: z.string() }),
    query: z.object({ _HLS_msn: z.string().optional(), _HLS_part: z.string().optional() }),
    download: 'application/vnd.apple.mpegurl',
  }),
  ingest: defineRoute({
    method: 'PUT',
    path: '/ingest/streams/:id',
    summary: 'Send the live MPEG-TS that a stream.start command asked for',
    access: 'device',
    params: idParams,
    upload: { maxBytes: Infinity },
    response: z.object({ frames: z.number() }),
  }),
};
