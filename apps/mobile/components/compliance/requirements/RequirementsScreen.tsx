// The organization's requirements, for vehicles and for drivers.
import {
  Button,
  EmptyState,
  Grid,
  ListRow,
  QueryState,
  RowGroup,
  Screen,
  TitleAction,
} from '@/components/ui';
import { subjectIcons } from '@/constants/compliance';
import { useRequirements } from '@/lib/hooks/compliance';
import { useIsDesk } from '@/lib/layout';
import { useCan } from '@/lib/session';
import { subjectOptions } from '../wording';
import { RequirementRow } from './RequirementRow';

export function RequirementsScreen() {
  const requirements = useRequirements();
  const isDesk = useIsDesk();
  const mayEdit = useCan('manageRules');
  return (
    <Screen
      title="Requirements"
      backTo="/compliance"
      dataFrom={requirements.dataUpdatedAt}
      actions={
        mayEdit && (
          <>
            <Button
              kind={isDesk ? 'secondary' : 'plain'}
              label="Presets"
              href="/requirements/presets"
            />
            <TitleAction icon="add" label="Add requirement" href="/requirements/new" />
          </>
        )
      }
    >
      <QueryState query={requirements}>
        {({ items }) => (
          <Grid>
            {subjectOptions.map(({ value: subject, label }) => {
              const rules = items.filter((rule) => rule.subject === subject);
              return (
                <RowGroup key={subject} title={label}>
                  {rules.map((rule) => (
                    <RequirementRow
                      key={rule.id}
                      rule={rule}
                      href={mayEdit ? `/requirements/${rule.id}` : undefined}
                    />
                  ))}
                  {rules.length === 0 && (
                    <EmptyState
                      icon={subjectIcons[subject]}
                      title={`Nothing required of ${subject}s yet`}
                      text={
                        mayEdit
                          ? 'Start from a preset, or write your own.'
                          : 'An admin sets the requirements.'
                      }
                      action={
                        mayEdit && <Button label="Choose a preset" href="/requirements/presets" />
                      }
                    />
                  )}
                </RowGroup>
              );
            })}
          </Grid>
        )}
      </QueryState>
      <RowGroup>
        <ListRow
          icon="cloud-upload-outline"
          title="Import due dates"
          subtitle="Fill the gaps from a spreadsheet, matched by requirement title"
          href="/import?kind=compliance"
        />
      </RowGroup>
    </Screen>
  );
}
