// Drops the captions that would cover another marker or caption.
import { offsetFrom } from '@fleet/core/tracking';
import { size, typeScale } from '@/constants';
import { mapSize } from '@/constants/map';
import { metersPerPixel } from './camera';
import type { MapPin } from './scene';

const { fontSize, lineHeight } = typeScale.pill;
const LETTER_WIDTH = 0.6 * fontSize;
const CAPTION_DROP = (size.touch + lineHeight) / 2;

type Patch = { x: number; y: number; width: number; height: number };

const overlap = (a: Patch, b: Patch) =>
  Math.abs(a.x - b.x) < (a.width + b.width) / 2 && Math.abs(a.y - b.y) < (a.height + b.height) / 2;

/** Earlier pins win, and a selected one always keeps its caption. */
export function withRoomyCaptions(pins: MapPin[], zoom: number): MapPin[] {
  const [origin] = pins;
  if (!origin) return pins;
  const scale = metersPerPixel(origin.lat, zoom);
  const discs = pins.map((pin): Patch => {
    const { x, y } = offsetFrom(origin, pin);
    return { x: x / scale, y: -y / scale, width: size.marker, height: size.marker };
  });
  const taken = discs.filter((_, index) => pins[index]!.look.kind !== 'name');
  return pins.map((pin, index) => {
    if (!pin.caption) return pin;
    const { x, y } = discs[index]!;
    const width = Math.min(mapSize.caption, pin.caption.length * LETTER_WIDTH);
    const patch = {
      x,
      y: y + (pin.look.kind === 'name' ? -CAPTION_DROP : CAPTION_DROP),
      width,
      height: lineHeight,
    };
    if (!pin.selected && taken.some((other) => overlap(patch, other))) {
      return { ...pin, caption: undefined };
    }
    taken.push(patch);
    return pin;
  });
}
