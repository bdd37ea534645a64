// Lines and areas as Leaflet layers.
import { type Point, unwrapLon } from '@fleet/core/tracking';
import * as L from 'leaflet';
import { colors, size } from '@/constants';
import { mapOpacity, mapSize } from '@/constants/map';
import type { MapArea, MapLine } from '../scene';

/** A path that starts near the meridian `near` and never jumps around the world. */
export function continuousPath(points: readonly Point[], near: number): L.LatLngTuple[] {
  let lon = near;
  return points.map((point) => [point.lat, (lon = unwrapLon(point.lon, lon))]);
}

/** One layer for each color, however often the color changes, above a dark casing. */
export function lineLayers(lines: readonly MapLine[], near: number): L.Layer[] {
  const faint: L.Layer[] = [];
  const casings: L.LatLngTuple[][] = [];
  const runsByColor = new Map<string, L.LatLngTuple[][]>();
  const draw = (paths: L.LatLngTuple[][], color: string, weight: number, dashArray?: number[]) =>
    L.polyline(paths, { color, weight, dashArray, interactive: false });

  for (const { points, color, style } of lines) {
    const path = continuousPath(points, near);
    const colorAt = (index: number) => (typeof color === 'string' ? color : color[index]!);
    if (style) {
      const dash = style === 'dashed' ? [...mapSize.dash] : undefined;
      faint.push(draw([path], colorAt(0), mapSize.thinRoute, dash));
      continue;
    }
    casings.push(path);
    for (let from = 0, to = 1; to < path.length; to++) {
      if (to + 1 < path.length && colorAt(to + 1) === colorAt(to)) continue;
      if (!runsByColor.has(colorAt(to))) runsByColor.set(colorAt(to), []);
      runsByColor.get(colorAt(to))!.push(path.slice(from, to + 1));
      from = to;
    }
  }
  const runs = [...runsByColor].map(([color, paths]) => draw(paths, color, mapSize.route));
  return [...faint, draw(casings, colors.screen, mapSize.casing), ...runs];
}

export const areaLayers = (areas: readonly MapArea[], near: number): L.Layer[] =>
  areas.map(({ shape, selected }) => {
    const look = {
      interactive: false,
      color: selected ? colors.accent : colors.outline,
      weight: selected ? size.edge : size.hairline,
      fillOpacity: selected ? mapOpacity.selectedArea : mapOpacity.area,
    };
    return shape.kind === 'circle'
      ? L.circle([shape.lat, unwrapLon(shape.lon, near)], { ...look, radius: shape.radiusM })
      : L.polygon(continuousPath(shape.points, near), look);
  });
