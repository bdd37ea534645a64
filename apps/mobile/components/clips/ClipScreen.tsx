// A clip, played together with the other cameras of its request.
import { toIso } from '@fleet/core/common';
import type { RoutePoint } from '@fleet/core/tracking';
import { clipRoutes, clipSpan, type LinkedClip } from '@fleet/core/video';
import { useLocalSearchParams } from 'expo-router';
import { ReplayLayout } from '@/components/replay/ReplayLayout';
import { ReplaySkeleton } from '@/components/replay/ReplaySkeleton';
import { Card, EmptyState, ListRow, QueryState, Rows, Screen } from '@/components/ui';
import { blockedLook, heldLook } from '@/constants/clips';
import { useApiMutation } from '@/lib/api';
import { useFormat } from '@/lib/format';
import { useClipReplay } from '@/lib/hooks/clips';
import { spanOfAll } from '@/lib/replay/footage';
import { ClipFileRow } from './ClipFileRow';
import { titleOf } from './clipText';
import { HoldRow } from './HoldRow';
import { WhoAndWhere } from './WhoAndWhere';

function ClipHold({ clips }: { clips: LinkedClip[] }) {
  const hold = useApiMutation(clipRoutes.hold);
  const release = useApiMutation(clipRoutes.release);
  const change = (held: boolean) =>
    clips.forEach(({ id }) => (held ? hold : release).mutate({ params: { id } }));
  return (
    <HoldRow
      subject="this footage"
      held={clips.some((clip) => clip.held)}
      busy={hold.isPending || release.isPending}
      onChange={change}
    />
  );
}

function ClipReplay({
  clip,
  clips,
  track,
}: {
  clip: LinkedClip;
  clips: LinkedClip[];
  track: RoutePoint[];
}) {
  const span = spanOfAll(clips.map(clipSpan));
  return (
    <ReplayLayout
      {...{ clips, track, span }}
      featured={clip.camera}
      empty={
        <EmptyState
          {...blockedLook}
          title="This footage is blocked"
          text="It was recorded while the vehicle's driver had not consented to monitoring."
        />
      }
      aside={
        <Card flush>
          <Rows>
            {clip.eventId && (
              <ListRow
                icon={clip.held ? heldLook.icon : 'warning-outline'}
                title="Open the incident"
                subtitle={clip.held ? 'On hold' : titleOf(clip)}
                href={`/incidents/${clip.eventId}`}
              />
            )}
            <WhoAndWhere {...clip} at={toIso(span.from)} />
          </Rows>
        </Card>
      }
      below={
        <Card flush title="Clips" icon="film-outline">
          <Rows>
            {clips.map((each) => (
              <ClipFileRow key={each.id} clip={each} />
            ))}
            {!clip.eventId && <ClipHold clips={clips} />}
          </Rows>
        </Card>
      }
    />
  );
}

export function ClipScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const format = useFormat();
  const query = useClipReplay(id);
  const clip = query.data?.clips.find((each) => each.id === id);
  return (
    <Screen
      title={clip ? titleOf(clip) : 'Clip'}
      subtitle={clip && `${clip.vehicleLabel} · ${format.dateTime(clip.startTs)}`}
      backTo="/clips"
      dataFrom={query.dataUpdatedAt}
    >
      <QueryState query={query} skeleton={<ReplaySkeleton />}>
        {(replay) => clip && <ClipReplay key={id} clip={clip} {...replay} />}
      </QueryState>
    </Screen>
  );
}
