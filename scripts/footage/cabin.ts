// The cabin camera: both front seats, seen from the top of the windscreen.
import { head, torso } from './figure';
import {
  blurred,
  clipped,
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

const palette = {
  skin: '#d9a681',
  shade: '#a87352',
  hair: '#2f231c',
  jacket: '#2f4a68',
  shirt: '#c9d1d6',
};

const WINDOW = 'M0,30L104,74Q116,80 117,96L122,190L0,250Z';

/** The door and the trees that fall behind outside it; mirrored for the other side. */
const door = (phase: number, seed: number) =>
  fill('M0,0L140,62L150,360H0Z', '#35373b') +
  clipped(
    `window${seed}`,
    WINDOW,
    slab(0, 20, 130, 240, 'url(#outside)'),
    blurred(
      3,
      repeat(6, (at) => {
        const behind = (phase * 6 + at / 6 + seed) % 1;
        const size = (62 - behind * 36) * (0.7 + scatter(at + seed) * 0.5);
        return oval(
          behind * 240 - 70,
          152 - size * 0.4,
          size * 0.7,
          size,
          at % 2 ? '#4d7034' : '#3a5c2c',
        );
      }),
    ),
  ) +
  stroke(WINDOW, '#17181a', 7) +
  stroke('M20,300L104,250', '#1e1f22', 16);

const seat = (x: number) =>
  moved(
    `translate(${x})`,
    stroke('M-14,130V165M14,130V165', '#8d9297', 4),
    slab(-38, 78, 76, 62, 'url(#cloth)', 22),
    slab(-76, 152, 152, 240, 'url(#cloth)', 40),
    stroke(
      'M-42,168Q-34,260 -44,360M42,168Q34,260 44,360M-36,226H36M-36,282H36',
      '#1b1c1f',
      2,
      0.6,
    ),
  );

function atTheWheel(phase: number): string {
  const steer = wave(phase, 1) * 5 + wave(phase, 3) * 2;
  const arm = (side: number) =>
    stroke(`M${side * 72},-110L${side * 94},-50L${side * 68},${side * steer - 34}`, '#28405b', 31);
  const hand = (side: number) => oval(side * 66, -36, 15, 17, palette.skin);
  return moved(
    'translate(428,338)',
    arm(-1),
    arm(1),
    moved(
      `rotate(${steer})`,
      stroke('M-82,10A82,74 0 0 1 82,10M-80,4H80', '#111214', 15),
      oval(0, 8, 36, 26, '#18191c'),
      hand(-1),
      hand(1),
    ),
  );
}

export const cabin: Scene = (phase) =>
  gradient('outside', '#9cc3e6', '#e9eee9', '#7c9456', '#6a6d72') +
  gradient('cloth', '#55585f', '#2b2d31') +
  gradient('bulkhead', '#2c2e32', '#141517') +
  gradient('roof', '#a19d94', '#6b6963') +
  slab(0, 0, 640, 360, 'url(#bulkhead)') +
  slab(268, 80, 104, 56, '#0c0d0f', 10) +
  stroke(
    repeat(7, (at) => `M${281 + at * 13},84V132`),
    '#3c3f44',
    2,
  ) +
  door(phase, 0) +
  moved('translate(640) scale(-1,1)', door(phase, 0.4)) +
  fill('M0,0H640L504,64Q320,50 136,64Z', 'url(#roof)') +
  slab(292, 18, 56, 16, '#d9d6cc', 6) +
  seat(212) +
  seat(428) +
  stroke('M140,110L150,330', '#17181a', 10) +
  slab(300, 290, 40, 90, '#1f2023', 12) +
  moved(
    `translate(428,${130 + wave(phase, 11) * 0.6}) scale(.58)`,
    torso(palette),
    head(phase, palette),
  ) +
  atTheWheel(phase) +
  fill('M0,360V346Q320,326 640,346V360Z', '#0e0f11');
