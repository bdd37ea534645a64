// Merges the vehicles in view whose markers would overlap.
import Supercluster from 'supercluster';
import { mapSize } from '@/constants/map';
import { isLocated, type LocatedPosition } from '@/lib/hooks/positions';
import type { TrackedVehicle } from '@/lib/hooks/roster';
import { isInView } from '../surface/camera';
import type { MapViewport } from '../surface/scene';

export type LocatedVehicle = TrackedVehicle & { position: LocatedPosition };

export const isOnMap = (tracked: TrackedVehicle): tracked is LocatedVehicle =>
  isLocated(tracked.position);

/** Up to this many in view, markers merge only where they touch. */
export const CROWD = 80;
const BEYOND_VIEW = 0.15;

/** Only what is in view is indexed, and at one zoom: a tenth of the work of the whole fleet's. */
export function clusterVehicles(vehicles: readonly LocatedVehicle[], { box, zoom }: MapViewport) {
  const inView = vehicles.filter(({ position }) => isInView(box, position, BEYOND_VIEW));
  const level = Math.floor(zoom);
  const reach = inView.length > CROWD ? mapSize.crowdedCluster : mapSize.cluster;
  const index = new Supercluster<{ at: number }>({
    minZoom: level,
    maxZoom: level,
    extent: mapSize.tile,
    radius: reach / 2 ** (zoom - level),
  }).load(
    inView.map(({ position }, at) => ({
      type: 'Feature',
      properties: { at },
      geometry: { type: 'Point', coordinates: [position.lon, position.lat] },
    })),
  );
  return index.getClusters([-180, -90, 180, 90], level).map(({ properties, geometry }) => {
    const leaves =
      'cluster' in properties ? index.getLeaves(properties.cluster_id, Infinity) : [{ properties }];
    const [lon = 0, lat = 0] = geometry.coordinates;
    return { lat, lon, members: leaves.map((leaf) => inView[leaf.properties.at]!) };
  });
}
