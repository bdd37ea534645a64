// Adding documents to an item that is already on file.
import { complianceRoutes, documentIdsSchema } from '@fleet/core/compliance';
import { z } from 'zod';
import { FormSheet } from '@/components/ui';
import { useApiMutation } from '@/lib/api';
import { useZodForm } from '@/lib/form';
import { DocumentsField, useUploads } from './Documents';

const attachForm = z.object({ documentIds: documentIdsSchema.optional() });

export function AttachSheet({ itemId, onClose }: { itemId: string; onClose: () => void }) {
  const attach = useApiMutation(complianceRoutes.attach);
  const uploads = useUploads();
  const form = useZodForm(attachForm, {});
  const save = async () =>
    attach.mutateAsync({ params: { id: itemId }, body: { documentIds: await uploads.ids() } });
  return (
    <FormSheet {...{ form, onClose }} title="Add documents" onSubmit={save}>
      <DocumentsField form={form} name="documentIds" label="Documents" uploads={uploads} />
    </FormSheet>
  );
}
