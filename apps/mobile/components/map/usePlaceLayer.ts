// The organization's places as a quiet layer under whatever else a map shows.
import { shapeCentre } from '@fleet/core/tracking';
import { useMemo } from 'react';
import { mapZoom } from '@/constants/map';
import { usePlaces } from '@/lib/hooks/places';
import { isInView } from './surface/camera';
import type { MapArea, MapPin, MapViewport } from './surface/scene';

const MOST_NAMES = 40;

export function usePlaceLayer(viewport: MapViewport | undefined, exceptId?: string) {
  const { items } = usePlaces();
  const areas = useMemo(
    () => (items ?? []).filter(({ id }) => id !== exceptId) satisfies MapArea[],
    [items, exceptId],
  );
  const names = useMemo(() => {
    if (!viewport || viewport.zoom < mapZoom.places) return [];
    const pins = areas
      .map(({ id, name, shape }): MapPin => ({ id, ...shapeCentre(shape), look: { kind: 'name' }, label: name, caption: name }))
      .filter((pin) => isInView(viewport.box, pin));
    return pins.length > MOST_NAMES ? [] : pins;
  }, [areas, viewport]);
  return { areas, names };
}
