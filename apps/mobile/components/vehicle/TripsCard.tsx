// Today's trips, each of which opens in route history.
import { Button, Card, ListRow, QueryState, Rows } from '@/components/ui';
import { formatDuration, useFormat } from '@/lib/format';
import { useTrips } from '@/lib/hooks/history';
import { momentText } from '../map/wording';

const SHOWN = 6;

export function TripsCard({ vehicleId }: { vehicleId: string }) {
  const format = useFormat();
  const query = useTrips(vehicleId);
  const history = `/vehicles/${vehicleId}/history`;
  return (
    <Card
      flush
      title="Today's trips"
      icon="navigate-outline"
      live={query}
      action={<Button kind="plain" label="Replay" href={history} />}
    >
      <QueryState
        query={query}
        empty={{ icon: 'moon-outline', color: 'neutral', title: 'No trips today' }}
      >
        {({ items }) => (
          <Rows>
            {items
              .slice(-SHOWN)
              .reverse()
              .map((trip) => {
                const { startTs, endTs, startPlaceName: from, endPlaceName: to } = trip;
                const places =
                  from && to ? `${from} → ${to}` : to ? `To ${to}` : from && `From ${from}`;
                const lasted = endTs && formatDuration(Date.parse(endTs) - Date.parse(startTs));
                return (
                  <ListRow
                    key={trip.id}
                    title={`${momentText(startTs, format)} – ${endTs ? format.time(endTs) : 'under way'}`}
                    subtitle={[places, lasted, trip.driverName].filter(Boolean).join(' · ')}
                    value={format.distance(trip.distanceKm)}
                    href={`${history}?day=${format.today()}&at=${startTs}`}
                  />
                );
              })}
            {items.length > SHOWN && <ListRow title={`All ${items.length} trips`} href={history} />}
          </Rows>
        )}
      </QueryState>
    </Card>
  );
}
