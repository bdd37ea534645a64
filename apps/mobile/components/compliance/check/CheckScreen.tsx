// One requirement or one-off item for one subject: where it stands, what to do, and its history.
import {
  complianceRecordRoutes,
  complianceRoutes,
  type ComplianceItem,
} from '@fleet/core/compliance';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button, confirm, Grid, NotFound, QueryState, Row, Screen } from '@/components/ui';
import { complianceSize } from '@/constants/compliance';
import { useApiMutation } from '@/lib/api';
import { useComplianceItems, useRequirements, useSubjectFile } from '@/lib/hooks/compliance';
import { goBack } from '@/lib/navigation';
import { useCan } from '@/lib/session';
import { BulkSheet } from '../overview/BulkSheet';
import { AttachSheet } from './AttachSheet';
import { CompleteSheet } from './CompleteSheet';
import { HistoryCard } from './HistoryCard';
import { EditItemSheet } from './ItemFields';
import { StandingCard } from './StandingCard';

function RemoveButton({ item }: { item: ComplianceItem }) {
  const remove = useApiMutation(complianceRoutes.remove);
  async function press() {
    const isSure = await confirm({
      title: `Remove ${item.title}?`,
      message: item.requirementId
        ? 'The requirement will show as missing. The history stays.'
        : 'It leaves the worklist. The history stays.',
      action: 'Remove item',
      destructive: true,
    });
    if (isSure)
      remove.mutate({ params: { id: item.id } }, { onSuccess: () => goBack('/compliance') });
  }
  return <Button kind="danger" label="Remove" style={styles.action} onPress={() => void press()} />;
}

export function CheckScreen() {
  const { subjectId, check: key } = useLocalSearchParams<{ subjectId: string; check: string }>();
  const [sheet, setSheet] = useState<'complete' | 'edit' | 'schedule' | 'attach' | 'exempt'>();
  const file = useSubjectFile(subjectId);
  const series = useComplianceItems({ subjectId, key, limit: 1000 });
  const rule = useRequirements().data?.items.find(({ id }) => id === key);
  const endExemption = useApiMutation(complianceRecordRoutes.endExemption);
  const mayExempt = useCan('manageRules') && rule && !rule.builtIn;

  const check = file.data?.checks.find((each) => each.key === key);
  const exemption = file.data?.exemptions.find(({ requirementId }) => requirementId === key);
  const item = series.items?.find(({ state }) => state !== 'done');
  const latest = item ?? series.items?.at(-1);
  const isPending = check && check.status !== 'met' && check.status !== 'exempt';
  const onClose = () => setSheet(undefined);
  const opener = (label: string, opens: typeof sheet) => (
    <Button kind="secondary" label={label} style={styles.action} onPress={() => setSheet(opens)} />
  );

  return (
    <Screen
      title={check?.title ?? latest?.title ?? 'Compliance item'}
      subtitle={file.data?.label}
      backTo="/compliance"
      dataFrom={file.dataUpdatedAt}
      actions={<Button kind="plain" label="Open file" href={`/compliance/${subjectId}`} />}
    >
      <QueryState
        query={{ ...file, data: series.items && file.data, error: file.error ?? series.error }}
      >
        {() =>
          check || latest ? (
            <Grid>
              <StandingCard {...{ check, item, rule, exemption }}>
                {isPending && (
                  <Button
                    icon="checkmark"
                    label={item ? 'Complete' : 'Add record'}
                    onPress={() => setSheet('complete')}
                  />
                )}
                <Row wrap>
                  {item && opener('Edit', 'edit')}
                  {isPending && !item && opener('Set due date', 'schedule')}
                  {latest && opener('Add documents', 'attach')}
                  {isPending && mayExempt && opener('Exempt', 'exempt')}
                  {exemption && mayExempt && (
                    <Button
                      kind="secondary"
                      label="End exemption"
                      style={styles.action}
                      busy={endExemption.isPending}
                      onPress={() => endExemption.mutate({ params: { id: exemption.id } })}
                    />
                  )}
                  {item && !rule?.builtIn && <RemoveButton item={item} />}
                </Row>
              </StandingCard>
              <HistoryCard subjectId={subjectId} checkKey={key} />
            </Grid>
          ) : (
            <NotFound />
          )
        }
      </QueryState>
      {sheet === 'complete' && check && <CompleteSheet {...{ check, onClose }} />}
      {sheet === 'edit' && item && <EditItemSheet {...{ item, onClose }} />}
      {(sheet === 'schedule' || sheet === 'exempt') && check && (
        <BulkSheet action={sheet} checks={[check]} onClose={onClose} />
      )}
      {sheet === 'attach' && latest && <AttachSheet itemId={latest.id} onClose={onClose} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  action: { flexGrow: 1, flexBasis: '40%', minWidth: complianceSize.button },
});
