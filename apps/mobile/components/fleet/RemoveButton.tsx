// Archives or removes a record, after asking.
import { router, type Href } from 'expo-router';
import { useState } from 'react';
import { Button, confirm } from '@/components/ui';
import { toastError } from '@/lib/toast';

interface Props {
  verb: 'Archive' | 'Remove';
  /** "vehicle". */
  kind: string;
  name: string;
  consequence: string;
  remove: () => Promise<unknown>;
  /** The list to return to. */
  list: Href;
}

export function RemoveButton({ verb, kind, name, consequence, remove, list }: Props) {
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
    await remove().then(() => router.dismissTo(list), toastError);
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
