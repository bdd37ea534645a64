// A vehicle's particulars, and the device and cameras in it.
import { cameraLabels } from '@fleet/core/devices';
import { type Vehicle, vehicleStatusLabels } from '@fleet/core/fleet';
import { Card, Column, Fact, ListRow, Separator } from '@/components/ui';
import { space, vehicleTypeLooks } from '@/constants';
import { formatAgo, formatNumber, useFormat } from '@/lib/format';
import { useDevice } from '@/lib/hooks/devices';
import { useCan } from '@/lib/session';

export function AboutCard({ vehicle }: { vehicle: Vehicle }) {
  const format = useFormat();
  const device = useDevice(vehicle.deviceId).data;
  const mayPair = useCan('manageFleet') && !vehicle.archivedAt;
  const { label, icon } = vehicleTypeLooks[vehicle.type];
  const cameras = device?.cameras.map((camera) => cameraLabels[camera]).join(', ');
  return (
    <Card flush title="Vehicle" icon={icon}>
      <Column gap="md" style={{ padding: space.lg }}>
        <Fact label="Plate">{vehicle.plate}</Fact>
        <Fact label="Type">{label}</Fact>
        {vehicle.group && <Fact label="Group">{vehicle.group}</Fact>}
        <Fact label="Status">
          {vehicle.archivedAt ? 'Archived' : vehicleStatusLabels[vehicle.status]}
        </Fact>
        <Fact label="Odometer">{format.distance(vehicle.odometerKm)}</Fact>
        <Fact label="Engine hours">{`${formatNumber(vehicle.engineHours, 1)} h`}</Fact>
        <Fact label="Cameras">{vehicle.deviceId && !device ? '–' : cameras || 'None'}</Fact>
      </Column>
      <Separator />
      {vehicle.deviceId ? (
        <ListRow
          icon="hardware-chip-outline"
          title={`Device ${device?.serial ?? ''}`}
          subtitle={
            device &&
            (device.lastSeenAt
              ? `Last heard ${formatAgo(device.lastSeenAt)}`
              : 'Not heard from yet')
          }
          href={`/devices/${vehicle.deviceId}`}
        />
      ) : (
        <ListRow
          icon="hardware-chip-outline"
          color="neutral"
          title="No device"
          subtitle={mayPair ? 'Add one to track this vehicle' : null}
          href={mayPair ? `/devices/new?vehicleId=${vehicle.id}` : undefined}
        />
      )}
    </Card>
  );
}
