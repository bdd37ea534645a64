// Completed items, newest first.
import { checkLink, complianceViewRoutes } from '@fleet/core/compliance';
import type { ReactNode } from 'react';
import { Badge, ListRow, PagedList, Row } from '@/components/ui';
import { checkLooks, kindIcons } from '@/constants/compliance';
import { saveFile } from '@/lib/files';
import { formatDay } from '@/lib/format';
import { useComplianceItems } from '@/lib/hooks/compliance';
import { ExportButton } from './Filters';

const exportAs = (format: 'csv' | 'xlsx') =>
  saveFile(complianceViewRoutes.exportCompleted, { query: { format } }, `completed.${format}`);

export function DoneList({ header }: { header: ReactNode }) {
  const done = useComplianceItems({ state: 'done', limit: 50 });
  return (
    <PagedList
      query={done}
      header={
        <>
          {header}
          {Boolean(done.items?.length) && (
            <Row justify="flex-end">
              <ExportButton save={exportAs} />
            </Row>
          )}
        </>
      }
      empty={{
        icon: 'checkmark-done',
        title: 'Nothing completed yet',
        text: 'Items that you complete in the worklist are listed here.',
      }}
      renderItem={(item) => (
        <ListRow
          icon={kindIcons[item.kind]}
          color="good"
          title={item.subjectLabel}
          subtitle={`${item.title} · ${formatDay(item.completedOn ?? item.dueDate)}`}
          trailing={<Badge {...checkLooks.done} />}
          href={checkLink(item)}
        />
      )}
    />
  );
}
