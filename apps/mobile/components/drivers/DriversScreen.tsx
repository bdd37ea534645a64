// Every driver with their 30-day score and its trend.
import type { DriverScore, scoreOrders } from '@fleet/core/safety';
import { useState } from 'react';
import {
  Button,
  Column,
  TitleAction,
  ListRow,
  PagedList,
  Row,
  Screen,
  SearchBox,
  Segmented,
  Text,
} from '@/components/ui';
import { formatNumber, useFormat } from '@/lib/format';
import { useDriverScores } from '@/lib/hooks/scores';
import { useCan } from '@/lib/session';
import { useDebounced } from '@/lib/useDebounced';
import { Trend } from './Trend';
import { formatRate } from './wording';

const orders = [
  { value: 'lowest', label: 'Lowest score' },
  { value: 'highest', label: 'Highest score' },
  { value: 'name', label: 'Name' },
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
  const drivers = useDriverScores({ search: useDebounced(search), order });
  const mayAdd = useCan('manageDrivers');
  const firstSteps = (
    <Row>
      <Button label="Add driver" href="/drivers/new" />
      <Button kind="secondary" label="Import" href="/import?kind=drivers" />
    </Row>
  );
  const isEmpty = drivers.items?.length === 0 && !search;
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
          !isEmpty && (
            <>
              <SearchBox label="Search drivers" value={search} onChange={setSearch} />
              <Segmented label="Order" options={orders} value={order} onChange={setOrder} />
            </>
          )
        }
        empty={
          search
            ? { icon: 'search', title: 'No drivers match' }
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
