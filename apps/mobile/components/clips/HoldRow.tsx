// The switch that exempts footage from purging. Releasing asks first.
import { confirm, SwitchRow } from '@/components/ui';
import { heldLook } from '@/constants/clips';

interface Props {
  held: boolean;
  busy: boolean;
  /** "this incident and its clips" */
  subject: string;
  onChange: (held: boolean) => void;
}

export function HoldRow({ held, busy, subject, onChange }: Props) {
  const mayRelease = () =>
    confirm({
      title: 'Release the hold?',
      message: `The next purge may delete ${subject}.`,
      action: 'Release',
      destructive: true,
    });
  return (
    <SwitchRow
      icon={held ? heldLook.icon : 'lock-open-outline'}
      color={held ? heldLook.color : 'muted'}
      title="Hold"
      subtitle={`Keep ${subject} from being purged.`}
      value={held}
      disabled={busy}
      onChange={async (next) => (next || (await mayRelease())) && onChange(next)}
    />
  );
}
