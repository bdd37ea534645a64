// The drawn driver that both inward cameras see: head, shoulders and seat belt.
import { clipped, fill, glow, moved, oval, pulse, stroke, wave } from './svg';

export interface Palette {
  skin: string;
  shade: string;
  hair: string;
  jacket: string;
  shirt: string;
}

/** How far the head is turned: a slow sway, and one look at the mirror per loop. */
export const glance = (phase: number) => wave(phase, 2) * 2 + pulse(phase, 0.6, 0.12) * 13;

function eye(side: number, phase: number, { hair, shade }: Palette): string {
  const open = 1 - Math.max(pulse(phase, 0.2, 0.025), pulse(phase, 0.83, 0.025));
  const lid = `M-12,0Q0,${3 - 13 * open} 12,0`;
  const outline = `${lid}Q0,7 -12,0Z`;
  const gaze = glance(phase) * 0.3;
  return moved(
    `translate(${side * 23},-8)`,
    oval(0, -1, 17, 10, shade, 0.35),
    clipped(
      `eye${side}`,
      outline,
      fill(outline, '#e8e8e8'),
      oval(gaze, -1, 5.2, 5.2, hair),
      oval(gaze + 1.5, -2, 1.2, 1.2, '#fff'),
    ),
    stroke(lid, hair, 1.8),
    stroke(`M${-side * 12},-14Q${side * 3},-19 ${side * 15},-13`, hair, 4),
  );
}

/** Centered between the ears, about 120 units wide and 160 tall. */
export function head(phase: number, palette: Palette): string {
  const { skin, shade, hair } = palette;
  const turn = glance(phase);
  return moved(
    `translate(${turn * 0.5},${wave(phase, 7) * 0.8}) rotate(${turn * 0.15})`,
    glow('skin', 0.62, skin, skin, shade),
    oval(-55 - turn * 0.1, 2, 8, 16, shade),
    oval(55 - turn * 0.3, 2, 8, 16, shade),
    fill('M-54,-20C-54,-90 54,-90 54,-20C55,40 34,76 0,77C-34,76 -55,40 -54,-20Z', 'url(#skin)'),
    fill(
      'M-56,-6C-72,-70 -30,-92 4,-88C46,-92 70,-60 56,-6L49,-30Q44,-48 34,-54Q-6,-42 -38,-52Q-48,-40 -50,-28Z',
      hair,
    ),
    moved(
      `translate(${turn * 0.7})`,
      eye(-1, phase, palette),
      eye(1, phase, palette),
      stroke('M-5,-4Q-6,10 -11,21Q-8,27 -4,25Q0,29 4,25Q8,27 11,21', shade, 2.4),
      oval(0, 49, 12, 4.5, shade, 0.6),
      stroke('M-18,44Q-6,44 0,45Q6,44 18,44', hair, 2, 0.75),
    ),
  );
}

/** In the head's coordinates. */
export const torso = ({ shade, jacket, shirt }: Palette) =>
  fill('M-30,40H30L34,110H-34Z', shade) +
  fill(
    'M-34,88Q-80,104 -122,120Q-152,136 -150,200L-125,380H125L150,200Q152,136 122,120Q80,104 34,88Q0,124 -34,88Z',
    jacket,
  ) +
  fill('M-34,88Q0,124 34,88L26,150L0,200L-26,150Z', shirt) +
  stroke('M-36,86L-54,118L-28,148L0,202L28,148L54,118L36,86M0,202V380', '#000', 3, 0.3) +
  stroke('M104,108L-96,350', '#17181a', 24);
