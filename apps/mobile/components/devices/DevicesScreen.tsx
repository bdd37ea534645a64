// Every device, and whether it is reporting.
import type { Device } from '@fleet/core/fleet';
import { useState } from 'react';
import { DeskCells } from '@/components/fleet/DeskCells';
import {
  Badge,
  Button,
  ListRow,
  PagedList,
  Row,
  Screen,
  SearchBox,
  TitleAction,
} from '@/components/ui';
import { space } from '@/constants';
import { useNow } from '@/lib/clock';
import { clockTrouble, deviceHealth } from '@/lib/devices/health';
import { protocolWords } from '@/lib/devices/protocols';
import { formatAgo } from '@/lib/format';
import { useDevices } from '@/lib/hooks/devices';
import { useIsDesk } from '@/lib/layout';
import { useCan } from '@/lib/session';
import { useDebounced } from '@/lib/useDebounced';

function DeviceRow({ device, now }: { device: Device; now: number }) {
  const { label, icon } = protocolWords[device.protocol];
  const isDesk = useIsDesk();
  const facts = [
    device.vehicleLabel ?? 'Not paired',
    device.lastSeenAt && `Heard ${formatAgo(device.lastSeenAt, now)}`,
  ];
  const badges = (
    <Row wrap gap="xs" style={!isDesk && { marginTop: space.xxs }}>
      {clockTrouble(device) && <Badge label="Check clock" color="warning" icon="time" />}
      <Badge {...deviceHealth(device, now)} />
    </Row>
  );
  return (
    <ListRow
      href={`/devices/${device.id}`}
      icon={icon}
      title={device.serial}
      subtitle={isDesk ? label : [label, ...facts].filter(Boolean).join(' · ')}
      trailing={isDesk && <DeskCells texts={facts} badges={badges} />}
    >
      {!isDesk && badges}
    </ListRow>
  );
}

export function DevicesScreen() {
  const canAdd = useCan('manageFleet');
  const [search, setSearch] = useState('');
  const devices = useDevices({ search: useDebounced(search) });
  const now = useNow();
  const isFirst = search === '' && devices.items?.length === 0;
  const add = { icon: 'add', label: 'Add device', href: '/devices/new' } as const;
  return (
    <Screen
      title="Devices"
      layout="fill"
      backTo="/more"
      dataFrom={devices.dataUpdatedAt}
      actions={canAdd && devices.items && !isFirst && <TitleAction {...add} />}
    >
      <PagedList
        query={devices}
        renderItem={(device) => <DeviceRow device={device} now={now} />}
        header={<SearchBox label="Search devices" value={search} onChange={setSearch} />}
        empty={
          search
            ? { icon: 'search', title: 'No devices match' }
            : {
                icon: 'hardware-chip-outline',
                title: 'No devices yet',
                text: 'A tracker, a dashcam or any phone puts a vehicle on the map.',
                action: canAdd && <Button {...add} />,
              }
        }
      />
    </Screen>
  );
}
