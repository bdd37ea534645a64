// One vehicle in the Cameras tab: its road picture, corner badges and two caption lines.
import { cameraLabels } from '@fleet/core/devices';
import type { VehicleCameras } from '@fleet/core/streaming';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { cardSurface, Column, Icon, Row, Skeleton, Text, Touchable } from '@/components/ui';
import { PictureBadge } from '@/components/video/PictureBadge';
import { colors, opacity, size, space, vehicleTypeLooks } from '@/constants';
import { cameraStatusLooks, pictureShape } from '@/constants/cameras';
import { blockedLook } from '@/constants/clips';
import { formatAgo } from '@/lib/format';
import { RoadPicture } from './RoadPicture';

export const VehicleTile = memo(function VehicleTile({
  vehicle,
  now,
}: {
  vehicle: VehicleCameras;
  now: number;
}) {
  const { vehicleId, label, online, cameras, picture, blockReason } = vehicle;
  const status = cameraStatusLooks[online ? 'online' : 'offline'];
  const faults = cameras.filter((each) => each.status !== 'online' && each.status !== 'offline');
  const hasRoad = cameras.some(({ camera }) => camera === 'road');
  const spoken = cameras.map(
    (each) => `${cameraLabels[each.camera]} ${cameraStatusLooks[each.status].label}`,
  );
  return (
    <Touchable
      aria-label={`${label}: ${spoken.join(', ')}`}
      href={`/vehicles/${vehicleId}/live${hasRoad ? '?camera=road' : ''}`}
      style={[cardSurface, styles.tile]}
    >
      <View style={styles.picture}>
        {!picture && <Icon name={vehicleTypeLooks[vehicle.type].icon} size={size.iconHero} />}
        <View style={[StyleSheet.absoluteFill, !online && styles.faded]}>
          <RoadPicture picture={picture} />
        </View>
        <Column justify="space-between" gap="xxs" style={styles.corners}>
          <Row wrap gap="xxs" justify="space-between">
            <PictureBadge {...status} />
            {blockReason && <PictureBadge {...blockedLook} label="No consent" />}
          </Row>
          <Row>
            <PictureBadge
              color="neutral"
              icon="image-outline"
              label={picture ? formatAgo(picture.ts, now) : 'No picture yet'}
            />
          </Row>
        </Column>
      </View>
      <Column gap="none" style={styles.caption}>
        <Text variant="strong" numberOfLines={1}>
          {label}
        </Text>
        {faults.length === 0 && (
          <Text variant="caption" color="muted" numberOfLines={1}>
            {cameras.map(({ camera }) => cameraLabels[camera]).join(' · ')}
          </Text>
        )}
        {faults.map(({ camera, status: fault }) => {
          const { icon, color, label: what } = cameraStatusLooks[fault];
          return (
            <Row key={camera} gap="xxs">
              <Icon name={icon} color={color} size={size.iconSmall} />
              <Text variant="caption" color={color}>
                {cameraLabels[camera]}: {what.toLowerCase()}
              </Text>
            </Row>
          );
        })}
      </Column>
    </Touchable>
  );
});

export const TileSkeleton = () => (
  <View style={[cardSurface, styles.tile]}>
    <View style={styles.picture} />
    <Column gap="xs" style={styles.caption}>
      <Skeleton width="50%" />
      <Skeleton width="80%" height={space.gap} />
    </Column>
  </View>
);

const styles = StyleSheet.create({
  tile: { flexGrow: 1 },
  picture: {
    aspectRatio: pictureShape.tile,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.raised,
  },
  faded: { opacity: opacity.disabled },
  corners: { ...StyleSheet.absoluteFill, padding: space.sm },
  caption: { padding: space.md },
});
