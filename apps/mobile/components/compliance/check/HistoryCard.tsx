// A subject's history, or one check's, with its documents and a way to undo the last record.
import {
  complianceRoutes,
  historyActionLabels,
  type HistoryAction,
  type HistoryEntry,
} from '@fleet/core/compliance';
import { StyleSheet } from 'react-native';
import {
  Badge,
  Button,
  Card,
  Column,
  confirm,
  IconTile,
  QueryState,
  Row,
  Rows,
  Text,
} from '@/components/ui';
import { space, type ColorName, type IconName } from '@/constants';
import { useApiMutation } from '@/lib/api';
import { formatDay, formatNumber, useFormat, type Formats } from '@/lib/format';
import { useComplianceHistory } from '@/lib/hooks/compliance';
import { toast } from '@/lib/toast';
import { DocumentButtons } from './Documents';

const actionLooks: Record<HistoryAction, { name: IconName; color: ColorName }> = {
  opened: { name: 'add', color: 'info' },
  rescheduled: { name: 'calendar-outline', color: 'info' },
  edited: { name: 'pencil', color: 'neutral' },
  completed: { name: 'checkmark', color: 'good' },
  failed: { name: 'close', color: 'critical' },
  undone: { name: 'arrow-undo', color: 'neutral' },
  removed: { name: 'trash-outline', color: 'neutral' },
  attached: { name: 'attach', color: 'info' },
  exempted: { name: 'remove', color: 'neutral' },
  unexempted: { name: 'return-down-back', color: 'info' },
  consented: { name: 'checkmark', color: 'good' },
  withdrawn: { name: 'close', color: 'critical' },
};

const factsOf = (entry: HistoryEntry, format: Formats) =>
  [
    entry.dueDate &&
      `${entry.action === 'completed' ? 'Next due' : 'Due'} ${formatDay(entry.dueDate)}`,
    entry.dueDate && entry.previousDueDate && `was ${formatDay(entry.previousDueDate)}`,
    entry.odometerKm !== null && format.distance(entry.odometerKm),
    entry.cost !== null && `Cost ${formatNumber(entry.cost, 2)}`,
  ]
    .filter(Boolean)
    .join(' · ');

function UndoButton({ itemId }: { itemId: string }) {
  const undo = useApiMutation(complianceRoutes.undo);
  async function press() {
    const isSure = await confirm({
      title: 'Undo this record?',
      message: 'Things go back to how they stood before it. The history keeps both entries.',
      action: 'Undo record',
    });
    if (isSure)
      undo.mutate({ params: { id: itemId } }, { onSuccess: () => toast('Record undone') });
  }
  return <Button kind="plain" label="Undo" busy={undo.isPending} onPress={() => void press()} />;
}

function Entry({
  entry,
  titled,
  undoable,
}: {
  entry: HistoryEntry;
  titled: boolean;
  undoable: boolean;
}) {
  const format = useFormat();
  const facts = factsOf(entry, format);
  const action = historyActionLabels[entry.action];
  return (
    <Row gap="gap" align="flex-start" style={styles.entry}>
      <IconTile {...actionLooks[entry.action]} {...(entry.undone && { color: 'neutral' })} />
      <Column grow gap="xxs">
        <Row wrap>
          <Text variant="strong">
            {titled ? `${entry.title}: ${action.toLowerCase()}` : action} {formatDay(entry.day)}
          </Text>
          {entry.undone && <Badge label="Undone" color="neutral" icon="arrow-undo" />}
        </Row>
        {facts ? <Text variant="row">{facts}</Text> : null}
        {entry.note && (
          <Text variant="row" selectable>
            {entry.note}
          </Text>
        )}
        <Text variant="caption" color="muted">
          {entry.userName ?? 'Automatic'} · {format.dateTime(entry.at)}
        </Text>
        {entry.documents.length > 0 && <DocumentButtons documents={entry.documents} />}
      </Column>
      {undoable && entry.itemId && <UndoButton itemId={entry.itemId} />}
    </Row>
  );
}

export function HistoryCard({ subjectId, checkKey }: { subjectId: string; checkKey?: string }) {
  const history = useComplianceHistory(subjectId, checkKey);
  const lastRecord = history.items?.find(
    ({ action, undone }) => !undone && (action === 'completed' || action === 'failed'),
  );
  return (
    <Card flush title="History" icon="time-outline">
      <QueryState
        query={{ ...history, data: history.items }}
        empty={{
          icon: 'document-outline',
          color: 'neutral',
          title: 'Nothing recorded yet',
          text: 'Every record, change and document will be listed here.',
        }}
      >
        {(entries) => (
          <Rows>
            {entries.map((entry) => (
              <Entry
                key={entry.id}
                entry={entry}
                titled={!checkKey}
                undoable={Boolean(checkKey) && entry === lastRecord}
              />
            ))}
            {history.hasNextPage && (
              <Button
                kind="plain"
                label="Show earlier"
                busy={history.isFetchingNextPage}
                onPress={() => void history.fetchNextPage()}
              />
            )}
          </Rows>
        )}
      </QueryState>
    </Card>
  );
}

const styles = StyleSheet.create({
  entry: { paddingLeft: space.lg, paddingRight: space.sm, paddingVertical: space.gap },
});
