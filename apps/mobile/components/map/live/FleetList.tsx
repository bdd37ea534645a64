// The vehicles as a list, including those that have no position yet.
import { vehicleLabel, vehicleStatusLabels } from '@fleet/core/fleet';
import { memo } from 'react';
import { Badge, Button, Column, ListRow, PagedList, type PagedSource, Text } from '@/components/ui';
import { vehicleStateLooks } from '@/constants';
import { unfitLook } from '@/constants/compliance';
import { useFormat } from '@/lib/format';
import { useFitness } from '@/lib/hooks/compliance';
import type { TrackedVehicle } from '@/lib/hooks/roster';
import { stateText } from '../wording';

interface RowProps extends Pick<TrackedVehicle, 'vehicle'> {
  state: TrackedVehicle['position']['state'];
  status: string;
  isUnfit: boolean;
  selected: boolean;
  onSelect: (vehicleId: string) => void;
}

const VehicleRow = memo(function VehicleRow(props: RowProps) {
  const { vehicle, state, status, isUnfit, selected, onSelect } = props;
  const { icon, color } = vehicleStateLooks[state];
  const about = [vehicle.name && vehicle.plate, vehicle.driverName].filter(Boolean).join(' · ');
  return (
    <ListRow
      {...{ icon, color, selected }}
      title={vehicleLabel(vehicle)}
      subtitle={status}
      onPress={() => onSelect(vehicle.id)}
      trailing={
        <Column gap="xxs" align="flex-end">
          {isUnfit && <Badge {...unfitLook} label="Unfit" />}
          {vehicle.status === 'in_service' && (
            <Badge color="neutral" icon="build" label={vehicleStatusLabels.in_service} />
          )}
        </Column>
      }
    >
      {about !== '' && (
        <Text variant="caption" color="muted" numberOfLines={1}>
          {about}
        </Text>
      )}
    </ListRow>
  );
});

interface Props {
  source: PagedSource<TrackedVehicle>;
  selectedId?: string;
  onSelect: (vehicleId: string) => void;
  onClearFilters?: () => void;
}

export function FleetList({ source, selectedId, onSelect, onClearFilters }: Props) {
  const format = useFormat();
  const unfit = useFitness().ofVehicle;
  return (
    <PagedList
      flush
      query={source}
      keyOf={({ vehicle }) => vehicle.id}
      renderItem={({ vehicle, position }) => (
        <VehicleRow
          {...{ vehicle, onSelect }}
          state={position.state}
          status={stateText(position, format)}
          isUnfit={unfit.has(vehicle.id)}
          selected={vehicle.id === selectedId}
        />
      )}
      empty={{
        icon: 'search',
        title: 'No vehicles match',
        action: <Button kind="secondary" label="Clear filters" onPress={onClearFilters} />,
      }}
    />
  );
}
