// What the marker sheet says about a vehicle, and where it leads.
import { vehicleLabel, vehicleStatusLabels } from '@fleet/core/fleet';
import { OpenAlerts } from '@/components/alerts/OpenAlerts';
import { UnfitFlag } from '@/components/compliance/UnfitFlag';
import { View } from 'react-native';
import { Badge, Button, Column, Fact, IconButton, Row, Text } from '@/components/ui';
import { space, vehicleStateLooks, vehicleTypeLooks } from '@/constants';
import { useFormat } from '@/lib/format';
import type { TrackedVehicle } from '@/lib/hooks/roster';
import { useOnline } from '@/lib/online';
import { usePanelFocus } from '@/lib/panelFocus';
import { PositionFacts } from '../PositionFacts';
import { parkedText } from '../wording';

interface Props extends TrackedVehicle {
  isFollowing: boolean;
  onFollow: (follow: boolean) => void;
  onClose: () => void;
}

const grow = { flexGrow: 1 };

export function VehicleSummary({ vehicle, position, isFollowing, onFollow, onClose }: Props) {
  const format = useFormat();
  const online = useOnline();
  const panel = usePanelFocus(vehicle.id, onClose);
  const hasPosition = position.state !== 'none';
  const about = [
    vehicle.name && vehicle.plate,
    vehicleTypeLooks[vehicle.type].label,
    vehicle.group,
  ];
  return (
    <View ref={panel} role="region" aria-label={vehicleLabel(vehicle)} style={{ gap: space.gap }}>
      <Row gap="xxs" align="flex-start">
        <Column grow gap="none">
          <Text variant="title" heading={2} numberOfLines={2}>
            {vehicleLabel(vehicle)}
          </Text>
          <Text variant="row" color="muted">
            {about.filter(Boolean).join(' · ')}
          </Text>
        </Column>
        {hasPosition && (
          <IconButton
            icon="locate"
            label={isFollowing ? 'Stop following' : 'Follow'}
            active={isFollowing}
            onPress={() => onFollow(!isFollowing)}
          />
        )}
        <IconButton icon="close" color="muted" label="Close" onPress={onClose} />
      </Row>
      <Row wrap>
        <Badge {...vehicleStateLooks[position.state]} />
        {vehicle.status === 'in_service' && (
          <Badge color="neutral" icon="build" label={vehicleStatusLabels.in_service} />
        )}
        <Text variant="row" color="muted">
          {parkedText(position, format)}
        </Text>
      </Row>
      {hasPosition ? (
        <PositionFacts position={position} />
      ) : (
        <Text color="muted">
          {vehicle.deviceId
            ? 'It appears on the map when its device first reports.'
            : 'Pair a device with it to see it on the map.'}
        </Text>
      )}
      <Fact label="Driver">{vehicle.driverName ?? 'None assigned'}</Fact>
      <UnfitFlag vehicleId={vehicle.id} />
      <Row wrap>
        <Button label="Details" href={`/vehicles/${vehicle.id}`} style={grow} />
        <Button
          kind="secondary"
          label="History"
          href={`/vehicles/${vehicle.id}/history`}
          style={grow}
        />
        <Button
          kind="secondary"
          label="Live Video"
          disabled={!online}
          href={`/vehicles/${vehicle.id}/live`}
          style={grow}
        />
      </Row>
      <OpenAlerts vehicleId={vehicle.id} />
    </View>
  );
}
