// Drawing a circle or polygon on the map: what a tap does, and the handles that reshape it.
import { displace, metersBetween, type PlaceShape, type Point } from '@fleet/core/tracking';
import type { MapPin } from '../map/surface/scene';

/** The limits that the API sets. */
const RADIUS_M = { least: 10, most: 50_000 };

const handle = (
  id: string,
  label: string,
  { lat, lon }: Point,
  onDrag: (to: Point) => void,
): MapPin => ({
  id,
  label,
  lat,
  lon,
  look: { kind: 'handle' },
  onDrag,
});

export function handlesOf(shape: PlaceShape | undefined, onChange: (shape: PlaceShape) => void) {
  if (!shape) return [];
  if (shape.kind === 'polygon') {
    return shape.points.map((corner, index) =>
      handle(`corner ${index}`, `Corner ${index + 1}`, corner, (to) =>
        onChange({
          ...shape,
          points: shape.points.map((point) => (point === corner ? to : point)),
        }),
      ),
    );
  }
  const resize = (to: Point) => {
    const radiusM = Math.min(RADIUS_M.most, Math.max(RADIUS_M.least, metersBetween(shape, to)));
    onChange({ ...shape, radiusM: Math.round(radiusM) });
  };
  return [
    handle('center', 'Center', shape, (to) => onChange({ ...shape, ...to })),
    handle('edge', 'Edge', displace(shape, shape.radiusM, 0), resize),
  ];
}

/** A tap moves a circle, and adds a corner to a polygon. */
export function afterTap(shape: PlaceShape | undefined, point: Point, radiusM: number): PlaceShape {
  if (shape?.kind === 'polygon') return { ...shape, points: [...shape.points, point] };
  return { kind: 'circle', radiusM: shape?.radiusM ?? radiusM, ...point };
}
