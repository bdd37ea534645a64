// Every driver with their 30-day score and its trend.
import type { DriverScore, scoreOrders } from '@fleet/core/safety';
import { useState } from 'react';
import {
  Button,
  Chip,
  ChipRow,
  Column,
  TitleAction,
  ListRow,
  PagedList,
  Row,
  Screen,
  SearchBox,
  Select,
  Text,
} from '@/components/ui';
import { formatNumber, useFormat } from '@/lib/format';
import { useDriverScores } from '@/lib/hooks/scores';
import { useCan } from '@/lib/session';
import { useDebounced } from '@/lib/useDebounced';
import { Trend } from './Trend';
import { formatRate } from './wording';

const orders = [
  { value: 'lowest', label: 'Lowest score first' },
  { value: 'highest', label: 'Highest score first' },
  { value: 'name', label: 'By name' },
] as const;

function DriverRow({ driver }: { driver: DriverScore }) {
  const format = useFormat();
  const { eventsPer100Km: rate, km } = driver;
  return (
    <ListRow
      testID="driver-row"
      title={driver.name}
      subtitle={driver.vehicleLabel ?? 'No vehicle'}
      href={`/drivers/${driver.driverId}`}
      trailing={
        <Column gap="none" align="flex-end">
          <Text variant="figure">{formatNumber(driver.score30d, 1)}</Text>
          <Trend points={driver.trend} />
        </Column>
      }
    >
      <Text variant="caption" color="muted">
        {rate === null
          ? 'No distance in 30 days'
          : `${format.distance(km)} · ${formatRate(rate, format)} events per 100 ${format.unit}`}
      </Text>
    </ListRow>
  );
}

export function DriversScreen() {
  const [search, setSearch] = useState('');
  const [order, setOrder] = useState<(typeof scoreOrders)[number]>('lowest');
  const [archived, setArchived] = useState(false);
  const drivers = useDriverScores({ search: useDebounced(search), order, archived });
  const mayAdd = useCan('manageDrivers');
  const firstSteps = (
    <Row>
      <Button label="Add driver" href="/drivers/new" />
      <Button kind="secondary" label="Import" href="/import?kind=drivers" />
    </Row>
  );
  const isEmpty = drivers.items?.length === 0 && !search && !archived;
  return (
    <Screen
      title="Drivers"
      subtitle="Safety score over 30 days"
      layout="fill"
      width="form"
      backTo="/more"
      dataFrom={drivers.dataUpdatedAt}
      actions={
        mayAdd && !isEmpty && <TitleAction icon="add" label="Add driver" href="/drivers/new" />
      }
    >
      <PagedList
        query={drivers}
        keyOf={(driver) => driver.driverId}
        renderItem={(driver) => <DriverRow driver={driver} />}
        header={
          <>
            {!isEmpty && <SearchBox label="Search drivers" value={search} onChange={setSearch} />}
            <ChipRow>
              {!isEmpty && (
                <Select
                  chip
                  label="Order"
                  options={orders}
                  value={order}
                  onChange={(next) => next && setOrder(next)}
                />
              )}
              <Chip
                label="Archived"
                icon="archive-outline"
                selected={archived}
                onPress={() => setArchived(!archived)}
              />
            </ChipRow>
          </>
        }
        empty={
          search || archived
            ? { icon: 'search', title: search ? 'No drivers match' : 'No archived drivers' }
            : {
                icon: 'people-outline',
                title: 'No drivers yet',
                text: 'Trips and events count toward the driver assigned to the vehicle.',
                action: mayAdd && firstSteps,
              }
        }
      />
    </Screen>
  );
}
