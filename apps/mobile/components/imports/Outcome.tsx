// What an import would do or has done: its counts, and each row that cannot be used.
import type { ImportResult } from '@fleet/core/imports';
import { useState } from 'react';
import { Button, Card, ListRow, Rows, StatStrip } from '@/components/ui';
import { countOf, formatNumber } from '@/lib/format';

const FIRST_SHOWN = 5;
const SHOWN_NEXT = 200;

export function Counts({ result, done }: { result: ImportResult; done?: boolean }) {
  const { created, updated, unchanged } = result;
  return (
    <StatStrip
      stats={[
        { label: done ? 'Added' : 'To add', value: formatNumber(created), color: 'good' },
        { label: done ? 'Updated' : 'To update', value: formatNumber(updated), color: 'info' },
        { label: 'Unchanged', value: formatNumber(unchanged), color: 'neutral' },
      ]}
    />
  );
}

export function SkippedRows({ errors }: Pick<ImportResult, 'errors'>) {
  const [shown, setShown] = useState(FIRST_SHOWN);
  if (errors.length === 0) return null;
  return (
    <Card title={`${countOf(errors.length, 'row')} left out`} icon="warning-outline" flush>
      <Rows>
        {errors.slice(0, shown).map(({ row, message }) => (
          <ListRow key={row} testID="import-error" title={`Row ${row}`} subtitle={message} />
        ))}
        {errors.length > shown && (
          <Button kind="plain" label="Show more" onPress={() => setShown(shown + SHOWN_NEXT)} />
        )}
      </Rows>
    </Card>
  );
}
