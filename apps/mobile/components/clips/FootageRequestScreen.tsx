// Asks a vehicle for what its cameras recorded at any time.
import { MINUTE, SECOND, toIso } from '@fleet/core/common';
import { cameraLabels } from '@fleet/core/devices';
import {
  blockExplanations,
  clipRoutes,
  footageRequestForm,
  isInward,
  MAX_FOOTAGE_MINUTES,
} from '@fleet/core/video';
import { router, useLocalSearchParams } from 'expo-router';
import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import { PickerField } from '@/components/fleet/Pickers';
import { Banner, ChipsField, DateField, FormScreen, SegmentedField } from '@/components/ui';
import { blockedLook } from '@/constants/clips';
import { useApiMutation } from '@/lib/api';
import { serverNow } from '@/lib/clock';
import { useZodForm } from '@/lib/form';
import { formatDuration, useFormat } from '@/lib/format';
import { useCameraBlock } from '@/lib/hooks/clips';
import { useDevice } from '@/lib/hooks/devices';
import { useVehicle } from '@/lib/hooks/vehicles';

const { vehicleId, cameras, from } = footageRequestForm.shape;
const schema = z.object({ vehicleId, cameras, from, lengthMs: z.number() });
const lengths = [MINUTE, 2 * MINUTE, 5 * MINUTE, MAX_FOOTAGE_MINUTES * MINUTE].map((value) => ({
  value,
  label: formatDuration(value),
}));
const spanOf = (start: string, lengthMs: number) => ({
  from: start,
  to: toIso(Date.parse(start) + lengthMs),
});

/** On a whole minute, as the picker shows it, and early enough for two minutes to surround `at`. */
function startBefore(at?: string): string {
  const moment = Number(at) || Date.parse(at ?? '') || serverNow() - 2 * MINUTE;
  return toIso(Math.floor((moment - 30 * SECOND) / MINUTE) * MINUTE);
}

export function FootageRequestScreen() {
  const params = useLocalSearchParams<{ vehicleId?: string; at?: string }>();
  const format = useFormat();
  const request = useApiMutation(clipRoutes.request);
  const form = useZodForm(schema, {
    vehicleId: params.vehicleId ?? '',
    cameras: ['road'],
    from: startBefore(params.at),
    lengthMs: 2 * MINUTE,
  });
  const values = useWatch({ control: form.control });
  const span = values.from ? spanOf(values.from, values.lengthMs ?? 0) : undefined;
  const vehicle = useVehicle(values.vehicleId).data;
  const fitted = useDevice(vehicle?.deviceId).data?.cameras;
  const block = useCameraBlock(values.vehicleId, span).data?.reason;
  const offered = (fitted ?? cameras.element.options).filter(
    (camera) => !block || !isInward(camera),
  );
  const hasNone = vehicle && (!vehicle.deviceId || fitted?.length === 0);

  // A camera that is no longer offered must not stay chosen out of sight.
  const kept = values.cameras?.filter((camera) => offered.includes(camera)) ?? [];
  useEffect(() => {
    if (kept.length !== values.cameras?.length) form.setValue('cameras', kept);
  });

  return (
    <FormScreen
      title="Request footage"
      backTo="/clips"
      needs="requestVideo"
      submitLabel="Request footage"
      form={form}
      onSubmit={async ({ from: start, lengthMs, ...rest }) => {
        const { items } = await request.mutateAsync({
          body: { ...rest, ...spanOf(start, lengthMs) },
        });
        router.replace(`/clips/${items[0]?.id}`);
      }}
      after={
        <Banner text="If the vehicle is offline, the request waits until it is back. You can follow it in Clips." />
      }
    >
      <PickerField of="vehicle" form={form} name="vehicleId" label="Vehicle" />
      {hasNone && <Banner tone="warning" text="This vehicle has no cameras." />}
      <DateField
        form={form}
        name="from"
        mode="instant"
        label="Start"
        hint={`In ${format.timeZone} time`}
      />
      <SegmentedField
        form={form}
        name="lengthMs"
        label="Length"
        options={lengths}
        hint={span && `Until ${format.dateTime(span.to)}`}
      />
      <ChipsField
        form={form}
        name="cameras"
        label="Cameras"
        options={offered.map((value) => ({ value, label: cameraLabels[value] }))}
      />
      {block && <Banner icon={blockedLook.icon} text={blockExplanations[block]} />}
    </FormScreen>
  );
}
