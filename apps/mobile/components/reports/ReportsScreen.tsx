// Utilization, downtime, distance, events and the driver ranking, for a period and a group.
import { DEFAULT_REPORT_DAYS, periodErrors, reportRoutes, type Report } from '@fleet/core/reports';
import { useState } from 'react';
import { formatRate } from '@/components/drivers/wording';
import { Column, Grid, ListRow, QueryState, Screen, StatStrip, Text } from '@/components/ui';
import { size } from '@/constants';
import { saveFile } from '@/lib/files';
import { countOf, formatDay, formatNumber, useFormat } from '@/lib/format';
import { useReport } from '@/lib/hooks/reports';
import { toastError } from '@/lib/toast';
import { lastDays, ReportFilters, type ReportChoice } from './ReportFilters';
import { ReportTable } from './ReportTable';

const hours = (value: number) => `${formatNumber(value, 1)} h`;
const percent = (value: number) => `${formatNumber(value, 1)}%`;

function Figures({ report }: { report: Report }) {
  const format = useFormat();
  const { from, to, group } = report;
  const rate = (per100Km: number | null) =>
    per100Km === null ? '–' : formatRate(per100Km, format);
  const events = (row: Pick<Report, 'events' | 'eventsPer100Km'>) =>
    countOf(row.events, 'event') +
    (row.events && row.eventsPer100Km
      ? ` (${rate(row.eventsPer100Km)} per 100 ${format.unit})`
      : '');
  const exportTable = (table: 'vehicles' | 'drivers') => () => {
    const query = { from, to, group: group ?? undefined, table };
    saveFile(reportRoutes.csv, { query }, `${table}-${from}-${to}.csv`).catch(toastError);
  };

  return (
    <>
      <StatStrip
        stats={[
          { label: 'Utilization', value: percent(report.utilizationPct), icon: 'speedometer' },
          { label: 'Downtime', value: hours(report.downtimeHours), icon: 'construct' },
          { label: 'Distance', value: format.distance(report.distanceKm), icon: 'navigate' },
          {
            label: `Events per 100 ${format.unit}`,
            value: rate(report.eventsPer100Km),
            icon: 'warning',
          },
        ]}
      />
      <Grid minWidth={size.dialog}>
        <ReportTable
          title="Driver ranking"
          icon="podium-outline"
          items={report.drivers}
          empty={{
            title: 'Nobody to rank',
            text: 'Assign drivers to vehicles, and those who drove in this period appear here.',
          }}
          onExport={exportTable('drivers')}
          row={(driver) => (
            <ListRow
              key={driver.driverId}
              href={`/drivers/${driver.driverId}`}
              title={`${driver.rank}. ${driver.name}`}
              subtitle={`${format.distance(driver.distanceKm)} · ${events(driver)}`}
              trailing={<Figure value={formatNumber(driver.score, 1)} label="score" />}
            />
          )}
        />
        <ReportTable
          title="Vehicles"
          icon="car-outline"
          items={report.vehicles}
          empty={{ title: 'No vehicles', text: 'Add a vehicle, or choose another group.' }}
          onExport={exportTable('vehicles')}
          row={(vehicle) => (
            <ListRow
              key={vehicle.vehicleId}
              href={`/vehicles/${vehicle.vehicleId}`}
              title={vehicle.label}
              subtitle={[
                format.distance(vehicle.distanceKm),
                events(vehicle),
                ...(vehicle.downtimeHours > 0 ? [`${hours(vehicle.downtimeHours)} down`] : []),
              ].join(' · ')}
              trailing={<Figure value={percent(vehicle.utilizationPct)} label="utilized" />}
            />
          )}
        />
      </Grid>
      <Text variant="caption" color="muted">
        Utilization is engine time against 10 planned hours a day. Scores cover this period only,
        and leave out false positives.
      </Text>
    </>
  );
}

const Figure = ({ value, label }: { value: string; label: string }) => (
  <Column gap="none" align="flex-end">
    <Text variant="cardTitle">{value}</Text>
    <Text variant="caption" color="muted">
      {label}
    </Text>
  </Column>
);

export function ReportsScreen() {
  const { today } = useFormat();
  const [choice, setChoice] = useState<ReportChoice>(() => lastDays(DEFAULT_REPORT_DAYS, today()));
  const isValid = !periodErrors(choice.from, choice.to);
  const report = useReport(choice, isValid);
  const shown = report.data ?? choice;
  return (
    <Screen
      title="Reports"
      subtitle={isValid ? `${formatDay(shown.from)} – ${formatDay(shown.to)}` : 'Choose a period'}
      backTo="/more"
    >
      <ReportFilters choice={choice} initialDays={DEFAULT_REPORT_DAYS} onChange={setChoice} />
      {isValid && <QueryState query={report}>{(data) => <Figures report={data} />}</QueryState>}
    </Screen>
  );
}
