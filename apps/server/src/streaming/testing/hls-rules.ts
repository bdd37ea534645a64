// Holds a playlist to the HLS specification (draft-pantos-hls-rfc8216bis) and Apple's authoring
// rules, since Apple's player cannot run in these tests.
import assert from 'node:assert/strict';
import { parse, setOptions } from 'hls-parser';
import type { MediaPlaylist } from 'hls-parser/types';

setOptions({ strictMode: true });

/** `before` is an earlier version of the same playlist. */
export function checkPlaylist(text: string, before?: MediaPlaylist): MediaPlaylist {
  const playlist = parse(text) as MediaPlaylist;
  const {
    targetDuration,
    partTargetDuration: partTarget,
    lowLatencyCompatibility: control,
  } = playlist;
  const whole = playlist.segments.filter(({ uri }) => uri);
  const real = playlist.segments.filter(({ gap }) => !gap);
  assert.ok(real[0]?.programDateTime && whole.every(({ map }) => map), 'a date and a header');
  for (const { duration } of whole)
    assert.ok(duration > 0 && Math.round(duration) <= targetDuration);

  if (partTarget) {
    assert.ok(control?.canBlockReload && (control.partHoldBack ?? 0) >= 3 * partTarget - 1e-9);
    assert.ok(whole.length >= 6, 'at least six segments');
    assert.ok(whole.reduce((sum, { duration }) => sum + duration, 0) >= 3 * targetDuration);
    assert.ok(playlist.segments.at(-1)?.parts.at(-1)?.hint, 'a preload hint');
    for (const { uri, duration, parts } of playlist.segments) {
      const lengths = parts.filter(({ hint }) => !hint).map((part) => part.duration ?? 0);
      assert.ok(
        lengths.every((length) => length > 0 && length <= partTarget),
        'no part too long',
      );
      const inner = uri ? lengths.slice(0, -1) : lengths;
      assert.ok(
        inner.every((length) => length >= 0.85 * partTarget - 1e-9),
        'no part too short',
      );
      const sum = lengths.reduce((total, length) => total + length, 0);
      if (uri && lengths.length > 0) assert.ok(Math.abs(sum - duration) < 0.001, 'parts add up');
    }
  }

  if (before) {
    const fixed = (each: MediaPlaylist) => [
      each.targetDuration,
      each.partTargetDuration,
      each.lowLatencyCompatibility,
    ];
    assert.deepEqual(fixed(playlist), fixed(before));
    assert.ok((playlist.mediaSequenceBase ?? 0) >= (before.mediaSequenceBase ?? 0));
    for (const earlier of before.segments.filter(({ uri }) => uri)) {
      const now = whole.find((each) => each.mediaSequenceNumber === earlier.mediaSequenceNumber);
      if (!now) continue;
      const facts = (each: typeof now) => [each.uri, each.duration, each.discontinuitySequence];
      assert.deepEqual(facts(now), facts(earlier), 'a listed segment never changes');
    }
  }
  return playlist;
}
