// The road camera: each scenery, seen through a van's windscreen.
import type { Scenery } from '@fleet/simulator/footage';
import { barrier, dashes, fromCab, inOrder, passing, strip } from './perspective';
import { backdrop, building, car, lamp, lorry, sign, tree } from './roadside';
import { oval, repeat, scatter, slab, wave, type Scene } from './svg';

const ASPHALT = 'url(#asphalt)';
const [HEADLAMPS, TAIL_LAMPS] = ['#fffbe0', '#d8352a'];
const post = slab(-0.05, -0.7, 0.1, 0.7, '#6d7377');
const oneOf = (at: number, ...paints: string[]) => paints[at % paints.length] ?? '';

const dualCarriageway = (phase: number, sky: string) => [
  sky,
  strip(-16, -8, ASPHALT),
  strip(-6.1, 4.2, ASPHALT),
  strip(1.8, 1.96, '#e9e9e2'),
  strip(-5.5, -5.35, '#e5c65a'),
  dashes(phase),
  inOrder(
    ...passing(phase, 13, (at) => ({ x: 11 + scatter(at) * 16, shape: tree(at + 1) })),
    ...passing(phase, 9, (at) => ({ x: -22 - scatter(at + 7) * 20, shape: tree(at + 20) })),
    ...passing(
      phase,
      2,
      (at) => ({ x: -10.2 - at * 3.4, shape: car(at ? '#c9ccd0' : '#27364d', HEADLAMPS) }),
      2,
    ),
    ...passing(phase, 3, () => ({ x: -7, shape: lamp })),
    ...passing(phase, 1, () => ({ x: 7.4, shape: sign })),
    ...passing(phase, 36, () => ({ x: 4.6, shape: post })),
    ...passing(phase, 36, () => ({ x: -6.4, shape: post })),
  ),
  barrier(4.55),
  barrier(-6.35),
];

const twoLanes = (phase: number, verge: string, width: number) =>
  strip(-5.6 - width, 2.2 + width, verge) + strip(-5.6, 2.2, ASPHALT) + dashes(phase);

const oncoming = (phase: number, ...paints: string[]) =>
  passing(
    phase,
    paints.length,
    (at) => ({ x: -3.7, shape: car(oneOf(at, ...paints), HEADLAMPS) }),
    2,
  );

const bothSides = (
  phase: number,
  count: number,
  gap: number,
  draw: (side: number, at: number) => string,
) => [
  ...passing(phase, count, (at) => ({ x: 2.2 + gap, shape: draw(1, at) })),
  ...passing(phase, count + 1, (at) => ({ x: -5.6 - gap, shape: draw(-1, at + 2) })),
];

const motorway: Scene = (phase) =>
  fromCab(
    phase,
    ...dualCarriageway(phase, backdrop()),
    inOrder(
      { x: -3.6, z: 46 + wave(phase, 1, 0.3) * 5, shape: lorry },
      { x: wave(phase, 2) * 0.15, z: 19 + wave(phase, 1) * 3, shape: car('#d7dade', TAIL_LAMPS) },
      { x: -3.5, z: 27 - wave(phase, 1, 0.1) * 4, shape: car('#96262a', '#ff6a4d') },
    ),
  );

const rain: Scene = (phase) =>
  fromCab(
    phase,
    ...dualCarriageway(phase, backdrop(['#59626c', '#7e8790', '#aab0b4'], ['#6c7863', '#47593a'])),
    inOrder({ x: 0.1, z: 17 + wave(phase, 1) * 2, shape: lorry }),
    slab(-20, -20, 680, 400, '#39465455'),
  ) + repeat(70, (at) => oval(scatter(at) * 640, scatter(at + 99) * 320, 1.6, 2.6, '#fff', 0.3));

const town: Scene = (phase) =>
  fromCab(
    phase,
    backdrop(undefined, ['#a9a59c', '#8d8a83']),
    twoLanes(phase, '#b9b5ab', 3),
    inOrder(
      ...bothSides(phase, 9, 4, (side, at) =>
        building(
          side,
          11,
          2 + (at % 3),
          oneOf(at, '#b5654a', '#d9c9a8', '#8f9aa3', '#c79a5e', '#e3ded2'),
        ),
      ),
      ...bothSides(phase, 3, 2, (_, at) => tree(at + 3)),
      ...oncoming(phase, '#e2b33c', '#27364d'),
      { x: 0, z: 14 + wave(phase, 1) * 2, shape: car('#2f5f9e', TAIL_LAMPS) },
    ),
  );

const autumn = ['#6b4a1f', '#96621f', '#bf8428', '#d9a93f'];
const country: Scene = (phase) =>
  fromCab(
    phase,
    backdrop(['#5f8fc0', '#c9c9c0', '#f6dfb0'], ['#cdb978', '#c2a348', '#a58631']),
    twoLanes(phase, '#6f7f3c', 2.5),
    inOrder(
      ...bothSides(phase, 5, 4.5, (_, at) => tree(at + 11, autumn)),
      ...bothSides(phase, 12, 0.8, () => post),
      ...oncoming(phase, '#96262a'),
    ),
  );

const estate: Scene = (phase) =>
  fromCab(
    phase,
    backdrop(['#9fb0bf', '#c9d2d8', '#e9e9e4'], ['#8b9478', '#6f7d55']),
    twoLanes(phase, '#9a9a96', 5),
    inOrder(
      ...bothSides(phase, 3, 9, (side, at) =>
        building(side, 30, 2, oneOf(at, '#aeb8bf', '#5f7f96', '#d5d7d4')),
      ),
      ...passing(phase, 3, () => ({ x: 5.2, shape: lorry })),
      ...passing(phase, 4, () => ({ x: -7, shape: lamp })),
      { x: 0, z: 30 + wave(phase, 1) * 4, shape: car('#25282c', TAIL_LAMPS) },
    ),
  );

export const roads: Record<Scenery, Scene> = { motorway, town, country, rain, estate };
