// One of the report's lists: its first rows, a way to see more, and its export.
import { useState, type ReactElement } from 'react';
import { Button, Card, EmptyState, IconButton, Rows } from '@/components/ui';
import type { IconName } from '@/constants';
import { formatNumber } from '@/lib/format';

const FIRST_ROWS = 10;
const MORE_ROWS = 50;

interface Props<Item> {
  title: string;
  icon: IconName;
  items: readonly Item[];
  empty: { title: string; text: string };
  row: (item: Item) => ReactElement;
  onExport: () => void;
}

export function ReportTable<Item>({ title, icon, items, empty, row, onExport }: Props<Item>) {
  const [shown, setShown] = useState(FIRST_ROWS);
  const hidden = items.length - shown;
  const exportButton = (
    <IconButton
      icon="download-outline"
      label={`Export ${title.toLowerCase()} as CSV`}
      onPress={onExport}
    />
  );
  return (
    <Card title={title} icon={icon} flush action={items.length > 0 && exportButton}>
      {items.length === 0 && <EmptyState icon={icon} color="neutral" {...empty} />}
      <Rows>
        {items.slice(0, shown).map(row)}
        {hidden > 0 && (
          <Button
            kind="plain"
            label={`Show ${formatNumber(Math.min(hidden, MORE_ROWS))} more`}
            onPress={() => setShown(shown + MORE_ROWS)}
          />
        )}
      </Rows>
    </Card>
  );
}
