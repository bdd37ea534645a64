// Who changed what, newest first.
import { orgRoutes } from '@fleet/core/accounts';
import { ListRow, PagedList, Screen, Text } from '@/components/ui';
import { usePagedQuery } from '@/lib/api';
import { useFormat } from '@/lib/format';
import { roleWords } from '@/lib/roles';

const inWords = (field: string) =>
  field.replace(/Id$/, '').replace(/[A-Z]/g, (capital) => ` ${capital.toLowerCase()}`);

/** An action is its route's summary in the API reference, which may go on to explain itself. */
const headline = (action: string) => action.replace(/[,;:].*/, '');

const withOwnPage = ['vehicles', 'devices', 'drivers', 'places', 'requirements'];

function Entries() {
  const entries = usePagedQuery(orgRoutes.auditLog);
  const format = useFormat();
  return (
    <PagedList
      query={entries}
      empty={{ icon: 'receipt-outline', title: 'Nothing has been changed yet' }}
      renderItem={({ action, userName, fields, at, collection, targetId, targetName, role }) => (
        <ListRow
          title={[headline(action), targetName].filter(Boolean).join(': ')}
          subtitle={`${userName} · ${format.dateTime(at)}`}
          href={
            targetName && withOwnPage.includes(collection)
              ? `/${collection}/${targetId}`
              : undefined
          }
        >
          {fields.length > 0 && (
            <Text variant="caption" color="muted" numberOfLines={1}>
              {role
                ? `Role: ${roleWords[role].label}`
                : `Fields: ${fields.map(inWords).join(', ')}`}
            </Text>
          )}
        </ListRow>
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
