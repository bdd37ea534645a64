// Vehicle Detail: a strip of figures over cards for position, trips, particulars and downtime.
import { type Vehicle, vehicleLabel, vehicleStatusLabels } from '@fleet/core/fleet';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { CameraBlockCard } from '@/components/clips/CameraBlockCard';
import { ComplianceCard } from '@/components/compliance/ComplianceCard';
import { UnfitFlag } from '@/components/compliance/UnfitFlag';
import { AssignmentsCard } from '@/components/fleet/AssignmentsCard';
import {
  Banner,
  Button,
  Column,
  Grid,
  QueryState,
  Row,
  Screen,
  Segmented,
  StatStrip,
  EditAction,
} from '@/components/ui';
import { formatNumber, useFormat } from '@/lib/format';
import { useVehicleSummary } from '@/lib/hooks/history';
import { useVehicle } from '@/lib/hooks/vehicles';
import { useIsDesk } from '@/lib/layout';
import { useOnline } from '@/lib/online';
import { useCan } from '@/lib/session';
import { AboutCard } from './AboutCard';
import { DowntimeCard } from './DowntimeCard';
import { PositionCard } from './PositionCard';
import { TripsCard } from './TripsCard';

const periods = [
  { value: 1, label: 'Today' },
  { value: 7, label: '7 days' },
  { value: 30, label: '30 days' },
];

function Overview({ vehicle }: { vehicle: Vehicle }) {
  const format = useFormat();
  const online = useOnline();
  const [days, setDays] = useState(7);
  const summary = useVehicleSummary(vehicle.id, days).data;
  const hours = (value: number) => `${formatNumber(value, value < 100 ? 1 : 0)} h`;
  const isDesk = useIsDesk();
  const share = { flexGrow: isDesk ? 0 : 1 };
  const periodSwitch = (
    <Segmented label="Period of the figures" options={periods} value={days} onChange={setDays} />
  );
  return (
    <>
      {vehicle.status === 'in_service' && (
        <Banner
          tone="warning"
          icon="build"
          text={`${vehicleStatusLabels.in_service}. This time counts as downtime.`}
        />
      )}
      <Row wrap justify="space-between" gap="gap">
        <Row wrap style={[share, { flexShrink: 1 }]}>
          <Button
            icon="trail-sign-outline"
            label="Route history"
            href={`/vehicles/${vehicle.id}/history`}
            style={share}
          />
          <Button
            kind="secondary"
            icon="videocam-outline"
            label="Live Video"
            disabled={!online}
            href={`/vehicles/${vehicle.id}/live`}
            style={share}
          />
        </Row>
        {isDesk && periodSwitch}
      </Row>
      <StatStrip
        stats={[
          {
            label: 'Distance',
            icon: 'speedometer-outline',
            color: 'good',
            value: summary ? format.distance(summary.distanceKm) : '–',
          },
          {
            label: 'Utilization',
            icon: 'pie-chart-outline',
            color: 'info',
            value: summary ? `${formatNumber(summary.utilizationPct)}%` : '–',
          },
          {
            label: 'Downtime',
            icon: 'build-outline',
            color: 'neutral',
            value: summary ? hours(summary.downtimeHours) : '–',
          },
        ]}
      />
      {!isDesk && periodSwitch}
    </>
  );
}

export function VehicleScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useVehicle(id);
  const mayEdit = useCan('manageFleet') && query.data?.archivedAt === null;
  return (
    <Screen
      title={query.data ? vehicleLabel(query.data) : 'Vehicle'}
      subtitle={[query.data?.name && query.data.plate, query.data?.driverName]
        .filter(Boolean)
        .join(' · ')}
      dataFrom={query.dataUpdatedAt}
      actions={mayEdit && <EditAction href={`/vehicles/${id}/edit`} />}
    >
      <QueryState query={query}>
        {(vehicle) => (
          <>
            <UnfitFlag vehicleId={id} />
            <Overview vehicle={vehicle} />
            <Grid>
              <Column>
                <PositionCard vehicle={vehicle} />
                <TripsCard vehicleId={id} />
              </Column>
              <Column>
                <AboutCard vehicle={vehicle} />
                <CameraBlockCard vehicleId={id} />
                <AssignmentsCard vehicleId={id} />
                <ComplianceCard subjectId={id} />
                <DowntimeCard vehicle={vehicle} />
              </Column>
            </Grid>
          </>
        )}
      </QueryState>
    </Screen>
  );
}
