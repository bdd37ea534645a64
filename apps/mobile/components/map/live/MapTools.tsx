// The button and sheet that lead from the live map to places, "Who was here?" and the base map.
import { useState } from 'react';
import { FloatingButton, ListRow, RowGroup, Sheet } from '@/components/ui';
import type { MapViewport } from '../surface/scene';
import { viewParam } from '../viewParam';
import { useMayChooseBaseMap } from './MapNotices';

export function MapTools({ viewport }: { viewport?: MapViewport }) {
  const [isOpen, setOpen] = useState(false);
  const mayChoose = useMayChooseBaseMap();
  const close = () => setOpen(false);
  return (
    <>
      <FloatingButton
        icon="layers-outline"
        label="Places and map tools"
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <Sheet title="Map tools" onClose={close}>
          <RowGroup>
            <ListRow
              icon="location-outline"
              title="Places"
              subtitle="Name sites, and see arrivals and departures"
              href="/places"
              onPress={close}
            />
            <ListRow
              icon="footsteps-outline"
              title="Who was here?"
              subtitle="Find the vehicles that passed a point"
              href={`/who-was-here${viewParam(viewport)}`}
              onPress={close}
            />
            {mayChoose && (
              <ListRow
                icon="map-outline"
                title="Base map"
                subtitle="Choose where the streets come from"
                href="/base-map"
                onPress={close}
              />
            )}
          </RowGroup>
        </Sheet>
      )}
    </>
  );
}
