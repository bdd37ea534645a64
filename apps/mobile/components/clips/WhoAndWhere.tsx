// Rows that lead from footage to its vehicle, its driver and that day's route.
import { ListRow, Rows } from '@/components/ui';
import { useFormat } from '@/lib/format';

interface Props {
  vehicleId: string;
  vehicleLabel: string;
  driverId: string | null;
  driverName: string | null;
  at: string;
}

export function WhoAndWhere({ vehicleId, vehicleLabel, driverId, driverName, at }: Props) {
  const format = useFormat();
  return (
    <Rows>
      <ListRow
        icon="car-outline"
        title={vehicleLabel}
        subtitle="Vehicle"
        href={`/vehicles/${vehicleId}`}
      />
      {driverId && driverName ? (
        <ListRow
          icon="person-outline"
          title={driverName}
          subtitle="Driver"
          href={`/drivers/${driverId}`}
        />
      ) : (
        <ListRow icon="person-outline" color="muted" title="No driver" />
      )}
      <ListRow
        icon="git-branch-outline"
        title="Route history"
        subtitle={`${format.date(at)}, ${format.timeWithSeconds(at)}`}
        href={`/vehicles/${vehicleId}/history?day=${format.dayOf(at)}&at=${at}`}
      />
    </Rows>
  );
}
