// Whether a device is reporting, and what is wrong if anything is.
import { cameraLabels } from '@fleet/core/devices';
import { deviceRoutes, type Device } from '@fleet/core/fleet';
import {
  Banner,
  Button,
  Card,
  Column,
  Fact,
  IconTile,
  Row,
  Separator,
  Text,
} from '@/components/ui';
import { useApiMutation } from '@/lib/api';
import { useNow } from '@/lib/clock';
import { clockTrouble, deviceHealth, formatUtcOffset } from '@/lib/devices/health';
import { protocolWords } from '@/lib/devices/protocols';
import { formatAgo, useFormat } from '@/lib/format';
import { useCan } from '@/lib/session';

function Troubles({ device }: { device: Device }) {
  const format = useFormat();
  const canEdit = useCan('manageFleet');
  const update = useApiMutation(deviceRoutes.update);
  const clock = clockTrouble(device);
  const utcOffsetMin = clock?.likelyOffsetMin;
  return (
    <>
      {!device.vehicleId && (
        <Banner
          text="It shows on the map once it is paired with a vehicle."
          action={
            canEdit && <Button kind="plain" label="Pair it" href={`/devices/${device.id}/edit`} />
          }
        />
      )}
      {clock && (
        <Banner
          tone="warning"
          icon="time"
          text={clock.text}
          action={
            canEdit &&
            utcOffsetMin !== undefined && (
              <Button
                kind="plain"
                label={`Use ${formatUtcOffset(utcOffsetMin)}`}
                busy={update.isPending}
                onPress={() => update.mutate({ params: { id: device.id }, body: { utcOffsetMin } })}
              />
            )
          }
        />
      )}
      {device.trouble && (
        <Banner
          tone="warning"
          text={
            device.troubleAt
              ? `${format.dateTime(device.troubleAt)}: ${device.trouble}`
              : device.trouble
          }
        />
      )}
    </>
  );
}

export function DeviceStatusCard({ device }: { device: Device }) {
  const { protocol, lastSeenAt, connectedAt, vehicleId, channels } = device;
  const format = useFormat();
  const now = useNow();
  const health = deviceHealth(device, now);
  const cameraNames = device.cameras.map(
    (camera) =>
      cameraLabels[camera] + (protocol === 'jt808' ? ` (channel ${channels[camera]})` : ''),
  );
  const socket = connectedAt ? `Open since ${format.dateTime(connectedAt)}` : 'Not connected';
  return (
    <Card>
      <Row gap="lg" role="status">
        <IconTile large name={health.icon} color={health.color} />
        <Column grow gap="xxs">
          <Text variant="header" color={health.color}>
            {health.label}
          </Text>
          <Text variant="row" color="muted">
            {lastSeenAt
              ? `Last heard ${formatAgo(lastSeenAt, now)}`
              : 'This turns green as soon as the device is heard.'}
          </Text>
        </Column>
      </Row>
      <Troubles device={device} />
      <Separator />
      <Fact label="Vehicle">{device.vehicleLabel ?? 'Not paired'}</Fact>
      <Fact label="Connection">
        {protocolWords[protocol].usesKey ? 'Made for each report' : socket}
      </Fact>
      <Fact label="Last report">{lastSeenAt ? format.dateTime(lastSeenAt) : 'Never'}</Fact>
      {device.clockSkewS !== null && !clockTrouble(device) && <Fact label="Clock">Correct</Fact>}
      <Fact label="Firmware">{device.firmware || 'Not reported'}</Fact>
      <Fact label="Cameras">{cameraNames.join(', ') || 'None'}</Fact>
      {vehicleId && (
        <Row wrap>
          {lastSeenAt && (
            <Button icon="map-outline" label="Show on map" href={`/map?vehicle=${vehicleId}`} />
          )}
          <Button kind="secondary" label="Open vehicle" href={`/vehicles/${vehicleId}`} />
        </Row>
      )}
    </Card>
  );
}
