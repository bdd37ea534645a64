// The stage with its timeline, its controls and the switch between cameras.
import { cameraLabels, type Camera } from '@fleet/core/devices';
import type { Span } from '@fleet/core/fleet';
import type { RoutePoint } from '@fleet/core/tracking';
import type { LinkedClip } from '@fleet/core/video';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card, Column, Segmented } from '@/components/ui';
import { space } from '@/constants';
import { footageSpan } from '@/lib/replay/footage';
import type { Replay } from '@/lib/replay/replay';
import { Scrubber } from './Scrubber';
import { Stage } from './Stage';
import { Transport } from './Transport';

interface Props {
  replay: Replay;
  /** At most one per camera. */
  clips: readonly LinkedClip[];
  track: readonly RoutePoint[];
  bounds: Span;
  markAt?: number;
  /** The camera that starts out large. */
  featured: Camera;
  /** Stands in for the stage when there are no clips. */
  empty: ReactNode;
}

export function PlayerCard({ replay, clips, track, bounds, markAt, featured, empty }: Props) {
  const [only, setOnly] = useState<Camera | null>(null);
  const [enlarged, setEnlarged] = useState<Camera>();
  if (clips.length === 0) return <Card flush>{empty}</Card>;

  const footage = footageSpan(clips);
  const chosen = clips.filter((clip) => clip.camera === only);
  // A camera that can play goes before one that is still awaited.
  const playable = footage ? clips.filter((clip) => clip.status === 'ready') : clips;
  const main =
    enlarged ?? (playable.find((clip) => clip.camera === featured) ?? playable[0])?.camera;
  const options = [
    { value: null, label: 'All' },
    ...clips.map(({ camera }) => ({ value: camera, label: cameraLabels[camera] })),
  ];
  return (
    <Card flush>
      <Stage
        clips={chosen.length > 0 ? chosen : clips}
        {...{ replay, track, main }}
        onEnlarge={setEnlarged}
      />
      {(footage || clips.length > 1) && (
        <Column style={[styles.controls, !footage && styles.switchAlone]}>
          {footage && (
            <Column gap="none">
              <Scrubber {...{ replay, bounds, footage, markAt }} />
              <Transport {...{ replay, markAt }} />
            </Column>
          )}
          {clips.length > 1 && (
            <Segmented label="Camera" options={options} value={only} onChange={setOnly} />
          )}
        </Column>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  controls: { paddingHorizontal: space.lg, paddingBottom: space.lg },
  switchAlone: { paddingTop: space.lg },
});
