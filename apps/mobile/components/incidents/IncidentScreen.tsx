// Incident Detail: an event's cameras, speed and map in step, with its facts and actions.
import { sensorReadings, TRACE_MARGIN, type Evidence } from '@fleet/core/evidence';
import { eventTypeLabels, monitoringTypes, type SafetyEvent } from '@fleet/core/safety';
import { blockExplanations, spanAbout } from '@fleet/core/video';
import { useLocalSearchParams } from 'expo-router';
import { IncidentActions } from '@/components/alerts/IncidentActions';
import { WhoAndWhere } from '@/components/clips/WhoAndWhere';
import { ReplayLayout } from '@/components/replay/ReplayLayout';
import { ReplaySkeleton } from '@/components/replay/ReplaySkeleton';
import { Badge, Banner, Card, EmptyState, Fact, QueryState, Screen } from '@/components/ui';
import { severityLooks } from '@/constants';
import { blockedLook } from '@/constants/clips';
import { useFormat } from '@/lib/format';
import { useEvidence } from '@/lib/hooks/clips';
import { useSafetyEvent } from '@/lib/hooks/events';
import { EvidenceCard } from './EvidenceCard';

function SensorCard({ event }: { event: SafetyEvent }) {
  const { unit } = useFormat();
  const readings = sensorReadings(event, unit);
  if (readings.length === 0) return null;
  return (
    <Card title="Sensor values" icon="pulse-outline">
      {readings.map(({ label, value }, index) => (
        <Fact key={index} label={label}>
          {value}
        </Fact>
      ))}
    </Card>
  );
}

function Incident({ event, evidence }: { event: SafetyEvent; evidence: Evidence }) {
  const { lat, lon, severity } = event;
  const label = eventTypeLabels[event.type];
  const markAt = Date.parse(event.ts);
  const pin = lat === null || lon === null ? undefined : { lat, lon, label, severity };
  const { clips, track, block } = evidence;
  return (
    <ReplayLayout
      {...{ clips, track, markAt, pin }}
      span={spanAbout(markAt, TRACE_MARGIN)}
      featured={monitoringTypes.includes(event.type) ? 'dms' : 'road'}
      empty={
        <EmptyState
          icon="videocam-off-outline"
          color="neutral"
          title="No video of this event"
          text={
            evidence.cameras.length === 0 ? 'The vehicle had no camera at the time.' : undefined
          }
        />
      }
      notice={block && <Banner icon={blockedLook.icon} text={blockExplanations[block]} />}
      actions={<IncidentActions event={event} />}
      aside={
        <>
          <SensorCard event={event} />
          <Card flush>
            <WhoAndWhere {...event} at={event.ts} />
          </Card>
        </>
      }
      below={<EvidenceCard {...{ event, evidence }} />}
    />
  );
}

export function IncidentScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const format = useFormat();
  const eventQuery = useSafetyEvent(id);
  const evidenceQuery = useEvidence(id);
  const known = eventQuery.data;
  return (
    <Screen
      title={known ? eventTypeLabels[known.type] : 'Incident'}
      subtitle={known && `${known.vehicleLabel} · ${format.dateTime(known.ts)}`}
      actions={known && <Badge {...severityLooks[known.severity]} />}
      backTo="/alerts"
      dataFrom={eventQuery.dataUpdatedAt}
    >
      <QueryState query={eventQuery} skeleton={<ReplaySkeleton />}>
        {(event) => (
          <>
            <QueryState query={evidenceQuery} skeleton={<ReplaySkeleton />}>
              {(evidence) => <Incident key={id} {...{ event, evidence }} />}
            </QueryState>
            {/* Acknowledging and notes work offline, so they must not depend on the footage. */}
            {evidenceQuery.isError && !evidenceQuery.data && <IncidentActions event={event} />}
          </>
        )}
      </QueryState>
    </Screen>
  );
}
