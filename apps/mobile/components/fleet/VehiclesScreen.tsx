// Every vehicle, with search and filters.
import {
  vehicleLabel,
  vehicleStatusLabels,
  type Vehicle,
  type VehicleStatus,
  type VehicleType,
} from '@fleet/core/fleet';
import { useState } from 'react';
import {
  Badge,
  Button,
  Chip,
  ChipRow,
  Column,
  IconButton,
  ListRow,
  PagedList,
  Row,
  Screen,
  SearchBox,
  Select,
  TitleAction,
} from '@/components/ui';
import { space, vehicleTypeLooks } from '@/constants';
import { useFormat } from '@/lib/format';
import { useVehicleGroups, useVehicles } from '@/lib/hooks/vehicles';
import { useIsDesk } from '@/lib/layout';
import { useCan } from '@/lib/session';
import { useDebounced } from '@/lib/useDebounced';
import { DeskCells } from './DeskCells';
import { vehicleStatusOptions, vehicleTypeOptions } from './vehicleOptions';

function VehicleRow({ vehicle }: { vehicle: Vehicle }) {
  const { id, name, plate, type, group, status, driverName, deviceId, archivedAt } = vehicle;
  const canEdit = useCan('manageFleet') && !archivedAt;
  const format = useFormat();
  const isDesk = useIsDesk();
  const label = vehicleLabel(vehicle);
  const kind = vehicleTypeLooks[type].label;
  const about = isDesk ? [kind] : [!driverName && kind, group, driverName];
  const badges = !archivedAt && (status !== 'active' || !deviceId) && (
    <Row wrap gap="xs" style={!isDesk && { marginTop: space.xxs }}>
      {status !== 'active' && (
        <Badge
          label={vehicleStatusLabels[status]}
          color={status === 'retired' ? 'neutral' : 'warning'}
          icon={status === 'retired' ? 'moon' : 'build'}
        />
      )}
      {!deviceId && <Badge label="No device" color="neutral" icon="unlink" />}
    </Row>
  );
  return (
    <ListRow
      href={`/vehicles/${id}`}
      icon={vehicleTypeLooks[type].icon}
      title={label}
      subtitle={[name && plate, ...about].filter(Boolean).join(' · ')}
      trailing={
        isDesk && (
          <DeskCells
            texts={[group, driverName, format.distance(vehicle.odometerKm)]}
            badges={badges}
          />
        )
      }
      action={
        canEdit && (
          <IconButton icon="create-outline" label={`Edit ${label}`} href={`/vehicles/${id}/edit`} />
        )
      }
    >
      {!isDesk && badges}
    </ListRow>
  );
}

interface Filters {
  type?: VehicleType;
  status?: VehicleStatus;
  group?: string;
  archived?: true;
}

export function VehiclesScreen() {
  const canAdd = useCan('manageFleet');
  const [search, setSearch] = useState('');
  const [filters, setFilters] = useState<Filters>({});
  const vehicles = useVehicles({ ...filters, search: useDebounced(search) });
  const groups = useVehicleGroups().data?.items ?? [];
  const filterBy = <Name extends keyof Filters>(name: Name) => ({
    chip: true,
    value: filters[name],
    onChange: (value: Filters[Name] | null) =>
      setFilters({ ...filters, [name]: value ?? undefined }),
  });
  const isNarrowed = search !== '' || Object.values(filters).some(Boolean);
  const isFirst = !isNarrowed && vehicles.items?.length === 0;
  return (
    <Screen
      title="Vehicles"
      layout="fill"
      backTo="/more"
      dataFrom={vehicles.dataUpdatedAt}
      actions={
        canAdd &&
        vehicles.items &&
        !isFirst && <TitleAction icon="add" label="Add vehicle" href="/vehicles/new" />
      }
    >
      <PagedList
        query={vehicles}
        renderItem={(vehicle) => <VehicleRow vehicle={vehicle} />}
        header={
          <>
            <SearchBox label="Search vehicles" value={search} onChange={setSearch} />
            <ChipRow>
              <Select
                label="Type"
                noneLabel="All types"
                options={vehicleTypeOptions}
                {...filterBy('type')}
              />
              <Select
                label="Status"
                noneLabel="Any status"
                options={vehicleStatusOptions}
                {...filterBy('status')}
              />
              {groups.length > 0 && (
                <Select
                  label="Group"
                  noneLabel="All groups"
                  options={groups.map(({ name }) => ({ value: name, label: name }))}
                  {...filterBy('group')}
                />
              )}
              <Chip
                label="Archived"
                selected={filters.archived}
                onPress={() => filterBy('archived').onChange(filters.archived ? null : true)}
              />
            </ChipRow>
          </>
        }
        empty={
          isNarrowed
            ? {
                icon: 'search',
                title: 'No vehicles match',
                text: 'Try another search, or clear the filters.',
              }
            : {
                icon: 'bus-outline',
                title: 'No vehicles yet',
                text: canAdd
                  ? 'Add one by its plate, or bring in the whole fleet from a spreadsheet.'
                  : 'An admin or a manager adds them.',
                action: canAdd && (
                  <Column gap="sm">
                    <Button icon="add" label="Add vehicle" href="/vehicles/new" />
                    <Button kind="secondary" label="Import a spreadsheet" href="/import" />
                  </Column>
                ),
              }
        }
      />
    </Screen>
  );
}
