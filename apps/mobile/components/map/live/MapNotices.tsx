// What the live map says when it has little to show: no vehicles, no positions, or no streets.
import { useState } from 'react';
import { ActivityIndicator, Platform, StyleSheet, View } from 'react-native';
import { Banner, Button, Card, EmptyState, ErrorState, IconButton, Row } from '@/components/ui';
import { colors, space } from '@/constants';
import { isOverSketch, useBaseMap, useSketch } from '@/lib/hooks/baseMap';
import type { useTrackedVehicles } from '@/lib/hooks/roster';
import { useCan } from '@/lib/session';
import { boxCenter } from '../surface/camera';
import type { MapViewport } from '../surface/scene';
import { isOnMap } from './clusters';

type Fleet = ReturnType<typeof useTrackedVehicles>;

function Message({ fleet: { items, error, refetch } }: { fleet: Fleet }) {
  const mayAdd = useCan('manageFleet');
  if (!items) return <ErrorState error={error} onRetry={refetch} />;
  if (items.length === 0) {
    return (
      <EmptyState
        icon="car-outline"
        title="No vehicles yet"
        text={
          mayAdd
            ? 'Add one and pair a device with it.'
            : 'They appear here once an admin adds them.'
        }
        action={mayAdd && <Button icon="add" label="Add vehicle" href="/vehicles/new" />}
      />
    );
  }
  const isPaired = items.some(({ vehicle }) => vehicle.deviceId);
  const next = isPaired
    ? { label: 'Check devices', href: '/devices' }
    : { label: 'Add device', href: '/devices/new' };
  return (
    <EmptyState
      icon="radio-outline"
      title="No position yet"
      text={`Vehicles appear here as soon as ${isPaired ? 'their devices report' : 'a paired device reports'}.`}
      action={mayAdd && <Button {...next} />}
    />
  );
}

/** Stands in the middle of the map until a vehicle is on it. */
export function EmptyMapNotice({ fleet }: { fleet: Fleet }) {
  if (fleet.items?.some(isOnMap)) return null;
  return (
    <View style={styles.middle}>
      {fleet.items || fleet.error ? (
        <Card flush>
          <Message fleet={fleet} />
        </Card>
      ) : (
        <ActivityIndicator aria-label="Loading vehicles" size="large" color={colors.accent} />
      )}
    </View>
  );
}

/** Only the web map needs a base map, and only an admin can choose one. */
export const useMayChooseBaseMap = () => useCan('manageOrg') && Platform.OS === 'web';

export function StreetsHint({ viewport }: { viewport: MapViewport }) {
  const choice = useBaseMap().data;
  const sketch = useSketch(choice);
  const [isDismissed, setDismissed] = useState(false);
  if (isDismissed || choice?.kind !== 'none' || sketch.isLoading) return null;
  if (isOverSketch(sketch.data, boxCenter(viewport.box))) return null;
  return (
    <Banner
      icon="map-outline"
      text="This map has no streets yet."
      action={
        <Row gap="none">
          <Button kind="plain" label="Choose a base map" href="/base-map" />
          <IconButton
            icon="close"
            color="muted"
            label="Dismiss"
            onPress={() => setDismissed(true)}
          />
        </Row>
      }
    />
  );
}

const styles = StyleSheet.create({
  middle: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    padding: space.xl,
    pointerEvents: 'box-none',
  },
});
