// One vehicle's or driver's checks, most urgent first.
import { checkLink, type CheckLine } from '@fleet/core/compliance';
import { Badge, Button, Card, ListRow, QueryState, Rows } from '@/components/ui';
import { checkLooks, kindIcons } from '@/constants/compliance';
import { useFormat } from '@/lib/format';
import { useSubjectFile } from '@/lib/hooks/compliance';
import { timingOf } from './wording';

export function CheckRows({ checks }: { checks: readonly CheckLine[] }) {
  const today = useFormat().today();
  return (
    <Rows>
      {checks.map((check) => (
        <ListRow
          key={check.key}
          title={check.title}
          subtitle={timingOf(check, today)}
          icon={kindIcons[check.kind]}
          color={checkLooks[check.status].color}
          trailing={<Badge {...checkLooks[check.status]} />}
          href={checkLink(check)}
        />
      ))}
    </Rows>
  );
}

export function ComplianceCard({ subjectId }: { subjectId: string }) {
  const file = useSubjectFile(subjectId);
  return (
    <Card
      flush
      title="Compliance"
      icon="shield-checkmark-outline"
      action={<Button kind="plain" label="Open file" href={`/compliance/${subjectId}`} />}
    >
      <QueryState
        query={{ ...file, data: file.data?.checks }}
        empty={{
          icon: 'shield-outline',
          color: 'neutral',
          title: 'Nothing to track',
          text: file.data?.active
            ? 'No requirement applies, and no item is open.'
            : 'Its records stay in the file.',
        }}
      >
        {(checks) => <CheckRows checks={checks} />}
      </QueryState>
    </Card>
  );
}
