// Lets an admin choose where the web map's streets come from, beside a map that shows the result.
import type { BaseMap } from '@fleet/core/basemap';
import { useState } from 'react';
import { ScrollView } from 'react-native';
import { FieldFrame, QueryState, Screen, Segmented } from '@/components/ui';
import { space } from '@/constants';
import { useBaseMap } from '@/lib/hooks/baseMap';
import { FleetAreaMap } from '../FleetAreaMap';
import { MapLayout } from '../MapLayout';
import { GoogleForm, MapFileForm, NoMapForm, TileServerForm } from './BaseMapForms';

const kinds = [
  { value: 'none', label: 'None', Form: NoMapForm },
  { value: 'google', label: 'Google', Form: GoogleForm },
  { value: 'tiles', label: 'Tile server', Form: TileServerForm },
  { value: 'pmtiles', label: 'PMTiles', Form: MapFileForm },
] as const;

export function BaseMapScreen() {
  const query = useBaseMap();
  const [viewed, setViewed] = useState<BaseMap['kind']>();
  const kindOf = (kind?: string) => kinds.find(({ value }) => value === kind);
  const inUse = kindOf(query.data?.kind);
  const { value, Form } = kindOf(viewed) ?? inUse ?? kinds[0];
  return (
    <Screen
      title="Base map"
      subtitle={inUse && `In use: ${inUse.label}`}
      layout="fill"
      width="full"
      needs="manageOrg"
    >
      <MapLayout map={<FleetAreaMap label="Preview" />}>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={{ padding: space.lg, gap: space.lg }}
        >
          <FieldFrame hint="For the web map. The phone app always shows Google Maps.">
            <Segmented label="Source" options={kinds} value={value} onChange={setViewed} />
          </FieldFrame>
          <QueryState query={query}>{(saved) => <Form saved={saved} />}</QueryState>
        </ScrollView>
      </MapLayout>
    </Screen>
  );
}
