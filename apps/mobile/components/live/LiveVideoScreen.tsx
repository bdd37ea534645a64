// Live Video: one camera of a vehicle or all of them, with its speed and place.
import { cameraLabels } from '@fleet/core/devices';
import type { VehicleCameras } from '@fleet/core/streaming';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { CameraBlockCard } from '@/components/clips/CameraBlockCard';
import {
  Button,
  cardSurface,
  Column,
  EmptyState,
  FloatingButton,
  QueryState,
  Screen,
  Segmented,
  Skeleton,
  Text,
  TitleAction,
} from '@/components/ui';
import { colors, size, space } from '@/constants';
import { pictureShape } from '@/constants/cameras';
import { haptics } from '@/lib/haptics';
import { useVehicleCameras } from '@/lib/hooks/cameras';
import { useIsDesk, useRoom } from '@/lib/layout';
import { useOnline } from '@/lib/online';
import { useCan } from '@/lib/session';
import { FullScreen } from './FullScreen';
import { IdlePicture } from './IdlePicture';
import { LivePicture } from './LivePicture';
import { Stage } from './Stage';
import { Countdown, StreamControls } from './StreamControls';
import { useLiveView, type Choice } from './useLiveView';
import { CameraRows, Whereabouts } from './VehicleCards';

function NoCameras({ vehicle: { vehicleId, deviceId } }: { vehicle: VehicleCameras }) {
  const action = deviceId ? (
    <Button label="Edit device" href={`/devices/${deviceId}/edit`} />
  ) : (
    <Button icon="add" label="Add device" href={`/devices/new?vehicleId=${vehicleId}`} />
  );
  return (
    <EmptyState
      icon="videocam-off-outline"
      title="No cameras"
      text={deviceId ? "This vehicle's device lists no cameras." : 'This vehicle has no device.'}
      action={useCan('manageFleet') && action}
    />
  );
}

function LiveVideo({ vehicle, wanted }: { vehicle: VehicleCameras; wanted?: string }) {
  const options: { value: Choice; label: string }[] = vehicle.cameras.map(({ camera }) => ({
    value: camera,
    label: cameraLabels[camera],
  }));
  if (options.length > 1) options.push({ value: 'all', label: 'All' });
  const choice = options.find(({ value }) => value === wanted)?.value;
  const view = useLiveView(vehicle, choice);
  const [isFullScreen, setIsFullScreen] = useState(false);
  const isDesk = useIsDesk();
  const isConnected = useOnline();
  const hasSidebar = useRoom() >= size.wideDesk;

  const choose = (camera: Choice) => {
    haptics.shift();
    router.setParams({ camera });
  };
  const isWatching = view.pictures.length > 0;
  const pictures = isWatching ? (
    view.pictures.map((picture) => (
      <View key={picture.watch.camera} style={StyleSheet.absoluteFill}>
        <LivePicture key={picture.watch.stream?.id} {...picture} />
      </View>
    ))
  ) : (
    <IdlePicture vehicle={vehicle} />
  );

  const whereabouts = <Whereabouts vehicleId={vehicle.vehicleId} />;
  const isMapFirst = !hasSidebar && view.pictures.some(({ isBlocked }) => !isBlocked);

  return (
    <Column style={hasSidebar && styles.besideSidebar}>
      <Column grow={hasSidebar}>
        <View
          style={
            isDesk
              ? [cardSurface, styles.framed]
              : [styles.bleeding, isConnected && styles.underHeader]
          }
        >
          <Stage isWide={isDesk}>{!isFullScreen && pictures}</Stage>
          {isWatching && (
            <FloatingButton
              icon="expand"
              label="Full screen"
              onPress={() => setIsFullScreen(true)}
              style={styles.expand}
            />
          )}
        </View>
        <Segmented
          label="Camera"
          options={options.map((option) => ({ ...option, disabled: !view.isAvailable }))}
          value={isWatching ? choice : null}
          onChange={choose}
        />
        <StreamControls view={view} />
        <Text variant="caption" color="muted">
          The cab is told when you watch, and each view is logged. There is no sound.
        </Text>
      </Column>
      <Column style={hasSidebar && styles.sidebar}>
        {/* On a phone, whatever goes with the stage stands next to it. */}
        {isMapFirst && whereabouts}
        <CameraBlockCard vehicleId={vehicle.vehicleId} />
        <CameraRows
          vehicle={vehicle}
          choice={choice}
          onChoose={view.isAvailable ? choose : undefined}
        />
        {!isMapFirst && whereabouts}
      </Column>
      {isFullScreen && (
        <FullScreen
          vehicle={vehicle}
          controls={<Countdown view={view} />}
          onClose={() => setIsFullScreen(false)}
        >
          {pictures}
        </FullScreen>
      )}
    </Column>
  );
}

export function LiveVideoScreen() {
  const { id, camera } = useLocalSearchParams<{ id: string; camera?: string }>();
  const query = useVehicleCameras(id);
  return (
    <Screen
      title="Live Video"
      subtitle={query.data?.label}
      backTo="/cameras"
      dataFrom={query.dataUpdatedAt}
      actions={
        <>
          <TitleAction
            kind="secondary"
            icon="cloud-download-outline"
            label="Request footage"
            href={`/footage/new?vehicleId=${id}`}
          />
          <TitleAction
            kind="secondary"
            icon="information-circle-outline"
            label="Vehicle"
            href={`/vehicles/${id}`}
          />
        </>
      }
    >
      <QueryState
        query={query}
        skeleton={
          <View role="progressbar" aria-label="Loading" style={styles.skeleton}>
            <Skeleton height="100%" />
          </View>
        }
      >
        {(vehicle) =>
          vehicle.cameras.length > 0 ? (
            <LiveVideo vehicle={vehicle} wanted={camera} />
          ) : (
            <NoCameras vehicle={vehicle} />
          )
        }
      </QueryState>
    </Screen>
  );
}

const styles = StyleSheet.create({
  framed: { backgroundColor: colors.stage },
  bleeding: { marginHorizontal: -space.lg },
  underHeader: { marginTop: -space.lg },
  expand: { position: 'absolute', top: space.sm, right: space.sm },
  besideSidebar: { flexDirection: 'row', alignItems: 'flex-start' },
  sidebar: { width: size.sidebar },
  skeleton: { aspectRatio: pictureShape.video, maxWidth: size.column - size.sidebar },
});
