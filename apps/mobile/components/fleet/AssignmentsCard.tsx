// Who drove a vehicle when, or what a driver drove.
import { toIso } from '@fleet/core/common';
import { assignmentRoutes, type Assignment } from '@fleet/core/fleet';
import { useState } from 'react';
import { Button, Card, IconButton, ListRow, QueryState, Rows, SkeletonRows } from '@/components/ui';
import { useApiMutation } from '@/lib/api';
import { serverNow, useNow } from '@/lib/clock';
import { useFormat } from '@/lib/format';
import { useAssignments, useDriver } from '@/lib/hooks/drivers';
import { useVehicle } from '@/lib/hooks/vehicles';
import { useCan } from '@/lib/session';
import { AssignmentSheet, type AssignmentSubject } from './AssignmentSheet';

const PAGE = 5;

export function AssignmentsCard(subject: AssignmentSubject) {
  const assignments = useAssignments({ ...subject, limit: PAGE });
  const update = useApiMutation(assignmentRoutes.update);
  const canEdit = useCan('manageFleet');
  const format = useFormat();
  const now = useNow();
  const [editing, setEditing] = useState<Assignment | 'new'>();
  const ofDriver = Boolean(subject.driverId);
  const [vehicle, driver] = [useVehicle(subject.vehicleId), useDriver(subject.driverId)];
  const isArchived = Boolean((vehicle.data ?? driver.data)?.archivedAt);

  function row(assignment: Assignment) {
    const { id, from, to } = assignment;
    const title = ofDriver ? assignment.vehicleLabel : assignment.driverName;
    const hasBegun = Date.parse(from) <= Math.max(now, serverNow());
    const isCurrent = hasBegun && (!to || Date.parse(to) > Math.max(now, serverNow()));
    const end = () => update.mutate({ params: { id }, body: { to: toIso(serverNow()) } });
    return (
      <ListRow
        key={id}
        icon={ofDriver ? 'bus-outline' : 'person-outline'}
        color={isCurrent ? 'good' : 'neutral'}
        title={title}
        subtitle={
          to
            ? `${format.dateTime(from)} to ${format.dateTime(to)}`
            : `${hasBegun ? 'Since' : 'From'} ${format.dateTime(from)}`
        }
        href={ofDriver ? `/vehicles/${assignment.vehicleId}` : `/drivers/${assignment.driverId}`}
        action={
          canEdit && (
            <>
              {isCurrent && (
                <Button
                  kind="plain"
                  label="End"
                  aria-label={`End assignment of ${title}`}
                  onPress={end}
                />
              )}
              <IconButton
                icon="create-outline"
                label={`Correct assignment of ${title}`}
                onPress={() => setEditing(assignment)}
              />
            </>
          )
        }
      />
    );
  }

  return (
    <Card
      flush
      icon="swap-horizontal"
      title={ofDriver ? 'Vehicles driven' : 'Drivers'}
      action={
        canEdit &&
        !isArchived && (
          <Button kind="plain" icon="add" label="Assign" onPress={() => setEditing('new')} />
        )
      }
    >
      <QueryState
        query={{ ...assignments, data: assignments.items }}
        skeleton={<SkeletonRows rows={1} />}
      >
        {(items) => (
          <Rows>
            {items.map(row)}
            {items.length === 0 && (
              <ListRow
                icon="person-outline"
                color="neutral"
                title="No assignments yet"
                subtitle="Trips and events name a driver only during an assignment."
              />
            )}
            {assignments.hasNextPage && (
              <Button
                kind="plain"
                label="Show earlier"
                busy={assignments.isFetchingNextPage}
                onPress={() => void assignments.fetchNextPage()}
              />
            )}
          </Rows>
        )}
      </QueryState>
      {editing && (
        <AssignmentSheet
          subject={subject}
          assignment={editing === 'new' ? undefined : editing}
          onClose={() => setEditing(undefined)}
        />
      )}
    </Card>
  );
}
