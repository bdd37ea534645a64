// One place, with its arrivals and departures.
import { type Place, shapeBox } from '@fleet/core/tracking';
import { useLocalSearchParams } from 'expo-router';
import { useMemo } from 'react';
import { QueryState, Screen, EditAction } from '@/components/ui';
import { usePlace, usePlaceVisits } from '@/lib/hooks/places';
import { useCan } from '@/lib/session';
import { MapLayout } from '../map/MapLayout';
import { fitBox } from '../map/surface/camera';
import { MapSurface } from '../map/surface/MapSurface';
import { SpanChoice, useSpanChoice } from './SpanChoice';
import { VisitList } from './VisitList';

function PlaceVisits({ place: { id, name, shape } }: { place: Place }) {
  const choice = useSpanChoice(7);
  const visits = usePlaceVisits(id, choice.span);
  const scene = useMemo(
    () => ({ areas: [{ shape, selected: true }], camera: fitBox(shapeBox(shape)) }),
    [shape],
  );
  return (
    <MapLayout map={<MapSurface label={name} {...scene} />}>
      <VisitList query={visits}>
        <SpanChoice {...choice} />
      </VisitList>
    </MapLayout>
  );
}

export function PlaceScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = usePlace(id);
  const mayEdit = useCan('manageFleet') && query.isSuccess;
  return (
    <Screen
      title={query.data?.name ?? 'Place'}
      subtitle="Arrivals and departures"
      layout="fill"
      width="full"
      backTo="/places"
      dataFrom={query.dataUpdatedAt}
      actions={mayEdit && <EditAction href={`/places/${id}/edit`} />}
    >
      <QueryState query={query}>{(place) => <PlaceVisits place={place} />}</QueryState>
    </Screen>
  );
}
