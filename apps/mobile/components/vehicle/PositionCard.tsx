// Where a vehicle is now, on a small map that follows it.
import { placeFinder } from '@fleet/core/tracking';
import { Badge, Button, Card, Column, EmptyState, QueryState, Row, Text } from '@/components/ui';
import { space, vehicleStateLooks } from '@/constants';
import { mapSize } from '@/constants/map';
import { useFormat } from '@/lib/format';
import { useTrail } from '@/lib/hooks/history';
import { usePlaces } from '@/lib/hooks/places';
import { isLocated, useLatestPositions } from '@/lib/hooks/positions';
import { useIsDesk } from '@/lib/layout';

import { PositionFacts } from '../map/PositionFacts';
import { RouteMap } from '../map/RouteMap';
import { coordinatesText, parkedText } from '../map/wording';

export function PositionCard({ vehicleId }: { vehicleId: string }) {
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
            <EmptyState
              icon="radio-outline"
              color="neutral"
              title={position ? 'No position yet' : 'Not on the map'}
              text={
                position
                  ? 'It appears when its device first reports.'
                  : 'Retired and archived vehicles are not tracked.'
              }
            />
          )
        }
      </QueryState>
    </Card>
  );
}
