// An admin's answer to a driver who asks for their data, or for its erasure.
import type { Driver } from '@fleet/core/fleet';
import { personalDataRoutes } from '@fleet/core/operations';
import { router } from 'expo-router';
import { confirm, ListRow, RowGroup } from '@/components/ui';
import { useApiMutation } from '@/lib/api';
import { saveFile } from '@/lib/files';
import { useCan } from '@/lib/session';
import { toast, toastError } from '@/lib/toast';

export function PersonalDataCard({ driver: { id, name } }: { driver: Driver }) {
  const erase = useApiMutation(personalDataRoutes.erase);
  if (!useCan('managePrivacy')) return null;

  async function askToErase() {
    const agreed = await confirm({
      title: `Erase ${name}?`,
      message:
        'Their details, assignments, compliance records, notes and inward footage are deleted for good, unless on hold. Trips and events stay with the vehicles. Check first that no law makes you keep these records.',
      action: 'Erase for good',
      destructive: true,
    });
    if (!agreed) return;
    const onSuccess = () => {
      toast('Personal data erased');
      router.dismissTo('/drivers');
    };
    erase.mutate({ params: { id } }, { onSuccess });
  }

  return (
    <RowGroup title="Personal data">
      <ListRow
        icon="download-outline"
        title="Export personal data"
        subtitle="Their records and documents, as one ZIP"
        onPress={() =>
          void saveFile(personalDataRoutes.export, { params: { id } }, `${name}.zip`).catch(
            toastError,
          )
        }
      />
      <ListRow
        icon="trash-outline"
        color="critical"
        title={erase.isPending ? 'Erasing…' : 'Erase personal data'}
        onPress={() => void askToErase()}
      />
    </RowGroup>
  );
}
