// Who watched, played or downloaded which footage. For admins.
import { cameraLabels } from '@fleet/core/devices';
import {
  viewActionLabels,
  viewActions,
  type ViewAction,
  type ViewLogEntry,
} from '@fleet/core/video';
import { useState } from 'react';
import { UserPicker, VehiclePicker } from '@/components/fleet/Pickers';
import { ChipRow, ListRow, PagedList, Screen, Select, Text } from '@/components/ui';
import type { IconName } from '@/constants';
import { useFormat } from '@/lib/format';
import { useViewLog } from '@/lib/hooks/clips';

const icons: Record<ViewAction, IconName> = {
  live: 'radio-outline',
  play: 'play-outline',
  download: 'download-outline',
  download_original: 'finger-print',
  export: 'archive-outline',
  export_originals: 'finger-print',
  hold: 'lock-closed-outline',
  release: 'lock-open-outline',
  block_cleared: 'eye-outline',
};
const actionOptions = viewActions.map((value) => ({ value, label: viewActionLabels[value] }));

function Entry({ entry }: { entry: ViewLogEntry }) {
  const format = useFormat();
  const { action, camera, clipId, eventId, footageTs } = entry;
  const footage = [
    entry.vehicleLabel,
    camera && `${cameraLabels[camera]} camera`,
    footageTs && `recorded ${format.dateTime(footageTs)}`,
  ];
  return (
    <ListRow
      icon={icons[action]}
      title={`${entry.userName} ${viewActionLabels[action].toLowerCase()}`}
      subtitle={footage.filter(Boolean).join(' · ')}
      href={
        clipId
          ? `/clips/${clipId}`
          : eventId
            ? `/incidents/${eventId}`
            : `/vehicles/${entry.vehicleId}`
      }
    >
      {entry.note && <Text variant="row">“{entry.note}”</Text>}
      <Text variant="caption" color="muted" numberOfLines={1}>
        {format.date(entry.at)}, {format.timeWithSeconds(entry.at)} · {entry.userEmail}
      </Text>
    </ListRow>
  );
}

function Log() {
  const [vehicleId, setVehicleId] = useState<string | null>(null);
  const [userId, setUserId] = useState<string | null>(null);
  const [action, setAction] = useState<ViewAction | null>(null);
  const log = useViewLog({
    vehicleId: vehicleId ?? undefined,
    userId: userId ?? undefined,
    action: action ?? undefined,
  });
  return (
    <PagedList
      query={log}
      renderItem={(entry) => <Entry entry={entry} />}
      header={
        <ChipRow>
          <VehiclePicker
            chip
            label="Vehicle"
            noneLabel="All vehicles"
            value={vehicleId}
            onChange={setVehicleId}
          />
          <UserPicker chip label="User" noneLabel="All users" value={userId} onChange={setUserId} />
          <Select
            chip
            label="Action"
            noneLabel="All actions"
            options={actionOptions}
            value={action}
            onChange={setAction}
          />
        </ChipRow>
      }
      empty={{
        icon: 'eye-outline',
        title: (vehicleId ?? userId ?? action) ? 'No entries match' : 'Nobody has viewed video yet',
        text: 'Every live view, play and download is recorded here.',
      }}
    />
  );
}

export const ViewLogScreen = () => (
  <Screen title="View log" layout="fill" backTo="/more" needs="managePrivacy">
    <Log />
  </Screen>
);
