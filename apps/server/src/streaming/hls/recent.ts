// The last 30 seconds of a stream as one MPEG-TS file, which any server can then save as a clip.
import { Readable } from 'node:stream';
import { SAVED_LIVE_SPAN } from '@fleet/core/streaming';
import { readFragment } from '@fleet/protocols/fmp4';
import { codecOfConfig, joinAnnexB, splitLengthPrefixed } from '@fleet/protocols/h26x';
import { TransportStreamWriter } from '@fleet/protocols/mpegts';
import type { Part, SegmentWindow } from './segment-window';
import { LONGEST_SEGMENT_MS } from './timing';

export const RECENT_FILE = 'recent.ts';

/** MPEG-TS has no times below zero, and a B frame can be shown before the part that holds it. */
const LEAD_MS = 10_000;

const startOf = (part: Part) => Math.round(part.startMs + part.epochOffset);

/** Timed by the wall clock, so that a dropout keeps its true length. */
async function* packetsOf(parts: Part[], startTs: number): AsyncGenerator<Buffer> {
  const writer = new TransportStreamWriter();
  for (const { bytes, config, epochOffset } of parts) {
    const shift = epochOffset - startTs + LEAD_MS;
    for (const { key, data, timeMs, decodeMs } of readFragment(await bytes.read())) {
      yield writer.write({
        codec: codecOfConfig(config),
        data: joinAnnexB([...(key ? config.parameterSets : []), ...splitLengthPrefixed(data)]),
        timeMs: timeMs + shift,
        decodeMs: decodeMs + shift,
      });
    }
  }
}

/** Reaches back to a key frame, but not past a change of picture format. */
export function recentVideo(window: SegmentWindow) {
  const all = window.segments.flatMap(({ parts }) => parts);
  const newest = all.at(-1);
  if (!newest) return null;
  const from = startOf(newest) + newest.durationMs - SAVED_LIVE_SPAN;
  const openers = all.filter(
    (part) =>
      part.startsOnKeyFrame &&
      part.config === newest.config &&
      startOf(part) > from - LONGEST_SEGMENT_MS,
  );
  const first = openers.findLast((part) => startOf(part) <= from) ?? openers[0];
  if (!first) return null;
  const startTs = startOf(first);
  const packets = packetsOf(all.slice(all.indexOf(first)), startTs);
  return { body: Readable.from(packets, { objectMode: false }), type: 'video/mp2t', startTs };
}
