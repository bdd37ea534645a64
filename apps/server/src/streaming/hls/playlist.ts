// Writes a stream's media playlist, with or without the Low-Latency HLS extensions.
import type { Part, Segment, SegmentWindow } from './segment-window';
import { PART_HOLD_BACK_MS, PART_MS, TARGET_DURATION_S } from './timing';

/** Parts are listed for the open segment and this many before it. */
const SEGMENTS_WITH_PARTS = 2;

const seconds = (ms: number) => Math.round(ms * 100) / 100_000;

const partLine = ({ durationMs, number, startsOnKeyFrame }: Part) =>
  `#EXT-X-PART:DURATION=${seconds(durationMs)},URI="part${number}.mp4"${startsOnKeyFrame ? ',INDEPENDENT=YES' : ''}\n`;

/** Without parts before the first real segment, hls.js waits until that segment is whole. */
const gapPartLines = ({ durationMs }: Segment) =>
  `#EXT-X-PART:DURATION=${seconds(PART_MS)},URI="gap.mp4",GAP=YES\n`.repeat(durationMs / PART_MS);

/** The tags that say how a segment differs from the one before it. */
function preamble({ parts: [first], init, discontinuity }: Segment, before?: Segment): string {
  if (!first || !init) return '';
  let lines = discontinuity ? '#EXT-X-DISCONTINUITY\n' : '';
  const isNewFormat = before?.init !== init;
  if (isNewFormat && before?.init) lines += mapLine(init);
  if (isNewFormat || before.parts[0]?.epochOffset !== first.epochOffset) {
    const time = new Date(first.startMs + first.epochOffset);
    lines += `#EXT-X-PROGRAM-DATE-TIME:${time.toISOString()}\n`;
  }
  return lines;
}

const mapLine = (init: { number: number }) => `#EXT-X-MAP:URI="init${init.number}.mp4"\n`;

function segmentLines({ durationMs, sequence, init }: Segment): string {
  const gap = init ? '' : '#EXT-X-GAP\n';
  return `${gap}#EXTINF:${seconds(durationMs)},\nsegment${sequence}.mp4\n`;
}

export function writePlaylist(window: SegmentWindow, lowLatency: boolean): string {
  const { open } = window;
  const segments = lowLatency ? [...window.listed, open] : window.listed.filter(({ init }) => init);
  const firstInit = segments.find(({ init }) => init)?.init;
  let text = `#EXTM3U\n#EXT-X-VERSION:${lowLatency ? 9 : 7}\n#EXT-X-TARGETDURATION:${TARGET_DURATION_S}\n`;
  if (lowLatency) {
    text += `#EXT-X-SERVER-CONTROL:CAN-BLOCK-RELOAD=YES,PART-HOLD-BACK=${seconds(PART_HOLD_BACK_MS)}\n`;
    text += `#EXT-X-PART-INF:PART-TARGET=${seconds(PART_MS)}\n`;
  }
  text += `#EXT-X-MEDIA-SEQUENCE:${(segments[0] ?? open).sequence}\n`;
  text += `#EXT-X-DISCONTINUITY-SEQUENCE:${window.discontinuitySequence}\n`;
  if (firstInit) text += mapLine(firstInit);
  segments.forEach((segment, at) => {
    text += preamble(segment, segments[at - 1]);
    if (lowLatency && open.sequence - segment.sequence <= SEGMENTS_WITH_PARTS) {
      text += segment.init ? segment.parts.map(partLine).join('') : gapPartLines(segment);
    }
    if (segment !== open) text += segmentLines(segment);
  });
  if (lowLatency) text += `#EXT-X-PRELOAD-HINT:TYPE=PART,URI="part${window.nextPartNumber}.mp4"\n`;
  return text;
}
