// The road camera: a dual carriageway seen through a van's windscreen.
import {
  blurred,
  fill,
  gradient,
  moved,
  oval,
  repeat,
  scatter,
  slab,
  stroke,
  wave,
  type Scene,
} from './svg';

const HORIZON = 168;
const LENS = 430;
const CAMERA_HEIGHT = 1.9;
/** Metres driven in one loop; everything beside the road repeats within it. */
const LOOP_METRES = 144;
const VIEW_METRES = 2 * LOOP_METRES;

/** Screen position of a point `x` metres right, `z` ahead and `y` above a gently bending road. */
const project = (x: number, z: number, y = 0) =>
  `${320 + ((x + z * z * 0.0003) * LENS) / z},${HORIZON + ((CAMERA_HEIGHT - y) * LENS) / z}`;

const depths = (near: number, far: number) =>
  Array.from({ length: 25 }, (_, step) => near * (far / near) ** (step / 24));

function strip(left: number, right: number, paint: string, near = 1, far = VIEW_METRES): string {
  const edge = (x: number) => depths(near, far).map((z) => project(x, z));
  return fill(`M${[...edge(left), ...edge(right).reverse()].join(' ')}Z`, paint);
}

function barrier(x: number): string {
  const edge = (y: number) => depths(1, VIEW_METRES).map((z) => project(x, z, y));
  return fill(`M${[...edge(0.5), ...edge(0.8).reverse()].join(' ')}Z`, '#b4babd');
}

interface Prop {
  x: number;
  z: number;
  /** Drawn in metres, standing on the origin. */
  shape: string;
}

const stand = ({ x, z, shape }: Prop) =>
  `<g opacity="${Math.min(1, (VIEW_METRES - z) / 120)}">
    ${moved(`translate(${project(x, z)}) scale(${LENS / z})`, shape)}</g>`;

function tree(seed: number): string {
  const greens = ['#2c4a26', '#3a5c2c', '#4d7034', '#64853f'];
  const leaves = repeat(20, (at) => {
    const [x, y] = [scatter(seed + at) * 4 - 2, -3.4 - scatter(seed * 3 + at) * 3 - at * 0.08];
    const size = 1.7 - at * 0.055;
    return oval(x, y, size, size * 0.85, greens[Math.floor(at / 5)] ?? '');
  });
  const whole = oval(0.8, 0, 3, 0.2, '#000', 0.2) + slab(-0.2, -3, 0.4, 3, '#41342a') + leaves;
  return moved(`scale(${0.8 + scatter(seed) * 0.7})`, whole);
}

const wheels = (half: number, size: number) =>
  oval(0, 0, half * 1.2, 0.14, '#000', 0.55) +
  slab(-half, -size, 0.3, size, '#131416', 0.06) +
  slab(half - 0.3, -size, 0.3, size, '#131416', 0.06);

const car = (paint: string, lamps: string) =>
  wheels(0.88, 0.5) +
  fill('M-.84,-.9 L-.64,-1.44 Q0,-1.53 .64,-1.44 L.84,-.9Z', paint) +
  fill('M-.7,-1 L-.56,-1.37 Q0,-1.43 .56,-1.37 L.7,-1Z', '#1d2a35') +
  slab(-0.92, -0.98, 1.84, 0.72, paint, 0.16) +
  slab(-0.9, -0.45, 1.8, 0.22, '#24262a', 0.08) +
  slab(-0.88, -0.87, 0.42, 0.14, lamps, 0.05) +
  slab(0.46, -0.87, 0.42, 0.14, lamps, 0.05) +
  slab(-0.25, -0.68, 0.5, 0.12, '#eee9d6');

const lorry =
  wheels(1.2, 0.9) +
  slab(-1.27, -3.9, 2.54, 3, '#dfe2e2', 0.05) +
  stroke('M0,-3.8V-1M-.5,-3.7V-1M.5,-3.7V-1', '#9aa0a3', 0.04) +
  slab(-1.25, -0.92, 2.5, 0.3, '#2a2c2f') +
  slab(-1.2, -0.86, 0.4, 0.16, '#d8352a') +
  slab(0.8, -0.86, 0.4, 0.16, '#d8352a');

const lamp = stroke('M0,0V-9Q0,-10 2,-10M0,-9Q0,-10 -2,-10', '#858c91', 0.17);
const sign =
  stroke('M-1.2,0V-3M1.2,0V-3', '#858c91', 0.14) +
  slab(-1.9, -5, 3.8, 2.5, '#f2f2ee', 0.2) +
  slab(-1.8, -4.9, 3.6, 2.3, '#1c6b47', 0.15) +
  stroke(
    'M-1.4,-4.3H.3M-1.4,-3.75H0M-1.4,-3.2H.2M.8,-3.2L1.4,-4.2M.9,-4.1L1.4,-4.2L1.5,-3.7',
    '#fff',
    0.18,
  );

const backdrop =
  gradient('sky', '#4a86c5', '#8fb9de', '#e6e8e0') +
  gradient('grass', '#93a273', '#66803f', '#55702f') +
  gradient('asphalt', '#8b8e92', '#56595e', '#414347') +
  slab(-20, -20, 680, HORIZON + 22, 'url(#sky)') +
  blurred(
    5,
    repeat(22, (at) =>
      oval(
        scatter(at % 6) * 640 + scatter(at + 40) * 90 - 45,
        25 + (at % 6) * 17 + scatter(at) * 9,
        42 - (at % 6) * 3,
        9 - (at % 6),
        '#fff',
        0.55,
      ),
    ),
  ) +
  fill('M-20,170V140Q60,112 150,138T320,140T480,128T660,146V170Z', '#9db1bd') +
  fill('M-20,170V156Q110,138 230,158T450,156T660,150V170Z', '#7f9a86') +
  slab(-20, HORIZON, 680, 220, 'url(#grass)');

export const road: Scene = (phase) => {
  const passing = (count: number, make: (index: number) => Omit<Prop, 'z'>, laps = 1) =>
    Array.from({ length: count * 2 }, (_, index) => ({
      ...make(index % count),
      z: (((index + 0.4) / count + 8 - phase * laps) * LOOP_METRES) % VIEW_METRES,
    })).filter(({ z }) => z > 1.5);
  const inOrder = (props: Prop[]) =>
    props
      .sort((a, b) => b.z - a.z)
      .map(stand)
      .join('');
  const post = slab(-0.05, -0.7, 0.1, 0.7, '#6d7377');
  return moved(
    `translate(${wave(phase, 1) * 3},${wave(phase, 11) * 0.5})`,
    backdrop,
    strip(-16, -8, 'url(#asphalt)'),
    strip(-6.1, 4.2, 'url(#asphalt)'),
    strip(1.8, 1.96, '#e9e9e2'),
    strip(-5.5, -5.35, '#e5c65a'),
    ...passing(12, () => ({ x: 0, shape: '' })).map(({ z }) =>
      strip(-1.87, -1.73, '#e9e9e2', Math.max(1, z - 4), z),
    ),
    inOrder([
      ...passing(13, (at) => ({ x: 11 + scatter(at) * 16, shape: tree(at + 1) })),
      ...passing(9, (at) => ({ x: -22 - scatter(at + 7) * 20, shape: tree(at + 20) })),
      ...passing(
        2,
        (at) => ({ x: -10.2 - at * 3.4, shape: car(at ? '#c9ccd0' : '#27364d', '#fffbe0') }),
        2,
      ),
      ...passing(3, () => ({ x: -7, shape: lamp })),
      ...passing(1, () => ({ x: 7.4, shape: sign })),
      ...passing(36, () => ({ x: 4.6, shape: post })),
      ...passing(36, () => ({ x: -6.4, shape: post })),
    ]),
    barrier(4.55),
    barrier(-6.35),
    inOrder([
      { x: -3.6, z: 46 + wave(phase, 1, 0.3) * 5, shape: lorry },
      { x: wave(phase, 2) * 0.15, z: 19 + wave(phase, 1) * 3, shape: car('#d7dade', '#d8352a') },
      { x: -3.5, z: 27 - wave(phase, 1, 0.1) * 4, shape: car('#96262a', '#ff6a4d') },
    ]),
  ).concat(
    gradient('bonnet', '#39424c', '#0e1013'),
    fill('M0,360V342Q320,306 640,342V360Z', 'url(#bonnet)'),
  );
};
