// Visits to a place or point, newest first. Each opens the vehicle's route at that moment.
import type { RouteOutput } from '@fleet/core/common';
import { MAX_VISITS, type placeRoutes, type Visit } from '@fleet/core/tracking';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { Column, type EmptyProps, ListRow, PagedList, Text } from '@/components/ui';
import { space } from '@/constants';
import { useNow } from '@/lib/clock';
import { countOf, formatDuration, formatNumber, useFormat } from '@/lib/format';
import { momentText } from '../map/wording';

function VisitRow({ visit, now }: { visit: Visit; now?: number }) {
  const format = useFormat();
  const { arrivedAt, leftAt, stopped, wasThere } = visit;
  const came = wasThere ? 'Already there at' : stopped || !leftAt ? 'Arrived' : 'Passed';
  const went = leftAt ? `Left ${momentText(leftAt, format)}` : now ? 'Still there' : 'Had not left';
  const until = leftAt ? Date.parse(leftAt) : now;
  return (
    <ListRow
      icon={stopped ? 'stop' : 'navigate'}
      color={stopped ? 'info' : 'good'}
      title={[visit.vehicleLabel, visit.driverName].filter(Boolean).join(' · ')}
      subtitle={`${came} ${momentText(arrivedAt, format)}${came === 'Passed' ? '' : `\n${went}`}`}
      value={stopped && until ? formatDuration(Math.max(0, until - Date.parse(arrivedAt))) : null}
      href={`/vehicles/${visit.vehicleId}/history?at=${arrivedAt}`}
    />
  );
}

interface Props {
  query: UseQueryResult<RouteOutput<typeof placeRoutes.visits>>;
  /** The span searched runs up to the present. */
  endsNow: boolean;
  /** Shown in place of the list while there is nothing to ask. */
  prompt?: EmptyProps;
  /** The choices, which scroll with the list. */
  children: ReactNode;
}

export function VisitList({ query, endsNow, prompt, children }: Props) {
  const now = useNow();
  const { items = prompt && [], truncated } = query.data ?? {};
  const vehicles = new Set(items?.map(({ vehicleId }) => vehicleId)).size;
  return (
    <PagedList
      flush
      query={{ ...query, items }}
      keyOf={(visit) => visit.vehicleId + visit.arrivedAt}
      renderItem={(visit) => <VisitRow visit={visit} now={endsNow ? now : undefined} />}
      empty={
        prompt ?? {
          icon: 'footsteps-outline',
          title: 'No vehicle came here',
          text: 'Try a longer time span.',
        }
      }
      header={
        <Column style={{ paddingHorizontal: space.lg, paddingTop: space.lg }}>
          {children}
          {items && items.length > 0 && (
            <Text role="status" variant="overline" color="muted">
              {truncated
                ? `The newest ${formatNumber(MAX_VISITS)} visits. Shorten the span for earlier ones.`
                : `${countOf(items.length, 'visit')} by ${countOf(vehicles, 'vehicle')}`}
            </Text>
          )}
        </Column>
      }
    />
  );
}
