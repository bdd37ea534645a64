// Video, speed and map on one clock, with a screen's own cards around them.
import type { Camera } from '@fleet/core/devices';
import type { RoutePoint } from '@fleet/core/tracking';
import type { Span } from '@fleet/core/fleet';
import type { LinkedClip } from '@fleet/core/video';
import { useDeferredValue, type ReactNode } from 'react';
import { Column, Row } from '@/components/ui';
import { size } from '@/constants';
import { useRoom } from '@/lib/layout';
import { bestPerCamera, footageSpan, spanOfAll } from '@/lib/replay/footage';
import { useReplay } from '@/lib/replay/useReplay';
import { PlayerCard } from './PlayerCard';
import { SpeedCard } from './SpeedCard';
import { TrackMap, type EventPin } from './TrackMap';

interface Props {
  clips: readonly LinkedClip[];
  /** Undefined until it has loaded. */
  track: readonly RoutePoint[] | undefined;
  /** The least that the timeline covers. */
  span: Span;
  featured: Camera;
  markAt?: number;
  pin?: EventPin;
  empty: ReactNode;
  /** Right under the player. */
  notice?: ReactNode;
  /** Kept in the first screenful: under the player on a phone, under the map at a desk. */
  actions?: ReactNode;
  /** At a desk, beside the player and under the map. */
  aside: ReactNode;
  below: ReactNode;
}

export function ReplayLayout(props: Props) {
  const { track, span, featured, markAt, pin, empty } = props;
  const restAt = markAt ?? span.from;
  const clips = bestPerCamera(props.clips, restAt);
  const footage = footageSpan(clips);
  const bounds = spanOfAll(footage ? [span, footage] : [span]);
  const replay = useReplay(bounds, footage, restAt);
  const isWide = useRoom() >= size.wideDesk;
  // The chart and the map are slow to draw, and must not hold up the video's first request.
  const isSettled = useDeferredValue(Boolean(track), false);
  const side = (
    <>
      {isSettled && track && <TrackMap {...{ replay, track, bounds, markAt, pin }} />}
      {isWide && props.actions}
      {props.aside}
    </>
  );
  // The player keeps its place in the tree at any width, so turning a tablet does not reload it.
  return (
    <Row gap="gap" align="flex-start">
      <Column grow>
        <PlayerCard {...{ replay, clips, bounds, markAt, featured, empty }} track={track ?? []} />
        {props.notice}
        {!isWide && props.actions}
        {isSettled && track && <SpeedCard {...{ replay, track, bounds, markAt }} />}
        {!isWide && side}
        {props.below}
      </Column>
      {isWide && <Column style={{ width: size.cardColumn }}>{side}</Column>}
    </Row>
  );
}
