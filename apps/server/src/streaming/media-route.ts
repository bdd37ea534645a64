// Serves playlists and video to players, by signed URL.
import { gzipSync } from 'node:zlib';
import { streamRoutes } from '@fleet/core/streaming';
import { found, type Platform } from '@fleet/server/platform';
import { LOW_LATENCY_FILE, PLAIN_FILE, PLAYLIST } from './hls/answer';
import { RELAYED_HEADER, START_HEADER, type MediaSource } from './media-source';
import { createViewers } from './viewers';

const PHONE_PLAYERS = /AppleCoreMedia|ExoPlayer|AndroidXMedia3/;
/** They know neither parts nor gaps. */
const PLAIN_PLAYERS = /Lavf|VLC|GStreamer/;

export function serveMedia(platform: Platform, mediaOf: MediaSource): void {
  const streamOf = createViewers(platform);

  platform.http.route(streamRoutes.media, async ({ params, query, request, reply }) => {
    const { headers, raw } = request;
    const player = headers['user-agent'] ?? '';
    const isPhone = PHONE_PLAYERS.test(player);
    // A proxy hides the phone's protocol; if it is not HTTP/2, the app falls back after the error.
    const hasHttp2 = raw.httpVersionMajor === 2 || platform.config.behindProxy;
    const needsPlain = isPhone ? !hasHttp2 : PLAIN_PLAYERS.test(player);
    const file = params.file === LOW_LATENCY_FILE && needsPlain ? PLAIN_FILE : params.file;

    const stream = found(await streamOf(params.token), 'Stream');
    const wanted = { file, sequence: query._HLS_msn, part: query._HLS_part };
    const answer = await mediaOf(stream, wanted, RELAYED_HEADER in headers);
    if (typeof answer === 'number') {
      reply.status(answer);
      return { content: '', contentType: 'text/plain' };
    }
    const { body, type, startTs } = answer;
    if (startTs) reply.header(START_HEADER, startTs);
    // Apple requires compressed playlists. Browsers are spared the work.
    const compresses = isPhone && type === PLAYLIST && headers['accept-encoding']?.includes('gzip');
    if (!compresses || !Buffer.isBuffer(body)) return { content: body, contentType: type };
    reply.header('content-encoding', 'gzip');
    return { content: gzipSync(body), contentType: type };
  });
}
