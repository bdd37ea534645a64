// Adding and editing a vehicle.
import {
  vehicleForm,
  vehicleLabel,
  vehicleRoutes,
  type Vehicle,
  type VehicleForm,
} from '@fleet/core/fleet';
import { useLocalSearchParams } from 'expo-router';
import { Chip, ChipRow, FormScreen, NumberField, SegmentedField, TextField } from '@/components/ui';
import { useApiMutation } from '@/lib/api';
import { editedOf, useZodForm } from '@/lib/form';
import { useFormat } from '@/lib/format';
import { useVehicle, useVehicleGroups } from '@/lib/hooks/vehicles';
import { goBack } from '@/lib/navigation';
import { toast } from '@/lib/toast';
import { EditGate } from './EditGate';
import { RemoveButton } from './RemoveButton';
import { vehicleStatusOptions, vehicleTypeOptions } from './vehicleOptions';

export function VehicleFormScreen({ vehicle }: { vehicle?: Vehicle }) {
  const format = useFormat();
  const groups = useVehicleGroups().data?.items ?? [];
  const create = useApiMutation(vehicleRoutes.create);
  const update = useApiMutation(vehicleRoutes.update);
  // The form holds the odometer in the organization's unit.
  const form = useZodForm(
    vehicleForm,
    vehicle
      ? { ...vehicle, odometerKm: Math.round(format.fromKm(vehicle.odometerKm)) }
      : { plate: '', type: 'van' },
  );

  async function save({ odometerKm: reading, ...rest }: VehicleForm) {
    const body = { ...rest, odometerKm: reading && format.toKm(reading) };
    if (vehicle)
      await update.mutateAsync({ params: { id: vehicle.id }, body: editedOf(form, body) });
    else await create.mutateAsync({ body });
    toast(vehicle ? 'Vehicle saved' : 'Vehicle added');
    goBack('/vehicles');
  }

  return (
    <FormScreen
      title={vehicle ? 'Edit vehicle' : 'New vehicle'}
      needs="manageFleet"
      backTo="/vehicles"
      form={form}
      onSubmit={save}
      after={
        vehicle && (
          <RemoveButton
            verb="Archive"
            kind="vehicle"
            name={vehicleLabel(vehicle)}
            consequence="It leaves the map and the lists, and its device is freed. Its events and clips stay until they are 90 days old."
            list="/vehicles"
            route={vehicleRoutes.remove}
            id={vehicle.id}
            form={form}
          />
        )
      }
    >
      <TextField
        form={form}
        name="plate"
        label="Plate"
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <TextField
        form={form}
        name="name"
        label="Name"
        hint="Optional. A unit number, shown in place of the plate."
      />
      <SegmentedField form={form} name="type" label="Type" options={vehicleTypeOptions} />
      <TextField
        form={form}
        name="group"
        label="Group"
        hint="Optional. A depot or team, for filters and reports."
      />
      {groups.length > 0 && (
        <ChipRow>
          {groups.map(({ name }) => (
            <Chip
              key={name}
              label={name}
              onPress={() => form.setValue('group', name, { shouldDirty: true })}
            />
          ))}
        </ChipRow>
      )}
      <NumberField
        form={form}
        name="odometerKm"
        label="Odometer"
        unit={format.unit}
        hint="Optional. Distance driven from now on adds to it."
      />
      {vehicle && (
        <SegmentedField
          form={form}
          name="status"
          label="Status"
          options={vehicleStatusOptions}
          hint="Time in the workshop counts as downtime. A retired vehicle leaves the map."
        />
      )}
    </FormScreen>
  );
}

export function EditVehicleScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <EditGate title="Edit vehicle" query={useVehicle(id)}>
      {(vehicle) => <VehicleFormScreen vehicle={vehicle} />}
    </EditGate>
  );
}
