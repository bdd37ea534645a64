// The replay clock, against players that drift, stall and end as real ones do.
import { Replay, TICK_MS, type Lane, type Steerable } from './replay';

function camera(from: number, seconds: number, clockError = 1) {
  const player = {
    currentTime: 0,
    duration: seconds,
    playbackRate: 1,
    playing: false,
    status: 'readyToPlay' as Steerable['status'],
    play() {
      if (player.currentTime >= seconds) player.currentTime = 0;
      player.playing = true;
    },
    pause() {
      player.playing = false;
    },
  };
  const advance = () => {
    if (!player.playing || player.status !== 'readyToPlay') return;
    player.currentTime += (TICK_MS / 1000) * player.playbackRate * clockError;
    if (player.currentTime >= seconds)
      Object.assign(player, { currentTime: seconds, playing: false });
  };
  return { player, from, to: from + seconds * 1000, frameMs: 40, advance };
}
const shown = (lane: Lane) => lane.from + lane.player.currentTime * 1000;

function replayOf(...cameras: ReturnType<typeof camera>[]) {
  const bounds = { from: -30_000, to: 30_000 };
  const footage = { from: 0, to: Math.max(...cameras.map((lane) => lane.to)) };
  const replay = new Replay(bounds, footage, 0);
  cameras.forEach((lane) => replay.attach(lane));
  replay.load(bounds, footage);
  const run = (ms: number) => {
    for (let passed = 0; passed < ms; passed += TICK_MS) {
      cameras.forEach((lane) => lane.advance());
      replay.tick(TICK_MS);
    }
  };
  return { replay, run };
}

test('cameras with fast and slow clocks, and one that starts later, stay in step', () => {
  const cameras = [camera(0, 20), camera(0, 20, 1.05), camera(3000, 17, 0.95)];
  const { replay, run } = replayOf(...cameras);
  run(15_000);
  expect(replay.read().at).toBeCloseTo(15_000, -3);
  for (const lane of cameras) expect(Math.abs(shown(lane) - replay.read().at)).toBeLessThan(50);
});

test('all wait for a camera that stalls, and go on without one that fails', () => {
  const [road, cabin] = [camera(0, 20), camera(0, 20)];
  const { replay, run } = replayOf(road, cabin);
  run(2000);
  cabin.player.status = 'loading';
  run(3000);
  expect(shown(road) - shown(cabin)).toBeLessThan(100);
  cabin.player.status = 'error';
  run(3000);
  expect(replay.read().at).toBeCloseTo(5000, -3);
});

test('it outlasts a short clip, stops at the end, and then plays from the start', () => {
  const [road, cabin] = [camera(0, 2), camera(0, 5)];
  const { replay, run } = replayOf(road, cabin);
  run(6000);
  expect(replay.read()).toMatchObject({ at: 5000, playing: false });
  expect(road.player.currentTime).toBeCloseTo(2, 0);
  replay.toggle();
  run(1000);
  expect(shown(road)).toBeCloseTo(1000, -3);
});

test('slow motion slows every camera, and a frame step pauses and moves by one frame', () => {
  const [road, cabin] = [camera(0, 20), camera(0, 20)];
  const { replay, run } = replayOf(road, cabin);
  replay.setSpeed(0.25);
  run(4000);
  expect(Math.abs(shown(cabin) - 1000)).toBeLessThan(60);
  replay.seek(1010);
  replay.stepFrame(1);
  replay.stepFrame(1);
  replay.stepFrame(-1);
  expect([shown(road), shown(cabin)]).toEqual([1060, 1060]);
  expect(road.player.playing).toBe(false);
});

test('footage that arrives later does not take the controls from the viewer', () => {
  const { replay } = replayOf(camera(0, 20));
  replay.pauseAt(7000);
  replay.load({ from: -60_000, to: 60_000 }, { from: -60_000, to: 60_000 });
  expect(replay.read()).toMatchObject({ at: 7000, playing: false });
});
