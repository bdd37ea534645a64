// Draws a vehicle's marker, and the shapes that other pins share. A script runs it outside the app.
import { type VehicleState, vehicleStates } from '@fleet/core/tracking';
import { colors } from '@/constants/colors';
import { size } from '@/constants/layout';
import { vehicleStateLooks } from '@/constants/status';
import type { VehicleLook } from './scene';

export const INK = colors.onFill;
export const DISC = size.marker / 2;
const HEADING_STEP = 15;

export const circle = (r: number, fill: string, more = '') =>
  `<circle r="${r}" fill="${fill}" ${more}/>`;

/** The dark edge keeps a marker apart from a light base map. */
export const disc = (r: number, fill: string) =>
  circle(r + 1, INK) + circle(r, colors.ring) + circle(r - size.edge, fill);

export const stroked = (path: string) =>
  `<path d="${path}" fill="none" stroke="${INK}" stroke-width="2" stroke-linecap="round"/>`;

/** A square of `size.touch` around the pin's position. */
export const framed = (shapes: string) =>
  `<svg xmlns="http://www.w3.org/2000/svg" width="${size.touch}" height="${size.touch}" ` +
  `viewBox="${-size.touch / 2} ${-size.touch / 2} ${size.touch} ${size.touch}">${shapes}</svg>`;

const stateGlyphs: Record<VehicleState, string> = {
  moving: `<path d="M0-8 6 6.5 0 3.2-6 6.5Z" fill="${INK}"/>`,
  idle: `<path d="M-4.5-5h3.2v10h-3.2ZM1.3-5h3.2v10h-3.2Z" fill="${INK}"/>`,
  stopped: `<rect x="-4.5" y="-4.5" width="9" height="9" rx="1.5" fill="${INK}"/>`,
  offline: stroked('M-4.2-4.2a6 6 0 0 0 8.4 8.4 6 6 0 0 0-8.4-8.4l8.4 8.4'),
  none: '',
};

export const stateColor = (state: VehicleState) => colors[vehicleStateLooks[state].color];

const turnOf = ({ state, heading }: VehicleLook) =>
  state === 'moving' ? (Math.round(heading / HEADING_STEP) * HEADING_STEP) % 360 : 0;

export function vehicleShapes(look: VehicleLook) {
  const flag = circle(7, INK) + circle(6, colors.critical) + stroked('M0-3v2.5M0 3v.1');
  return (
    disc(DISC, stateColor(look.state)) +
    `<g transform="rotate(${turnOf(look)})">${stateGlyphs[look.state]}</g>` +
    (look.flagged ? `<g transform="translate(12 -12)">${flag}</g>` : '')
  );
}

/** Each heading has its own picture, because Android's marker ignores a change of `rotation`. */
export const pictureName = (look: VehicleLook) => `${look.state}_${turnOf(look)}`;

/** The drawing behind each picture in assets/markers, by its name. */
export function vehicleDrawings() {
  const headings = Array.from({ length: 360 / HEADING_STEP }, (_, step) => step * HEADING_STEP);
  const looks = vehicleStates
    .filter((state) => state !== 'none')
    .flatMap((state) => headings.map((heading) => ({ state, heading })));
  return Object.fromEntries(looks.map((look) => [pictureName(look), framed(vehicleShapes(look))]));
}
