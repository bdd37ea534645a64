// One place, with its arrivals and departures.
import { type Place, shapeBox } from '@fleet/core/tracking';
import { useLocalSearchParams } from 'expo-router';
import { useMemo, useState } from 'react';
import { QueryState, Screen, EditAction } from '@/components/ui';
import { usePlace, usePlaceVisits } from '@/lib/hooks/places';
import { useCan } from '@/lib/session';
import { MapButtons } from '../map/MapButtons';
import { MapLayout } from '../map/MapLayout';
import { fitBox } from '../map/surface/camera';
import { MapSurface } from '../map/surface/MapSurface';
import type { CameraMove } from '../map/surface/scene';
import { SpanChoice, useSpanChoice } from './SpanChoice';
import { VisitList } from './VisitList';

function PlaceMap({ name, shape }: Place) {
  const [camera, setCamera] = useState<CameraMove>(() => fitBox(shapeBox(shape)));
  const areas = useMemo(() => [{ shape, selected: true }], [shape]);
  return (
    <>
      <MapSurface label={name} {...{ areas, camera }} />
      <MapButtons onMove={setCamera} />
    </>
  );
}

function PlaceVisits({ place }: { place: Place }) {
  const choice = useSpanChoice(7);
  const visits = usePlaceVisits(place.id, choice.span);
  return (
    <MapLayout map={<PlaceMap key={JSON.stringify(place.shape)} {...place} />}>
      <VisitList query={visits} endsNow={!choice.span.to}>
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
