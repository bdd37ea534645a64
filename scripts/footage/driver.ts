// The driver-monitoring camera: the face in infrared, with the tracker's box around it.
import { glance, head, torso } from './figure';
import { blurred, fill, glow, moved, slab, stroke, wave, type Scene } from './svg';

const infrared = {
  skin: '#cfcfcf',
  shade: '#858585',
  hair: '#333333',
  jacket: '#5e5e5e',
  shirt: '#a8a8a8',
};

const corner = (x: number, y: number) =>
  moved(`scale(${x},${y})`, stroke('M50,84H68V66', '#5eead4', 1.6));

export const driver: Scene = (phase) =>
  glow('lamp', 0.7, '#3c3c3c', '#1b1b1b', '#0b0b0b') +
  slab(0, 0, 640, 360, 'url(#lamp)') +
  blurred(
    6,
    fill('M660,10L530,50Q512,58 514,80L524,230L660,290Z', '#8c8c8c', 0.4 + wave(phase, 6) * 0.08),
    slab(228, 60, 184, 150, '#262626', 50),
    slab(130, 240, 380, 200, '#2c2c2c', 80),
  ) +
  moved(
    'translate(320,152) scale(1.3)',
    torso(infrared),
    head(phase, infrared),
    moved(
      `translate(${glance(phase) * 0.8},2)`,
      corner(1, 1),
      corner(-1, 1),
      corner(1, -1),
      corner(-1, -1),
    ),
  );
