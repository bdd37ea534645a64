// A feed from frames to HLS: its playlists, its timing, blocking requests and what it keeps.
import { mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { buffer } from 'node:stream/consumers';
import { setImmediate as tick } from 'node:timers/promises';
import { readFragment } from '@fleet/protocols/fmp4';
import { testFrame, testFrames } from '@fleet/protocols/h26x/testing';
import { TransportStreamReader } from '@fleet/protocols/mpegts';
import fc from 'fast-check';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { checkPlaylist } from '../testing/hls-rules';
import { answerFrom } from './answer';
import { Feed } from './feed';

const folder = mkdtempSync(join(tmpdir(), 'feed-'));
afterAll(() => rmSync(folder, { recursive: true, maxRetries: 3 }));
const START = Date.parse('2027-03-08T10:00:00Z');

function newFeed(frames = [], options = {}) {
  const feed = new Feed({ spoolFolder: folder, ageMs: 0, now: () => START, ...options });
  onTestFinished(() => feed.close());
  for (const frame of frames) feed.push(frame);
  return feed;
}
const textOf = (feed, kind = 'lowLatency') => feed.playlist(kind).toString();
const partsOf = (feed) => feed.window.segments.flatMap(({ parts }) => parts);
async function shownAt(feed) {
  const fragments = await Promise.all(partsOf(feed).map(({ bytes }) => bytes.read()));
  return fragments.flatMap((bytes) => [...readFragment(bytes)].map(({ timeMs }) => timeMs));
}
async function statusOf(answer) {
  const result = await Promise.race([answer, tick('held')]);
  return typeof result === 'object' ? 200 : result;
}

test('the plain playlist lists whole segments, cut at key frames', () => {
  expect(textOf(newFeed(testFrames(101, { keyEvery: 50 })), 'plain').split('\n')).toEqual([
    '#EXTM3U',
    '#EXT-X-VERSION:7',
    '#EXT-X-TARGETDURATION:10',
    '#EXT-X-MEDIA-SEQUENCE:6',
    '#EXT-X-DISCONTINUITY-SEQUENCE:0',
    '#EXT-X-MAP:URI="init6.mp4"',
    '#EXT-X-PROGRAM-DATE-TIME:2027-03-08T10:00:00.000Z',
    '#EXTINF:2,',
    'segment6.mp4',
    '#EXTINF:2,',
    'segment7.mp4',
    '',
  ]);
});

test('at any frame rate and key-frame gap, every playlist is valid and every frame keeps its time', async () => {
  const group = fc.record({
    steps: fc.array(fc.oneof(fc.constantFrom(33, 40, 67), fc.integer({ min: 20, max: 900 })), {
      minLength: 1,
      maxLength: 3,
    }),
    lengthMs: fc.integer({ min: 100, max: 9000 }),
  });
  await fc.assert(
    fc.asyncProperty(fc.array(group, { minLength: 1, maxLength: 8 }), async (groups) => {
      const feed = newFeed();
      const times = [];
      let [now, playlist] = [0, undefined];
      for (const { steps, lengthMs } of groups) {
        for (let at = 0, end = now + lengthMs; now < end; now += steps[at++ % steps.length]) {
          feed.push(testFrame(5e11 + now, { key: at === 0 }));
          times.push(now);
          if (at % 40 === 0 && feed.window.totalMs > 0)
            playlist = checkPlaylist(textOf(feed), playlist);
        }
      }
      feed.interrupt();
      checkPlaylist(textOf(feed), playlist);
      checkPlaylist(textOf(feed, 'plain'));
      expect(await shownAt(feed)).toEqual(times);
      expect(Math.abs(feed.window.totalMs - times.at(-1))).toBeLessThanOrEqual(900);
      expect(feed.window.listed.every(({ parts }) => parts[0]?.startsOnKeyFrame ?? true)).toBe(
        true,
      );
    }),
    { seed: 3, numRuns: 60 },
  );
});

test('key frames further apart than the target duration still give a valid playlist', () => {
  const playlist = checkPlaylist(textOf(newFeed(testFrames(701, { keyEvery: 700 })), 'plain'));
  expect(playlist.segments.map(({ duration }) => duration)).toEqual([10.4, 10.4, 7.2]);
});

test('a clock that leaps or steps back does not disturb the timeline, and B frames keep their order', async () => {
  const leaping = [0, 40, 80, 9e9, 9e9 + 40, 7, 47].map((time, at) =>
    testFrame(time, { key: at === 0 }),
  );
  const reordered = [0, 120, 40, 80, 160].map((time, at) => testFrame(time, { key: at === 0 }));
  const [first, second] = [newFeed(leaping), newFeed(reordered)];
  for (const feed of [first, second]) feed.interrupt();
  expect(await shownAt(first)).toEqual([0, 40, 80, 120, 160, 200, 240]);
  expect(await shownAt(second)).toEqual([0, 120, 40, 80, 160]);
});

const stuckStamps = {
  'are always 0': () => 0,
  'move in whole seconds': (ms) => START + Math.floor((ms + 300) / 1000) * 1000,
  'count seconds': (ms) => Math.floor(ms / 1000),
  'stop moving': (ms) => Math.min(ms, 5000),
};

test.each(Object.entries(stuckStamps))(
  'frames whose stamps %s play evenly at the pace of their arrival, even in bursts',
  async (_, stampAt) => {
    for (const stepMs of [33, 40, 100]) {
      for (const burstMs of [1, 500]) {
        let now = START;
        const feed = newFeed([], { now: () => now });
        const frames = testFrames(Math.round(30_000 / stepMs), { stepMs });
        for (const frame of frames) {
          now = START + Math.ceil(frame.timeMs / burstMs) * burstMs;
          feed.push({ ...frame, timeMs: stampAt(frame.timeMs) });
        }
        feed.interrupt();
        checkPlaylist(textOf(feed));
        const times = await shownAt(feed);
        const steps = times.slice(1).map((time, at) => time - times[at]);
        expect(times).toHaveLength(frames.length);
        expect(Math.abs(feed.window.totalMs - 30_000)).toBeLessThan(1500);
        expect(Math.min(...steps)).toBeGreaterThanOrEqual(0);
        for (const step of steps.slice(-100)) expect(Math.abs(step / stepMs - 1)).toBeLessThan(0.4);
      }
    }
  },
);

test('good stamps time the frames however they arrive, even if one is repeated', async () => {
  const stamps = [0, 40, 80, 120, 120, 200, 500, 540];
  let now = START;
  const frames = stamps.map((time, at) => testFrame(time, { key: at === 0 }));
  const feed = newFeed(frames, { now: () => (now += 700) });
  feed.interrupt();
  expect(await shownAt(feed)).toEqual(stamps);
});

test('a new connection continues the playlist at the true time, and a new format is marked', () => {
  let now = START;
  const feed = newFeed(testFrames(25), { now: () => now });
  feed.interrupt();
  now += 20_000;
  for (const frame of [
    testFrame(0),
    ...testFrames(25, { fromMs: 40 }),
    ...testFrames(26, { fromMs: 1040, codec: 'hevc' }),
  ])
    feed.push(frame);
  const { segments } = checkPlaylist(textOf(feed, 'plain'));
  expect(
    segments.map((each) => [
      each.duration,
      each.programDateTime - START,
      !!each.discontinuity,
      each.map.uri,
    ]),
  ).toEqual([
    [1, 0, false, 'init6.mp4'],
    [1, 20_000, false, 'init6.mp4'],
    [1, 21_000, true, 'init8.mp4'],
  ]);
});

test('blocking requests are held until their part exists, and impossible ones are refused', async () => {
  const feed = newFeed();
  const frames = testFrames(60);
  const pushUpTo = (ms) =>
    frames
      .splice(
        0,
        frames.findIndex(({ timeMs }) => timeMs > ms),
      )
      .forEach((frame) => feed.push(frame));
  const reload = (sequence?, part?) => answerFrom(feed, { file: 'live.m3u8', sequence, part });
  const [first, plain] = [reload(), answerFrom(feed, { file: 'plain.m3u8' })];
  pushUpTo(400);
  expect(await statusOf(first)).toBe('held');
  pushUpTo(600);
  const waiting = [
    reload('6', '3'),
    answerFrom(feed, { file: 'part3.mp4' }),
    reload('6'),
    plain,
    reload('6', '9'),
  ];
  const statuses = () => Promise.all(waiting.map(statusOf));
  expect([await statusOf(first), ...(await statuses())]).toEqual([
    200,
    'held',
    'held',
    'held',
    'held',
    'held',
  ]);
  pushUpTo(800);
  expect(await statuses()).toEqual([200, 200, 'held', 'held', 'held']);
  pushUpTo(1000);
  expect(await statuses()).toEqual([200, 200, 200, 200, 'held']);
  pushUpTo(1200);
  expect(await statusOf(waiting[4])).toBe(200);

  expect(
    await Promise.all([reload('10'), reload('7', '40'), reload(undefined, '1'), reload('-1')]),
  ).toEqual([400, 400, 400, 400]);
  for (const file of ['part99.mp4', 'segment5.mp4', 'segment7.mp4', 'gap.mp4', 'init0.mp4', '..']) {
    expect(await answerFrom(feed, { file }), file).toBe(404);
  }
  const last = reload('8');
  feed.close();
  expect(await last).toBe(503);
});

test('a long stream keeps a bounded window, on disk and under no file name', async () => {
  const feed = newFeed();
  for (const frame of testFrames(25 * 150, { size: 10_000 })) {
    feed.push(frame);
    if (frame.timeMs % 1000 === 0)
      await expect.poll(() => feed.isBackedUp, { interval: 1 }).toBe(false);
  }
  const { segments } = checkPlaylist(textOf(feed, 'plain'));
  expect(segments).toHaveLength(45);
  expect(partsOf(feed)).toHaveLength((45 + 55) * 5 + 4);
  const justUnlisted = await answerFrom(feed, {
    file: `segment${segments[0].mediaSequenceNumber - 1}.mp4`,
  });
  expect((await buffer(justUnlisted.body)).includes('frame at 103960;')).toBe(true);
  expect(await answerFrom(feed, { file: 'segment6.mp4' })).toBe(404);
  await expect.poll(() => readdirSync(folder)).toEqual([]);
});

test('a spool file that is cleared away as it opens is still used, and so still closed', async () => {
  const feed = newFeed(testFrames(10));
  // Nothing is awaited, so the feed cannot get to the file first.
  for (const until = Date.now() + 10_000; !readdirSync(folder)[0] && Date.now() < until;);
  for (const name of readdirSync(folder)) rmSync(join(folder, name));
  for (const frame of testFrames(20, { fromMs: 400, stepMs: 200, size: 1e6 })) feed.push(frame);
  await expect.poll(() => feed.isBackedUp).toBe(false);
});

test('without a disk it plays on from memory, up to a limit', async () => {
  const feed = newFeed(testFrames(100), { spoolFolder: join(folder, 'missing') });
  await tick();
  expect(await shownAt(feed)).toHaveLength(95);
  for (const frame of testFrames(20, { fromMs: 4000, stepMs: 200, size: 1e6 })) feed.push(frame);
  expect(feed.isBackedUp).toBe(true);
});

test('the last 30 seconds reach back to a key frame, with their bytes and times', async () => {
  const frames = testFrames(25 * 50 + 1, { keyEvery: 75 });
  const { body, startTs } = await answerFrom(newFeed(frames), { file: 'recent.ts' });
  expect(startTs).toBe(START + 18_000);
  const saved = Array.from(
    new TransportStreamReader().push(await buffer(body)),
    ({ data, timeMs }) => [data.toString('hex'), timeMs],
  );
  const expected = frames.slice(18 * 25, -2);
  expect(saved).toEqual(
    expected.map(({ data, timeMs }) => [data.toString('hex'), timeMs - 18_000 + saved[0][1]]),
  );
});
