// Adding a device, pairing it, and saying which camera is on which channel.
import { cameraLabels, cameras } from '@fleet/core/devices';
import {
  alarmDialects,
  defaultChannels,
  defaultUtcOffsetMin,
  deviceForm,
  deviceProtocols,
  deviceRoutes,
  type Device,
  type DeviceForm,
} from '@fleet/core/fleet';
import { router, useLocalSearchParams } from 'expo-router';
import { useWatch } from 'react-hook-form';
import { EditGate } from '@/components/fleet/EditGate';
import { PickerField } from '@/components/fleet/Pickers';
import { RemoveButton } from '@/components/fleet/RemoveButton';
import {
  ChipsField,
  Column,
  FormScreen,
  NumberField,
  Row,
  SegmentedField,
  SelectField,
  TextField,
} from '@/components/ui';
import { useApiMutation } from '@/lib/api';
import { keepFreshKey } from '@/lib/devices/freshKeys';
import { formatUtcOffset, utcOffsets } from '@/lib/devices/health';
import { protocolWords } from '@/lib/devices/protocols';
import { editedOf, useZodForm } from '@/lib/form';
import { useDevice } from '@/lib/hooks/devices';
import { goBack } from '@/lib/navigation';
import { toast } from '@/lib/toast';

const protocolOptions = deviceProtocols.map((value) => ({
  value,
  label: protocolWords[value].label,
}));
const cameraOptions = cameras.map((value) => ({ value, label: cameraLabels[value] }));
const dialectOptions = alarmDialects.map((value) => ({
  value,
  label: value.replace(/^./, (first) => first.toUpperCase()),
}));

const speedUnitOptions = [
  { value: 'knots', label: 'Knots' },
  { value: 'mps', label: 'Meters per second' },
  { value: 'kmh', label: 'Kilometers per hour' },
];

const offsetOptions = utcOffsets.map((value) => ({ value, label: formatUtcOffset(value) }));

export function DeviceFormScreen({ device }: { device?: Device }) {
  const { vehicleId } = useLocalSearchParams<{ vehicleId?: string }>();
  const create = useApiMutation(deviceRoutes.create);
  const update = useApiMutation(deviceRoutes.update);
  const form = useZodForm(deviceForm, {
    serial: '',
    protocol: 'http',
    vehicleId,
    cameras: [],
    channels: defaultChannels,
    ...device,
    ...(device?.protocol !== 'jt808' && { utcOffsetMin: defaultUtcOffsetMin('jt808') }),
  });
  const [protocol = 'http', fitted = []] = useWatch({
    control: form.control,
    name: ['protocol', 'cameras'],
  });
  const words = protocolWords[protocol];

  async function save(values: DeviceForm) {
    const hidden = {
      ...(!words.hasCameras && { cameras: [] }),
      ...(protocol !== 'jt808' && { utcOffsetMin: undefined }),
    };
    if (device) {
      await update.mutateAsync({ params: { id: device.id }, body: editedOf(form, values) });
      toast('Device saved');
      goBack(`/devices/${device.id}`);
    } else {
      const added = await create.mutateAsync({ body: { ...values, ...hidden } });
      keepFreshKey(added);
      router.replace(`/devices/${added.id}`);
    }
  }

  return (
    <FormScreen
      title={device ? 'Edit device' : 'New device'}
      needs="manageFleet"
      backTo="/devices"
      form={form}
      onSubmit={save}
      after={
        device && (
          <RemoveButton
            verb="Remove"
            kind="device"
            name={device.serial}
            consequence="The server refuses its reports from now on. What it has sent stays with the vehicle."
            list="/devices"
            route={deviceRoutes.remove}
            id={device.id}
            form={form}
          />
        )
      }
    >
      <SegmentedField
        form={form}
        name="protocol"
        label="Kind"
        options={protocolOptions}
        hint={words.detail}
      />
      <TextField
        form={form}
        name="serial"
        label="Serial number"
        hint={words.serialHint}
        autoCapitalize="none"
        autoCorrect={false}
      />
      <PickerField
        of="vehicle"
        form={form}
        name="vehicleId"
        label="Vehicle"
        noneLabel="Not paired"
        hint="Its positions and video belong to this vehicle."
      />
      {(words.hasCameras || Boolean(device?.cameras.length)) && (
        <ChipsField
          form={form}
          name="cameras"
          label="Cameras"
          options={cameraOptions}
          hint="Choose the ones that it has."
        />
      )}
      {protocol === 'osmand' && (
        <SelectField
          form={form}
          name="speedUnit"
          label="Speed unit"
          options={speedUnitOptions}
          noneLabel="Usual for its app"
          hint="Choose one only if its speeds look wrong."
        />
      )}
      {protocol === 'jt808' && (
        <>
          {fitted.length > 0 && (
            <Row align="flex-start">
              {fitted.map((camera) => (
                <Column key={camera} grow>
                  <NumberField
                    form={form}
                    name={`channels.${camera}`}
                    label={`${cameraLabels[camera]} channel`}
                  />
                </Column>
              ))}
            </Row>
          )}
          <SelectField
            form={form}
            name="utcOffsetMin"
            label="Device clock"
            options={offsetOptions}
            hint="The zone that its own clock is set to. Most leave the factory on UTC+8."
          />
          <SelectField
            form={form}
            name="dialect"
            label="Alarm standard"
            options={dialectOptions}
            noneLabel="Detect from each alarm"
            hint="Choose one only if its alarms get the wrong names."
          />
        </>
      )}
    </FormScreen>
  );
}

export function EditDeviceScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <EditGate title="Edit device" query={useDevice(id)}>
      {(device) => <DeviceFormScreen device={device} />}
    </EditGate>
  );
}
