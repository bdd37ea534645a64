// What the road camera passes. Sizes are in meters.
import { HORIZON } from './perspective';
import { blurred, fill, gradient, moved, oval, repeat, scatter, slab, stroke } from './svg';

export function tree(seed: number, greens = ['#2c4a26', '#3a5c2c', '#4d7034', '#64853f']): string {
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

export const car = (paint: string, lamps: string) =>
  wheels(0.88, 0.5) +
  fill('M-.84,-.9 L-.64,-1.44 Q0,-1.53 .64,-1.44 L.84,-.9Z', paint) +
  fill('M-.7,-1 L-.56,-1.37 Q0,-1.43 .56,-1.37 L.7,-1Z', '#1d2a35') +
  slab(-0.92, -0.98, 1.84, 0.72, paint, 0.16) +
  slab(-0.9, -0.45, 1.8, 0.22, '#24262a', 0.08) +
  slab(-0.88, -0.87, 0.42, 0.14, lamps, 0.05) +
  slab(0.46, -0.87, 0.42, 0.14, lamps, 0.05) +
  slab(-0.25, -0.68, 0.5, 0.12, '#eee9d6');

export const lorry =
  wheels(1.2, 0.9) +
  slab(-1.27, -3.9, 2.54, 3, '#dfe2e2', 0.05) +
  stroke('M0,-3.8V-1M-.5,-3.7V-1M.5,-3.7V-1', '#9aa0a3', 0.04) +
  slab(-1.25, -0.92, 2.5, 0.3, '#2a2c2f') +
  slab(-1.2, -0.86, 0.4, 0.16, '#d8352a') +
  slab(0.8, -0.86, 0.4, 0.16, '#d8352a');

export const lamp = stroke('M0,0V-9Q0,-10 2,-10M0,-9Q0,-10 -2,-10', '#858c91', 0.17);
export const sign =
  stroke('M-1.2,0V-3M1.2,0V-3', '#858c91', 0.14) +
  slab(-1.9, -5, 3.8, 2.5, '#f2f2ee', 0.2) +
  slab(-1.8, -4.9, 3.6, 2.3, '#1c6b47', 0.15) +
  stroke(
    'M-1.4,-4.3H.3M-1.4,-3.75H0M-1.4,-3.2H.2M.8,-3.2L1.4,-4.2M.9,-4.1L1.4,-4.2L1.5,-3.7',
    '#fff',
    0.18,
  );

/** `side` is 1 for a building right of the road, and -1 for one on the left. */
export const building = (side: number, width: number, floors: number, paint: string) =>
  moved(
    `scale(${side},1)`,
    slab(0, -floors * 3.2, width, floors * 3.2, paint),
    slab(-0.3, -floors * 3.2 - 0.4, width + 0.6, 0.5, '#3c3a3a'),
    slab(0, -floors * 3.2, 0.25, floors * 3.2, '#0003'),
    repeat(floors * 4, (at) =>
      slab(
        0.9 + ((at % 4) * width) / 4,
        -2.6 - Math.floor(at / 4) * 3.2,
        width / 9,
        1.5,
        '#33475a',
      ),
    ),
  );

export const backdrop = (
  sky = ['#4a86c5', '#8fb9de', '#e6e8e0'],
  ground = ['#93a273', '#66803f', '#55702f'],
) =>
  gradient('sky', ...sky) +
  gradient('grass', ...ground) +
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
