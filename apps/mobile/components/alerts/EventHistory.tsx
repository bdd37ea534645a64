// Who did what to an event and when, followed by what still waits on this device.
import { describeStep, transitions, type EventStep, type SafetyEvent } from '@fleet/core/safety';
import { Separator } from '@/components/ui';
import { eventStateLooks } from '@/constants/events';
import { useEventHistory } from '@/lib/hooks/events';
import { useQueuedActions } from '@/lib/queue';
import { useMe } from '@/lib/session';
import { LogEntry } from './LogEntry';

function Step({ step, pending }: { step: EventStep; pending?: boolean }) {
  const { action, at, text } = step;
  return (
    <LogEntry
      {...{ at, pending }}
      icon={action === 'note' ? 'chatbox-outline' : eventStateLooks[transitions[action].to].icon}
      headline={describeStep(step)}
      text={action === 'note' ? text : null}
    />
  );
}

export function EventHistory({ event }: { event: SafetyEvent }) {
  const { name: userName } = useMe();
  const steps = useEventHistory(event.id).data?.items ?? [];
  const queued = useQueuedActions(event.id)
    .filter(({ id, kind }) =>
      kind === 'ack' ? event.state === 'open' : !steps.some((step) => step.id === id),
    )
    .map((action) => ({ text: null, ...action, action: action.kind, userName }));
  if (steps.length + queued.length === 0) return null;
  return (
    <>
      <Separator />
      {steps.map((step) => (
        <Step key={step.id} step={step} />
      ))}
      {queued.map((step) => (
        <Step key={step.id} step={step} pending />
      ))}
    </>
  );
}
