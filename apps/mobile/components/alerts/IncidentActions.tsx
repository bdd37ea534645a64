// The review of an incident: its state, the steps open to this user, and its history.
import {
  allowedActions,
  eventRoutes,
  type EventAction,
  type SafetyEvent,
} from '@fleet/core/safety';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { PickerField } from '@/components/fleet/Pickers';
import { Button, Card, Fact, FormSheet, Row, Text } from '@/components/ui';
import { space } from '@/constants';
import { useApiMutation } from '@/lib/api';
import { useZodForm } from '@/lib/form';
import { useOnline } from '@/lib/online';
import { acknowledge, useIsAckPending } from '@/lib/queue';
import { useMe } from '@/lib/session';
import { EventHistory } from './EventHistory';
import { EventStateBadge } from './EventStateBadge';

const buttons = {
  ack: { label: 'Acknowledge', icon: 'checkmark', kind: 'primary' },
  assign: { label: 'Assign', icon: 'person-add-outline', kind: 'primary' },
  close: { label: 'Close incident', icon: 'checkmark-done', kind: 'primary' },
  falsePositive: { label: 'Mark false positive', icon: 'ban', kind: 'secondary' },
  reopen: { label: 'Reopen', icon: 'arrow-undo-outline', kind: 'secondary' },
} as const satisfies Record<EventAction, object>;

function AssignSheet({ id, onClose }: { id: string; onClose: () => void }) {
  const assign = useApiMutation(eventRoutes.assign);
  const form = useZodForm(eventRoutes.assign.body, { assigneeId: useMe().id });
  return (
    <FormSheet
      {...{ form, onClose }}
      title="Assign incident"
      submitLabel="Assign"
      onSubmit={(body) => assign.mutateAsync({ params: { id }, body })}
    >
      <PickerField of="user" form={form} name="assigneeId" label="Assignee" />
    </FormSheet>
  );
}

export function IncidentActions({
  event,
  onAddNote,
}: {
  event: SafetyEvent;
  onAddNote: () => void;
}) {
  const { id, assigneeName } = event;
  const { role } = useMe();
  const online = useOnline();
  const [isAssigning, setIsAssigning] = useState(false);
  const isAckPending = useIsAckPending(id) && event.state === 'open';
  const actions = allowedActions(isAckPending ? 'acknowledged' : event.state, role);
  const direct = {
    close: useApiMutation(eventRoutes.close),
    falsePositive: useApiMutation(eventRoutes.falsePositive),
    reopen: useApiMutation(eventRoutes.reopen),
  };
  const isBusy = isAckPending || Object.values(direct).some(({ isPending }) => isPending);

  function take(action: EventAction) {
    if (action === 'ack') acknowledge(id);
    else if (action === 'assign') setIsAssigning(true);
    else direct[action].mutate({ params: { id } });
  }

  return (
    <Card
      title="Review"
      icon="clipboard-outline"
      testID="incident-review"
      action={
        <Row testID="incident-state" style={styles.state}>
          <EventStateBadge event={event} />
        </Row>
      }
    >
      {assigneeName && <Fact label="Assignee">{assigneeName}</Fact>}
      <Row wrap>
        {actions.map((action) => (
          <Button
            key={action}
            {...buttons[action]}
            disabled={isBusy || (!online && action !== 'ack')}
            onPress={() => take(action)}
            style={styles.button}
          />
        ))}
        <Button
          kind="secondary"
          icon="chatbox-outline"
          label="Add note"
          onPress={onAddNote}
          style={styles.button}
        />
      </Row>
      {(!online || actions.length === 0) && (
        <Text variant="caption" color="muted">
          {online
            ? 'Only an admin can reopen this incident.'
            : 'Offline, you can acknowledge and add notes. They sync when you reconnect.'}
        </Text>
      )}
      <EventHistory event={event} />
      {isAssigning && <AssignSheet id={id} onClose={() => setIsAssigning(false)} />}
    </Card>
  );
}

const styles = StyleSheet.create({ state: { marginRight: space.sm }, button: { flexGrow: 1 } });
