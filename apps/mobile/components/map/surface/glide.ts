// Slides a marker from where it is drawn to its newest fix, and never beyond it.
import { metersBetween, type Point, pointBetween } from '@fleet/core/tracking';
import { mapMs } from '@/constants/map';

/** Farther than this, the way between two fixes is anyone's guess. */
const LONGEST_GLIDE_M = 1500;

export function createGlider(start: Point, draw: (point: Point) => void) {
  let shown = start;
  let target = start;
  let frame = 0;
  const stop = () => cancelAnimationFrame(frame);
  const show = (point: Point) => draw((shown = point));
  return {
    stop,
    shown: () => shown,
    moveTo(next: Point, glides = false) {
      if (next.lat === target.lat && next.lon === target.lon) return;
      stop();
      target = next;
      if (!glides || metersBetween(shown, next) > LONGEST_GLIDE_M) return show(next);
      const [from, began] = [shown, Date.now()];
      const step = () => {
        const share = (Date.now() - began) / mapMs.glide;
        show(share < 1 ? pointBetween(from, next, share) : next);
        if (share < 1) frame = requestAnimationFrame(step);
      };
      frame = requestAnimationFrame(step);
    },
  };
}
