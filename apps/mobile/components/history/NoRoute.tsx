// A day without a route, and the way to the vehicle's last drive.
import { shiftDay } from '@fleet/core/common';
import { Button, EmptyState } from '@/components/ui';
import { formatShortDay, useFormat } from '@/lib/format';
import { useDrivingDays } from '@/lib/hooks/history';

const DAYS_SEARCHED = 365;

interface Props {
  vehicleId: string;
  day: string;
  purged?: boolean;
  onChange: (day: string) => void;
}

export function NoRoute({ vehicleId, day, purged, onChange }: Props) {
  const today = useFormat().today();
  const driven = useDrivingDays(vehicleId, shiftDay(today, -DAYS_SEARCHED), today).data?.items;
  const last = driven?.at(-1)?.day;
  const advice =
    driven?.length === 0
      ? "Routes appear here once the vehicle's device reports a drive."
      : 'Days with a drive are marked with an arrow.';
  return (
    <EmptyState
      icon="trail-sign-outline"
      title="No route on this day"
      text={purged ? 'Its positions have been deleted under the retention period.' : advice}
      action={
        last &&
        last !== day && (
          <Button
            kind="secondary"
            label={`Last drive: ${formatShortDay(last)}`}
            onPress={() => onChange(last)}
          />
        )
      }
    />
  );
}
