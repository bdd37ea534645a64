// A filter chip that opens a choice of first and last day.
import { useState } from 'react';
import { Button, Chip, DateInput, FieldFrame, Sheet } from '@/components/ui';
import { formatShortDay } from '@/lib/format';

interface Days {
  from?: string;
  to?: string;
}

function labelOf({ from, to }: Days): string {
  const [first, last] = [from, to].map((day) => day && formatShortDay(day));
  if (first && last) return from === to ? first : `${first} – ${last}`;
  return first ? `From ${first}` : last ? `Until ${last}` : 'Date';
}

export function DayRangeChip({ from, to, onChange }: Days & { onChange: (days: Days) => void }) {
  const [open, setOpen] = useState(false);
  const close = () => setOpen(false);
  const field = (label: string, name: keyof Days, value?: string, error?: string) => (
    <FieldFrame {...{ label, error }}>
      <DateInput
        optional
        {...{ label, value }}
        onChange={(day) => onChange({ [name]: day ?? undefined })}
      />
    </FieldFrame>
  );
  return (
    <>
      <Chip
        opens
        label={labelOf({ from, to })}
        selected={Boolean(from ?? to)}
        onPress={() => setOpen(true)}
      />
      {open && (
        <Sheet title="Date" onClose={close} footer={<Button label="Done" onPress={close} />}>
          {field('First day', 'from', from)}
          {field(
            'Last day',
            'to',
            to,
            from && to && to < from ? 'This is before the first day' : undefined,
          )}
        </Sheet>
      )}
    </>
  );
}
