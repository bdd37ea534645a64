// How a road and what stands beside it look from a moving cab.
import { fill, gradient, moved, wave } from './svg';

export const HORIZON = 168;
const LENS = 430;
const CAMERA_HEIGHT = 1.9;
/** Meters driven in one loop; everything beside the road repeats within it. */
const LOOP_METERS = 144;
const VIEW_METERS = 2 * LOOP_METERS;

/** Screen position of a point `x` meters right, `z` ahead and `y` above a gently bending road. */
export const project = (x: number, z: number, y = 0) =>
  `${320 + ((x + z * z * 0.0003) * LENS) / z},${HORIZON + ((CAMERA_HEIGHT - y) * LENS) / z}`;

const depths = (near: number, far: number) =>
  Array.from({ length: 25 }, (_, step) => near * (far / near) ** (step / 24));

export function strip(
  left: number,
  right: number,
  paint: string,
  near = 1,
  far = VIEW_METERS,
): string {
  const edge = (x: number) => depths(near, far).map((z) => project(x, z));
  return fill(`M${[...edge(left), ...edge(right).reverse()].join(' ')}Z`, paint);
}

export function barrier(x: number): string {
  const edge = (y: number) => depths(1, VIEW_METERS).map((z) => project(x, z, y));
  return fill(`M${[...edge(0.5), ...edge(0.8).reverse()].join(' ')}Z`, '#b4babd');
}

export interface Prop {
  x: number;
  z: number;
  /** Drawn in meters, standing on the origin. */
  shape: string;
}

const stand = ({ x, z, shape }: Prop) =>
  `<g opacity="${Math.min(1, (VIEW_METERS - z) / 120)}">
    ${moved(`translate(${project(x, z)}) scale(${LENS / z})`, shape)}</g>`;

/** `count` things for each loop's length of road, where they are at this phase. */
export const passing = (
  phase: number,
  count: number,
  make: (index: number) => Omit<Prop, 'z'>,
  laps = 1,
) =>
  Array.from({ length: count * 2 }, (_, index) => ({
    ...make(index % count),
    z: (((index + 0.4) / count + 8 - phase * laps) * LOOP_METERS) % VIEW_METERS,
  })).filter(({ z }) => z > 1.5);

export const inOrder = (...props: Prop[]) =>
  props
    .sort((a, b) => b.z - a.z)
    .map(stand)
    .join('');

export const dashes = (phase: number) =>
  passing(phase, 12, () => ({ x: 0, shape: '' }))
    .map(({ z }) => strip(-1.87, -1.73, '#e9e9e2', Math.max(1, z - 4), z))
    .join('');

export const fromCab = (phase: number, ...parts: string[]) =>
  moved(`translate(${wave(phase, 1) * 3},${wave(phase, 11) * 0.5})`, ...parts).concat(
    gradient('bonnet', '#39424c', '#0e1013'),
    fill('M0,360V342Q320,306 640,342V360Z', 'url(#bonnet)'),
  );
