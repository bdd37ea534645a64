// An event's state, or that its acknowledgement is still on this device.
import type { SafetyEvent } from '@fleet/core/safety';
import { Badge } from '@/components/ui';
import { eventStateLooks, pendingLook } from '@/constants/events';
import { useIsAckPending } from '@/lib/queue';

export function EventStateBadge({ event }: { event: SafetyEvent }) {
  const isPending = useIsAckPending(event.id) && event.state === 'open';
  return <Badge {...(isPending ? pendingLook : eventStateLooks[event.state])} />;
}
