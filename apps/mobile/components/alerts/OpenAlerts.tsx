// A vehicle's newest open alerts, for its marker sheet.
import { ListRow, RowGroup } from '@/components/ui';
import { useEventList } from '@/lib/hooks/events';
import { EventRow } from './EventRow';

const SHOWN = 3;

export function OpenAlerts({ vehicleId }: { vehicleId: string }) {
  const { items, hasNextPage, isError } = useEventList({ vehicleId, state: 'open' }, SHOWN);
  if (!items?.length) {
    const waiting = isError ? 'Open alerts could not be loaded' : 'Looking for open alerts';
    return (
      <RowGroup>
        <ListRow
          icon={items ? 'checkmark-done' : 'notifications-outline'}
          color={items ? 'good' : 'neutral'}
          title={items ? 'No open alerts' : waiting}
        />
      </RowGroup>
    );
  }
  return (
    <RowGroup title="Open alerts">
      {items.map((event) => (
        <EventRow key={event.id} event={event} />
      ))}
      {hasNextPage && <ListRow title="All open alerts" href={`/alerts?vehicleId=${vehicleId}`} />}
    </RowGroup>
  );
}
