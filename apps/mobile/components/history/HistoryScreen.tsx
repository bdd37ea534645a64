// Route history: where a vehicle went on a chosen day.
import { daySchema } from '@fleet/core/common';
import { vehicleLabel } from '@fleet/core/fleet';
import { router, useLocalSearchParams } from 'expo-router';
import { QueryState, Screen } from '@/components/ui';
import { formatDay, useFormat } from '@/lib/format';
import { useDayHistory } from '@/lib/hooks/history';
import { useVehicle } from '@/lib/hooks/vehicles';
import { FleetAreaMap } from '../map/FleetAreaMap';
import { MapLayout } from '../map/MapLayout';
import { DayChips } from './DayChips';
import { DayView } from './DayView';
import { ExportAction } from './ExportAction';
import { NoRoute } from './NoRoute';

export function HistoryScreen() {
  const params = useLocalSearchParams<{ id: string; day?: string; at?: string }>();
  const vehicleId = params.id;
  const format = useFormat();
  const at = Date.parse(params.at ?? '') || undefined;
  const day = daySchema.safeParse(params.day).data ?? (at ? format.dayOf(at) : format.today());
  const vehicle = useVehicle(vehicleId).data;
  const query = useDayHistory(vehicleId, day, day === format.today());
  const history = query.data;
  const hasRoute = history && history.route.length + history.timeline.length > 0;
  const onChange = (chosen: string) => router.setParams({ day: chosen, at: undefined });
  const choice = { vehicleId, day, onChange };
  const head = <DayChips {...choice} />;
  return (
    <Screen
      title="Route history"
      subtitle={[formatDay(day), vehicle && vehicleLabel(vehicle)].filter(Boolean).join(' · ')}
      layout="fill"
      width="full"
      backTo={`/vehicles/${vehicleId}`}
      dataFrom={query.dataUpdatedAt}
      actions={
        vehicle && hasRoute && <ExportAction {...{ vehicleId, day }} plate={vehicle.plate} />
      }
    >
      {hasRoute ? (
        <DayView
          key={`${day} ${at}`}
          {...{ vehicleId, history, head }}
          openAt={at && format.dayOf(at) === day ? at : undefined}
        />
      ) : (
        <MapLayout head={head} map={<FleetAreaMap label="Route" />}>
          <QueryState query={query}>
            {({ purged }) => <NoRoute {...choice} purged={purged} />}
          </QueryState>
        </MapLayout>
      )}
    </Screen>
  );
}
