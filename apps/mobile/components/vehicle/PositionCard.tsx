// Where a vehicle is now, on a small map that follows it.
import type { Vehicle } from '@fleet/core/fleet';
import { placeFinder } from '@fleet/core/tracking';
import { Badge, Button, Card, Column, EmptyState, QueryState, Row, Text } from '@/components/ui';
import { space, vehicleStateLooks } from '@/constants';
import { mapSize } from '@/constants/map';
import { useFormat } from '@/lib/format';
import { useTrail } from '@/lib/hooks/history';
import { usePlaces } from '@/lib/hooks/places';
import { isLocated, useLatestPositions } from '@/lib/hooks/positions';
import { useIsDesk } from '@/lib/layout';
import { useCan } from '@/lib/session';
import { PositionFacts } from '../map/PositionFacts';
import { RouteMap } from '../map/RouteMap';
import { coordinatesText, parkedText } from '../map/wording';

function NoPosition({ vehicle: { id, status, archivedAt, deviceId } }: { vehicle: Vehicle }) {
  const mayPair = useCan('manageFleet');
  const look = { icon: 'radio-outline', color: 'neutral' } as const;
  if (archivedAt || status === 'retired') {
    const text = 'Retired and archived vehicles are not tracked.';
    return <EmptyState {...look} title="Not on the map" text={text} />;
  }
  return (
    <EmptyState
      {...look}
      title="No position yet"
      text={
        deviceId
          ? 'It appears when its device first reports.'
          : 'It needs a tracker, a dashcam or a phone.'
      }
      action={
        !deviceId &&
        mayPair && (
          <Button
            kind="secondary"
            icon="add"
            label="Add device"
            href={`/devices/new?vehicleId=${id}`}
          />
        )
      }
    />
  );
}

export function PositionCard({ vehicle }: { vehicle: Vehicle }) {
  const vehicleId = vehicle.id;
  const format = useFormat();
  const { query, positions } = useLatestPositions();
  const position = positions?.find((latest) => latest.vehicleId === vehicleId);
  const trail = useTrail(position);
  const places = usePlaces().items ?? [];
  const height = useIsDesk() ? mapSize.card : mapSize.small;

  return (
    <Card
      flush
      title="Position"
      icon="location-outline"
      live={query}
      poll="positions"
      action={
        isLocated(position) && (
          <Button kind="plain" label="Open map" href={`/map?vehicle=${vehicleId}`} />
        )
      }
    >
      <QueryState query={{ ...query, data: positions }}>
        {() =>
          isLocated(position) ? (
            <>
              <RouteMap
                follow
                label="Position"
                vehicle={position}
                route={trail}
                style={{ height }}
              />
              <Column style={{ padding: space.lg }}>
                <Row wrap>
                  <Badge {...vehicleStateLooks[position.state]} />
                  <Text selectable variant="row" color="muted">
                    {[
                      placeFinder(places)(position)?.name ?? coordinatesText(position),
                      parkedText(position, format),
                    ]
                      .filter(Boolean)
                      .join(' · ')}
                  </Text>
                </Row>
                <PositionFacts position={position} />
              </Column>
            </>
          ) : (
            <NoPosition vehicle={vehicle} />
          )
        }
      </QueryState>
    </Card>
  );
}
