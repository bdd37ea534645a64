// Choosing a vehicle, a driver or a user. The server searches, so any fleet size works.
import { vehicleLabel } from '@fleet/core/fleet';
import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import {
  ChoiceOpener,
  ChoiceSheet,
  Field,
  Select,
  type ChoiceProps,
  type FieldProps,
} from '@/components/ui';
import { vehicleTypeLooks } from '@/constants';
import { useDriver, useDrivers } from '@/lib/hooks/drivers';
import { useUsers } from '@/lib/hooks/users';
import { useVehicle, useVehicles } from '@/lib/hooks/vehicles';
import { useDebounced } from '@/lib/useDebounced';

type PickerProps = ChoiceProps<string>;
type SheetProps = PickerProps & { onClose: () => void };

function VehicleSheetPicker(props: SheetProps) {
  const [value, onChange] = useState('');
  const vehicles = useVehicles({ search: useDebounced(value) });
  const items = vehicles.items?.map((vehicle) => ({
    value: vehicle.id,
    label: vehicleLabel(vehicle),
    detail: [vehicle.name && vehicle.plate, vehicle.driverName].filter(Boolean).join(' · '),
    icon: vehicleTypeLooks[vehicle.type].icon,
  }));
  return <ChoiceSheet {...props} source={{ ...vehicles, items }} search={{ value, onChange }} />;
}

function DriverSheetPicker(props: SheetProps) {
  const [value, onChange] = useState('');
  const drivers = useDrivers({ search: useDebounced(value) });
  const items = drivers.items?.map((driver) => ({
    value: driver.id,
    label: driver.name,
    detail: driver.vehicleLabel ?? undefined,
  }));
  return <ChoiceSheet {...props} source={{ ...drivers, items }} search={{ value, onChange }} />;
}

export function VehiclePicker(props: PickerProps) {
  const { data } = useVehicle(props.value);
  return (
    <ChoiceOpener
      {...props}
      text={data && vehicleLabel(data)}
      sheet={(close) => <VehicleSheetPicker {...props} onClose={close} />}
    />
  );
}

export function DriverPicker(props: PickerProps) {
  const { data } = useDriver(props.value);
  return (
    <ChoiceOpener
      {...props}
      text={data?.name}
      sheet={(close) => <DriverSheetPicker {...props} onClose={close} />}
    />
  );
}

export function UserPicker(props: PickerProps) {
  const options = (useUsers().items ?? [])
    .filter((user) => !user.invited)
    .map((user) => ({ value: user.id, label: user.name, detail: user.email }));
  return <Select {...props} options={options} />;
}

const pickers = { vehicle: VehiclePicker, driver: DriverPicker, user: UserPicker };

export function PickerField<Values extends FieldValues>({
  of,
  noneLabel,
  ...props
}: FieldProps<Values> & { of: keyof typeof pickers; noneLabel?: string }) {
  const Picker = pickers[of];
  return (
    <Field {...props}>{({ ref, ...field }) => <Picker {...field} noneLabel={noneLabel} />}</Field>
  );
}
