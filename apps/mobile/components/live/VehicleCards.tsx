// The cards beside the stage: where the vehicle is, and the list of its cameras.
import { cameraLabels } from '@fleet/core/devices';
import type { VehicleCameras } from '@fleet/core/streaming';
import { isInward } from '@fleet/core/video';
import { StyleSheet, View } from 'react-native';
import { RouteMap } from '@/components/map/RouteMap';
import { Badge, Card, ListRow, Row, Rows, Text } from '@/components/ui';
import { PictureBadge } from '@/components/video/PictureBadge';
import { space, vehicleStateLooks } from '@/constants';
import { cameraIcons, cameraStatusLooks, pictureSize } from '@/constants/cameras';
import { blockedLook } from '@/constants/clips';
import { useFormat } from '@/lib/format';
import { isLocated, useLatestPosition } from '@/lib/hooks/positions';
import type { Choice } from './useLiveView';

export function Whereabouts({ vehicleId }: { vehicleId: string }) {
  const position = useLatestPosition(vehicleId);
  const format = useFormat();
  if (!isLocated(position)) return null;
  return (
    <Card flush>
      <Row justify="space-between" style={styles.speed}>
        <Text variant="figure" color={position.state === 'offline' ? 'muted' : 'text'}>
          {position.state === 'offline' ? 'Last position' : format.speed(position.speedKmh ?? 0)}
        </Text>
        <Badge {...vehicleStateLooks[position.state]} />
      </Row>
      <RouteMap label="Where the vehicle is" vehicle={position} follow />
    </Card>
  );
}

interface ListProps {
  vehicle: VehicleCameras;
  choice: Choice | undefined;
  /** Absent while nothing can be watched. */
  onChoose?: (choice: Choice) => void;
}

export function CameraRows({ vehicle, choice, onChoose }: ListProps) {
  return (
    <Card flush>
      <Rows>
        {vehicle.cameras.map(({ camera, status }) => (
          <ListRow
            key={camera}
            icon={cameraIcons[camera]}
            color={onChoose ? 'accent' : 'neutral'}
            title={`${cameraLabels[camera]} camera`}
            selected={onChoose && choice === camera}
            trailing={
              <Badge
                {...(vehicle.blockReason && isInward(camera)
                  ? blockedLook
                  : cameraStatusLooks[status])}
              />
            }
            onPress={onChoose && (() => onChoose(camera))}
          />
        ))}
      </Rows>
    </Card>
  );
}

/** A small map with the speed on it, to lay over the picture. */
export function InsetMap({ vehicleId }: { vehicleId: string }) {
  const position = useLatestPosition(vehicleId);
  const format = useFormat();
  if (!isLocated(position) || position.state === 'offline') return null;
  return (
    <Card flush style={styles.inset}>
      <RouteMap
        label="Where the vehicle is"
        vehicle={position}
        follow
        style={pictureSize.insetMap}
      />
      <View style={styles.insetSpeed}>
        <PictureBadge
          {...vehicleStateLooks[position.state]}
          label={format.speed(position.speedKmh ?? 0)}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  speed: { paddingHorizontal: space.lg, paddingVertical: space.gap },
  inset: { position: 'absolute', left: space.gap, top: space.gap, pointerEvents: 'none' },
  insetSpeed: { position: 'absolute', top: space.xs, left: space.xs },
});
