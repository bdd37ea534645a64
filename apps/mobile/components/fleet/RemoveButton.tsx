// Archives or removes a record, after asking.
import type { idParams, RouteDefinition } from '@fleet/core/common';
import { router, type Href } from 'expo-router';
import { useState } from 'react';
import { Button, confirm } from '@/components/ui';
import { useApiMutation } from '@/lib/api';
import { toastError } from '@/lib/toast';

interface Props {
  verb: 'Archive' | 'Remove';
  /** "vehicle". */
  kind: string;
  name: string;
  consequence: string;
  route: RouteDefinition & { params: typeof idParams };
  id: string;
  /** The record's open form, whose unsaved edits then need no question. */
  form: { reset: () => void };
  /** The list to return to. */
  list: Href;
}

export function RemoveButton({ verb, kind, name, consequence, route, id, form, list }: Props) {
  const remove = useApiMutation(route);
  const [busy, setBusy] = useState(false);
  const ask = async () => {
    if (
      !(await confirm({
        title: `${verb} ${name}?`,
        message: consequence,
        action: verb,
        destructive: true,
      }))
    )
      return;
    setBusy(true);
    await remove
      .mutateAsync({ params: { id } })
      .then(() => form.reset())
      .then(() => router.dismissTo(list), toastError);
    setBusy(false);
  };
  return (
    <Button
      kind="danger"
      icon={verb === 'Archive' ? 'archive-outline' : 'trash-outline'}
      label={`${verb} ${kind}`}
      busy={busy}
      onPress={() => void ask()}
    />
  );
}
