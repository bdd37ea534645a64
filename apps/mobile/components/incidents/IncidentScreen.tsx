// Incident Detail: an event's cameras, speed and map in step, with its facts and actions.
import { sensorReadings, TRACE_MARGIN, type Evidence } from '@fleet/core/evidence';
import { eventTypeLabels, monitoringTypes, type SafetyEvent } from '@fleet/core/safety';
import { blockExplanations, spanAbout } from '@fleet/core/video';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { IncidentActions } from '@/components/alerts/IncidentActions';
import { NoteSheet } from '@/components/alerts/NoteSheet';
import { WhoAndWhere } from '@/components/clips/WhoAndWhere';
import { ReplayLayout } from '@/components/replay/ReplayLayout';
import { ReplaySkeleton } from '@/components/replay/ReplaySkeleton';
import { Badge, Banner, Card, EmptyState, Fact, QueryState, Screen } from '@/components/ui';
import { severityLooks } from '@/constants';
import { blockedLook } from '@/constants/clips';
import { useFormat } from '@/lib/format';
import { useEvidence } from '@/lib/hooks/clips';
import { useSafetyEvent } from '@/lib/hooks/events';
import { enqueue } from '@/lib/queue';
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

const NoVideo = ({ cameras }: Pick<Evidence, 'cameras'>) => (
  <EmptyState
    icon="videocam-off-outline"
    color="neutral"
    title="No video of this event"
    text={cameras.length === 0 ? 'The vehicle had no camera at the time.' : undefined}
  />
);

/** Acknowledging and notes work offline, so they must not depend on the footage. */
function Incident({ event, query }: { event: SafetyEvent; query: ReturnType<typeof useEvidence> }) {
  const { lat, lon, severity } = event;
  const label = eventTypeLabels[event.type];
  const markAt = Date.parse(event.ts);
  const pin = lat === null || lon === null ? undefined : { lat, lon, label, severity };
  const evidence = query.data;
  const { clips = [], track, block } = evidence ?? {};
  const [isWriting, setIsWriting] = useState(false);
  return (
    <>
      <ReplayLayout
        {...{ clips, track, markAt, pin }}
        span={spanAbout(markAt, TRACE_MARGIN)}
        featured={monitoringTypes.includes(event.type) ? 'dms' : 'road'}
        empty={
          <QueryState query={query} skeleton={<ReplaySkeleton />}>
            {({ cameras }) => <NoVideo cameras={cameras} />}
          </QueryState>
        }
        notice={block && <Banner icon={blockedLook.icon} text={blockExplanations[block]} />}
        actions={<IncidentActions event={event} onAddNote={() => setIsWriting(true)} />}
        aside={
          <>
            <SensorCard event={event} />
            <Card flush>
              <WhoAndWhere {...event} at={event.ts} />
            </Card>
          </>
        }
        below={evidence && <EvidenceCard {...{ event, evidence }} />}
      />
      {/* Outside the layout, whose cards are mounted anew when a tablet is turned. */}
      {isWriting && (
        <NoteSheet
          title="Add note"
          onSave={(text) => enqueue({ kind: 'note', eventId: event.id, text })}
          onClose={() => setIsWriting(false)}
        />
      )}
    </>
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
        {(event) => <Incident key={id} event={event} query={evidenceQuery} />}
      </QueryState>
    </Screen>
  );
}
