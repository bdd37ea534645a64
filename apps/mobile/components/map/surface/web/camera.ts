// Moves Leaflet's camera, keeping the target in the part of the map that nothing covers.
import { SECOND } from '@fleet/core/common';
import { unwrapLon } from '@fleet/core/tracking';
import * as L from 'leaflet';
import { motionMs } from '@/constants';
import { mapMs, mapSize, mapZoom } from '@/constants/map';
import type { CameraMove, MapInsets } from '../scene';
import { prefersStillness, toLeaflet } from './pins';

export function moveCamera(map: L.Map, move: CameraMove, insets: MapInsets = {}) {
  const { top = 0, bottom = 0, left = 0 } = insets;
  // The first move, from the whole world, is not worth watching.
  const animate = !prefersStillness() && map.getZoom() > mapZoom.least ? undefined : false;
  const duration = motionMs.camera / SECOND;
  if ('zoomBy' in move) return void map.setZoom(map.getZoom() + move.zoomBy, { animate });
  if ('fit' in move) {
    const { south, north, west, east } = move.fit;
    const shift = unwrapLon((west + east) / 2, 0) - (west + east) / 2;
    const margin = Math.min(mapSize.fitMargin, map.getSize().x / 12, map.getSize().y / 8);
    return void map.fitBounds(L.latLngBounds([south, west + shift], [north, east + shift]), {
      paddingTopLeft: [left + margin, top + margin],
      paddingBottomRight: [margin, bottom + margin],
      animate,
      duration,
    });
  }
  const zoom = Math.max(map.getZoom(), move.zoom ?? 0);
  const target = map.project(toLeaflet(map, move.center), zoom);
  const center = map.unproject(target.add([-left / 2, (bottom - top) / 2]), zoom);
  const pace = move.glides ? { duration: mapMs.glide / SECOND, easeLinearity: 1 } : { duration };
  map.setView(center, zoom, { animate, ...pace });
}
