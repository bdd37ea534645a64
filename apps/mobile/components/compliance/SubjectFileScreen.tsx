// A vehicle's or driver's whole compliance file, also after they have left the fleet.
import { useLocalSearchParams } from 'expo-router';
import {
  Banner,
  Button,
  Card,
  Column,
  Grid,
  ListRow,
  QueryState,
  RowGroup,
  Screen,
} from '@/components/ui';
import { subjectIcons } from '@/constants/compliance';
import { useSubjectFile } from '@/lib/hooks/compliance';
import { HistoryCard } from './check/HistoryCard';
import { CheckRows } from './ComplianceCard';
import { UnfitFlag } from './UnfitFlag';

export function SubjectFileScreen() {
  const { subjectId } = useLocalSearchParams<{ subjectId: string }>();
  const file = useSubjectFile(subjectId);
  return (
    <Screen
      title={file.data?.label ?? 'Compliance file'}
      subtitle={file.data?.detail}
      backTo="/compliance"
      dataFrom={file.dataUpdatedAt}
    >
      <QueryState query={file}>
        {({ subject, active, checks }) => (
          <Grid>
            <Column>
              <UnfitFlag subjectId={subjectId} />
              {active ? (
                <Card
                  flush
                  title="Standing"
                  icon="shield-checkmark-outline"
                  action={
                    <Button
                      kind="plain"
                      icon="add"
                      label="Add item"
                      href={`/compliance/new?subjectId=${subjectId}`}
                    />
                  }
                >
                  <CheckRows checks={checks} />
                  {checks.length === 0 && (
                    <ListRow
                      title="Nothing is required yet"
                      subtitle="Add an item, or set requirements for the whole fleet"
                      href="/requirements"
                    />
                  )}
                </Card>
              ) : (
                <Banner text="No longer in the fleet. The records stay, and no reminders are sent." />
              )}
              <RowGroup>
                <ListRow
                  icon="archive-outline"
                  title="Audit pack"
                  subtitle="Status, history and documents, as of any date"
                  href={`/compliance/audit-pack?subjectId=${subjectId}`}
                />
                {active && (
                  <ListRow
                    icon={subjectIcons[subject]}
                    title={subject === 'vehicle' ? 'Vehicle details' : 'Driver details'}
                    href={`/${subject}s/${subjectId}`}
                  />
                )}
              </RowGroup>
            </Column>
            <HistoryCard subjectId={subjectId} />
          </Grid>
        )}
      </QueryState>
    </Screen>
  );
}
