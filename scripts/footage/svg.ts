// The few SVG shapes that the scenes are drawn with.
const WIDTH = 640;
const HEIGHT = 360;

/** Draws one frame. `phase` runs from 0 to 1 over the loop, and both ends look the same. */
export type Scene = (phase: number) => string;

export const wave = (phase: number, cycles: number, shift = 0) =>
  Math.sin(2 * Math.PI * (phase * cycles + shift));

/** Rises from 0 to 1 and back, within `width` of the moment `at`. */
export const pulse = (phase: number, at: number, width: number) =>
  Math.cos((Math.min(Math.abs(phase - at) / width, 1) * Math.PI) / 2) ** 2;

/** A fixed number from 0 to 1 for each seed, so that every run draws the same picture. */
export const scatter = (seed: number) => Math.abs(Math.sin(seed * 91.7 + 3) * 4375.85) % 1;

export const repeat = (count: number, draw: (index: number) => string) =>
  Array.from({ length: count }, (_, index) => draw(index)).join('');

export const fill = (path: string, paint: string, opacity = 1) =>
  `<path d="${path}" fill="${paint}" opacity="${opacity}"/>`;

export const stroke = (path: string, paint: string, width: number, opacity = 1) =>
  `<path d="${path}" fill="none" stroke="${paint}" stroke-width="${width}" opacity="${opacity}"
    stroke-linecap="round" stroke-linejoin="round"/>`;

export const oval = (x: number, y: number, rx: number, ry: number, paint: string, opacity = 1) =>
  `<ellipse cx="${x}" cy="${y}" rx="${rx}" ry="${ry}" fill="${paint}" opacity="${opacity}"/>`;

export const slab = (x: number, y: number, w: number, h: number, paint: string, radius = 0) =>
  `<rect x="${x}" y="${y}" width="${w}" height="${h}" rx="${radius}" fill="${paint}"/>`;

export const moved = (transform: string, ...parts: string[]) =>
  `<g transform="${transform}">${parts.join('')}</g>`;

export const blurred = (radius: number, ...parts: string[]) =>
  `<filter id="blur${radius}" x="-50%" y="-100%" width="200%" height="300%">
    <feGaussianBlur stdDeviation="${radius}"/></filter>
  <g filter="url(#blur${radius})">${parts.join('')}</g>`;

export const clipped = (id: string, path: string, ...parts: string[]) =>
  `<clipPath id="${id}"><path d="${path}"/></clipPath><g clip-path="url(#${id})">${parts.join('')}</g>`;

const stops = (colors: string[]) =>
  colors
    .map((color, at) => `<stop offset="${at / (colors.length - 1)}" stop-color="${color}"/>`)
    .join('');

/** Defines a top-to-bottom paint, used as `url(#id)`. */
export const gradient = (id: string, ...colors: string[]) =>
  `<linearGradient id="${id}" x2="0" y2="1">${stops(colors)}</linearGradient>`;

export const glow = (id: string, radius: number, ...colors: string[]) =>
  `<radialGradient id="${id}" r="${radius}">${stops(colors)}</radialGradient>`;

/** Adds a lens's dark corners, and a caption so that nobody takes the picture for real. */
export const framed = (picture: string) =>
  `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${HEIGHT}">${picture}
  ${glow('lens', 0.75, '#0000', '#0000', '#0007')}${slab(0, 0, WIDTH, HEIGHT, 'url(#lens)')}
  <text x="320" y="353" text-anchor="middle" font-family="monospace" font-size="10" fill="#fff"
    opacity="0.6" letter-spacing="2">SIMULATED</text></svg>`;
