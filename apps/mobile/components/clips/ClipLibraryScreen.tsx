// Every clip, newest first, filtered by vehicle, driver, camera, type and date.
import { cameraLabels, cameras, eventTypes } from '@fleet/core/devices';
import { eventTypeLabels } from '@fleet/core/safety';
import { clipKindLabels, type ClipFilter } from '@fleet/core/video';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { DriverPicker, VehiclePicker } from '@/components/fleet/Pickers';
import { Button, Chip, ChipRow, IconButton, PagedList, Screen, Select } from '@/components/ui';
import { heldLook } from '@/constants/clips';
import { useClipLibrary } from '@/lib/hooks/clips';
import { useIsDesk } from '@/lib/layout';
import { DayRangeChip } from './DayRangeChip';
import { LibraryRow, recordingsOf } from './LibraryRow';

const cameraOptions = cameras.map((value) => ({ value, label: cameraLabels[value] }));
const typeOptions = [
  ...eventTypes.map((value) => ({ value, label: eventTypeLabels[value] })),
  ...(['request', 'live'] as const).map((value) => ({ value, label: clipKindLabels[value] })),
];

export function ClipLibraryScreen() {
  const { vehicleId, driverId } = useLocalSearchParams<{ vehicleId?: string; driverId?: string }>();
  const [filter, setFilter] = useState<ClipFilter>({ vehicleId, driverId });
  const clips = useClipLibrary(filter);
  const RequestButton = useIsDesk() ? Button : IconButton;
  const change = (changes: ClipFilter) => setFilter({ ...filter, ...changes });
  const chip = <Name extends keyof ClipFilter>(name: Name) => ({
    chip: true,
    value: filter[name],
    onChange: (value: ClipFilter[Name] | null) => change({ [name]: value ?? undefined }),
  });
  const request = {
    label: 'Request footage',
    href: `/footage/new${filter.vehicleId ? `?vehicleId=${filter.vehicleId}` : ''}`,
  } as const;

  return (
    <Screen
      title="Clips"
      layout="fill"
      backTo="/cameras"
      dataFrom={clips.dataUpdatedAt}
      actions={<RequestButton icon="add" {...request} />}
    >
      <PagedList
        query={{ ...clips, items: clips.items && recordingsOf(clips.items) }}
        keyOf={(recording) => recording.batchId}
        renderItem={(recording) => <LibraryRow recording={recording} />}
        header={
          <ChipRow>
            <VehiclePicker label="Vehicle" noneLabel="All vehicles" {...chip('vehicleId')} />
            <DriverPicker label="Driver" noneLabel="All drivers" {...chip('driverId')} />
            <Select
              label="Camera"
              noneLabel="All cameras"
              options={cameraOptions}
              {...chip('camera')}
            />
            <Select label="Type" noneLabel="All types" options={typeOptions} {...chip('type')} />
            <DayRangeChip from={filter.from} to={filter.to} onChange={change} />
            <Chip
              label={heldLook.label}
              icon={heldLook.icon}
              selected={filter.held}
              onPress={() => change({ held: filter.held ? undefined : true })}
            />
          </ChipRow>
        }
        empty={
          Object.values(filter).some(Boolean)
            ? {
                icon: 'funnel-outline',
                title: 'No clips match',
                action: (
                  <Button kind="secondary" label="Clear filters" onPress={() => setFilter({})} />
                ),
              }
            : {
                icon: 'film-outline',
                title: 'No clips yet',
                text: 'Safety events bring their own clips. You can also ask a vehicle for any time it recorded.',
                action: <Button {...request} />,
              }
        }
      />
    </Screen>
  );
}
