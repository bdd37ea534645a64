// Adding and editing a driver.
import { driverForm, driverRoutes, type Driver, type DriverForm } from '@fleet/core/fleet';
import { useLocalSearchParams } from 'expo-router';
import { DateField, FormScreen, TextField } from '@/components/ui';
import { useApiMutation } from '@/lib/api';
import { editedOf, useZodForm } from '@/lib/form';
import { useDriver } from '@/lib/hooks/drivers';
import { goBack } from '@/lib/navigation';
import { toast } from '@/lib/toast';
import { EditGate } from './EditGate';
import { PickerField } from './Pickers';
import { RemoveButton } from './RemoveButton';

export function DriverFormScreen({ driver }: { driver?: Driver }) {
  const create = useApiMutation(driverRoutes.create);
  const update = useApiMutation(driverRoutes.update);
  const form = useZodForm(driverForm, driver ?? { name: '', licenseNo: '' });

  async function save(body: DriverForm) {
    if (driver) await update.mutateAsync({ params: { id: driver.id }, body: editedOf(form, body) });
    else await create.mutateAsync({ body });
    toast(driver ? 'Driver saved' : 'Driver added');
    goBack('/drivers');
  }

  return (
    <FormScreen
      title={driver ? 'Edit driver' : 'New driver'}
      needs="manageDrivers"
      backTo="/drivers"
      form={form}
      onSubmit={save}
      after={
        driver && (
          <RemoveButton
            verb="Archive"
            kind="driver"
            name={driver.name}
            consequence="They leave the lists and their vehicle, and their reminders stop. Their compliance records stay."
            list="/drivers"
            route={driverRoutes.remove}
            id={driver.id}
            form={form}
          />
        )
      }
    >
      <TextField form={form} name="name" label="Name" autoCapitalize="words" autoComplete="off" />
      <TextField
        form={form}
        name="licenseNo"
        label="License number"
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <DateField
        form={form}
        name="licenseExpiry"
        label="License expiry"
        hint="Compliance tracks this date by itself."
      />
      <DateField
        form={form}
        name="consentAt"
        label="Consent date"
        optional
        hint="The day they agreed in writing to monitoring. Without it the inward cameras stay off, and their events name no driver."
      />
      <PickerField
        of="vehicle"
        form={form}
        name="currentVehicleId"
        label="Vehicle"
        noneLabel="No vehicle"
        hint="A change starts a new assignment now."
      />
    </FormScreen>
  );
}

export function EditDriverScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <EditGate title="Edit driver" query={useDriver(id)}>
      {(driver) => <DriverFormScreen driver={driver} />}
    </EditGate>
  );
}
