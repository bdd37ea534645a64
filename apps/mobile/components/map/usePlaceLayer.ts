// The organization's places as a quiet layer under whatever else a map shows.
import { type Place, shapeCenter } from '@fleet/core/tracking';
import { useMemo } from 'react';
import { mapZoom } from '@/constants/map';
import { usePlaces } from '@/lib/hooks/places';
import { isInView } from './surface/camera';
import { withRoomyCaptions } from './surface/captions';
import type { MapPin, MapViewport } from './surface/scene';

const MOST_NAMES = 40;

/** The names of the places in view, unless they are too many to read. */
export function placeNames(places: readonly Place[], viewport?: MapViewport): MapPin[] {
  const pins = places
    .map(({ id, name, shape }): MapPin => ({
      id,
      ...shapeCenter(shape),
      look: { kind: 'name' },
      label: name,
      caption: name,
    }))
    .filter((pin) => viewport && isInView(viewport.box, pin));
  if (!viewport || pins.length > MOST_NAMES) return [];
  return withRoomyCaptions(pins, viewport.zoom).filter((pin) => pin.caption);
}

export function usePlaceLayer(viewport?: MapViewport, exceptId?: string) {
  const { items } = usePlaces();
  const areas = useMemo(() => (items ?? []).filter(({ id }) => id !== exceptId), [items, exceptId]);
  const names = useMemo(
    () => (viewport && viewport.zoom >= mapZoom.places ? placeNames(areas, viewport) : []),
    [areas, viewport],
  );
  return { areas, names };
}
