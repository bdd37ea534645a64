// Driver Detail: how they drive, and the record behind it.
import type { Driver } from '@fleet/core/fleet';
import { useLocalSearchParams } from 'expo-router';
import { ComplianceCard } from '@/components/compliance/ComplianceCard';
import { UnfitFlag } from '@/components/compliance/UnfitFlag';
import { AssignmentsCard } from '@/components/fleet/AssignmentsCard';
import { PersonalDataCard } from '@/components/operations/PersonalDataCard';
import {
  Banner,
  Card,
  Column,
  Fact,
  Grid,
  EditAction,
  ListRow,
  QueryState,
  Screen,
} from '@/components/ui';
import { formatDay, useFormat } from '@/lib/format';
import { useDriver } from '@/lib/hooks/drivers';
import { useScorecard } from '@/lib/hooks/scores';
import { useCan } from '@/lib/session';
import { CoachingNotes, InsightCard } from './Coaching';
import { EventCounts, ScoreFigures, ScoreHistory } from './ScoreCards';

function Record({ driver }: { driver: Driver }) {
  return (
    <Card title="Details" icon="id-card-outline">
      <Fact label="License number">{driver.licenseNo}</Fact>
      <Fact label="License expiry">{formatDay(driver.licenseExpiry)}</Fact>
      <Fact label="Consent given">{driver.consentAt ? formatDay(driver.consentAt) : 'No'}</Fact>
      <Fact label="Vehicle">{driver.vehicleLabel ?? 'None'}</Fact>
    </Card>
  );
}

function ConsentGap({ driverId }: { driverId: string }) {
  return (
    <Card flush>
      <ListRow
        icon="eye-off-outline"
        color="warning"
        title="No monitoring consent"
        subtitle="Fatigue, distraction and seat belt events are not linked to this driver."
        href={`/drivers/${driverId}/consent`}
      />
    </Card>
  );
}

export function DriverScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const format = useFormat();
  const query = useDriver(id);
  const scorecard = useScorecard(id);
  const card = scorecard.data;
  const mayEdit = useCan('manageDrivers') && query.data?.archivedAt === null;
  return (
    <Screen
      title={query.data?.name ?? 'Driver'}
      backTo="/drivers"
      dataFrom={query.dataUpdatedAt}
      actions={mayEdit && <EditAction label="Edit driver" href={`/drivers/${id}/edit`} />}
    >
      <QueryState query={query}>
        {(driver) => (
          <>
            {driver.archivedAt && (
              <Banner icon="archive" text={`Archived on ${format.date(driver.archivedAt)}.`} />
            )}
            <UnfitFlag subjectId={id} />
            {!driver.consentAt && !driver.archivedAt && <ConsentGap driverId={id} />}
            <QueryState query={scorecard}>{(loaded) => <ScoreFigures card={loaded} />}</QueryState>
            <Grid>
              <Column>
                {card && (
                  <>
                    <InsightCard card={card} />
                    <ScoreHistory card={card} />
                    <EventCounts card={card} />
                  </>
                )}
                <CoachingNotes driverId={id} />
              </Column>
              <Column>
                <Record driver={driver} />
                <ComplianceCard subjectId={id} />
                <AssignmentsCard driverId={id} />
                <PersonalDataCard driver={driver} />
              </Column>
            </Grid>
          </>
        )}
      </QueryState>
    </Screen>
  );
}
