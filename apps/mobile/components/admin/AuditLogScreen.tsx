// Who changed what, newest first.
import { orgRoutes } from '@fleet/core/accounts';
import { ListRow, PagedList, Screen } from '@/components/ui';
import { usePagedQuery } from '@/lib/api';
import { useFormat } from '@/lib/format';

const inWords = (field: string) =>
  field.replace(/Id$/, '').replace(/[A-Z]/g, (capital) => ` ${capital.toLowerCase()}`);

function Entries() {
  const entries = usePagedQuery(orgRoutes.auditLog);
  const format = useFormat();
  return (
    <PagedList
      query={entries}
      empty={{ icon: 'receipt-outline', title: 'Nothing has been changed yet' }}
      renderItem={({ action, userName, fields, at }) => (
        <ListRow
          title={action}
          subtitle={[userName, fields.map(inWords).join(', ')].filter(Boolean).join(' · ')}
          value={format.dateTime(at)}
        />
      )}
    />
  );
}

export function AuditLogScreen() {
  return (
    <Screen
      title="Audit log"
      subtitle="Who changed what, and when"
      layout="fill"
      needs="manageOrg"
      backTo="/more"
    >
      <Entries />
    </Screen>
  );
}
