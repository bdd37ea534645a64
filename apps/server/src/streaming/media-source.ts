// Gets a stream's media from wherever it is: this server's own feed, or the server that owns it.
import { Readable } from 'node:stream';
import type { Platform } from '@fleet/server/platform';
import { answerFrom, PLAYLIST, type MediaAnswer, type MediaRequest } from './hls/answer';
import { LONGEST_WAIT_MS } from './hls/timing';
import type { Receiver } from './receiver';
import { mediaPath, type StreamRow } from './stream-rows';

/** Marks a request between servers, which is never passed on again. */
export const RELAYED_HEADER = 'fleet-relayed';
export const START_HEADER = 'fleet-start-ts';

export function createMediaSource(platform: Platform, receiver: Receiver) {
  async function fromOwner(
    stream: StreamRow,
    { file, sequence, part }: MediaRequest,
  ): Promise<MediaAnswer> {
    const url = new URL(`${stream.ownerUrl}${mediaPath(platform, stream, file)}`);
    if (sequence !== undefined) url.searchParams.set('_HLS_msn', sequence);
    if (part !== undefined) url.searchParams.set('_HLS_part', part);
    const response = await fetch(url, {
      headers: { [RELAYED_HEADER]: '1' },
      redirect: 'error',
      signal: AbortSignal.timeout(2 * LONGEST_WAIT_MS),
    });
    const { status, headers, body } = response;
    if (status !== 200 || !body) {
      await body?.cancel();
      return status === 400 || status === 404 ? status : 503;
    }
    const type = headers.get('content-type') ?? '';
    return {
      type,
      body:
        type === PLAYLIST
          ? Buffer.from(await response.arrayBuffer())
          : Readable.from(body, { objectMode: false }),
      startTs: Number(headers.get(START_HEADER)) || undefined,
    };
  }

  const unreachable = new Set<string | null>();

  return async function mediaOf(stream: StreamRow, request: MediaRequest, isRelayed = false) {
    const feed = receiver.feedOf(stream.uplinkId);
    if (feed) return answerFrom(feed, request);
    if (isRelayed || !stream.ownerUrl) return 503;
    try {
      const answer = await fromOwner(stream, request);
      unreachable.delete(stream.ownerUrl);
      return answer;
    } catch (error) {
      // Players retry several times a second, so once is enough.
      if (!unreachable.has(stream.ownerUrl)) {
        const details = { err: error, peer: stream.ownerUrl };
        platform.log.warn(details, 'Could not fetch live video from a server; see FLEET_PEER_URL');
      }
      unreachable.add(stream.ownerUrl);
      return 503;
    }
  };
}
export type MediaSource = ReturnType<typeof createMediaSource>;
