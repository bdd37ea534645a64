// The organization's settings.
import { orgForm, orgRoutes } from '@fleet/core/accounts';
import { FormScreen } from '@/components/ui';
import { useApiMutation } from '@/lib/api';
import { editedOf, useZodForm } from '@/lib/form';
import { goBack } from '@/lib/navigation';
import { useOrg } from '@/lib/session';
import { toast } from '@/lib/toast';
import { OrgFields } from './OrgFields';

export function OrganizationScreen() {
  const form = useZodForm(orgForm, useOrg());
  const update = useApiMutation(orgRoutes.update);
  return (
    <FormScreen
      title="Organization"
      needs="manageOrg"
      backTo="/more"
      form={form}
      onSubmit={async (values) => {
        await update.mutateAsync({ body: editedOf(form, values) });
        toast('Organization saved');
        goBack('/more');
      }}
    >
      <OrgFields form={form} />
    </FormScreen>
  );
}
