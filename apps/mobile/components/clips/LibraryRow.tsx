// One recording in the library, with a badge for each camera. Its picture is only ever the road's,
// so browsing reveals no inward footage.
import { SECOND } from '@fleet/core/common';
import { cameraLabels, cameras } from '@fleet/core/devices';
import type { Clip } from '@fleet/core/video';
import { StyleSheet, View } from 'react-native';
import { Badge, Icon, ListRow, Row, Text } from '@/components/ui';
import { ClipPoster } from '@/components/video/ClipPoster';
import { colors, radius, size, space } from '@/constants';
import { blockedLook, clipStatusLooks, heldLook, replaySize } from '@/constants/clips';
import { formatDuration, useFormat } from '@/lib/format';
import { useIsDesk } from '@/lib/layout';
import { titleOf } from './clipText';

/** The clips of one request. It goes by the first that was listed. */
export type Recording = Clip & { clips: Clip[] };

export function recordingsOf(clips: readonly Clip[]): Recording[] {
  const byBatch = new Map<string, Recording>();
  for (const clip of clips) {
    const recording = byBatch.get(clip.batchId) ?? { ...clip, clips: [] };
    recording.clips.push(clip);
    byBatch.set(clip.batchId, recording);
  }
  return [...byBatch.values()];
}

function CameraBadge({ clip }: { clip: Clip }) {
  const name = cameraLabels[clip.camera];
  if (clip.status === 'ready' && !clip.blocked)
    return <Badge label={name} color="neutral" icon="play" />;
  const look = clip.blocked ? blockedLook : clipStatusLooks[clip.status];
  const state =
    look === clipStatusLooks.uploading
      ? `${Math.floor(clip.progress * 100)}%`
      : look.label.toLowerCase();
  return <Badge {...look} label={`${name} ${state}`} />;
}

export function LibraryRow({ recording }: { recording: Recording }) {
  const format = useFormat();
  const isDesk = useIsDesk();
  const clips = cameras.flatMap((camera) =>
    recording.clips.filter((clip) => clip.camera === camera),
  );
  const first = clips[0] ?? recording;
  const facts = [first.vehicleLabel, first.driverName, formatDuration(first.durationS * SECOND)];
  const allWait = clips.every((clip) => clip.status === 'pending' && !clip.blocked);
  const when = format.dateTime(first.startTs);
  return (
    <ListRow
      title={titleOf(first)}
      subtitle={facts.filter(Boolean).join(' · ')}
      value={isDesk ? when : null}
      href={`/clips/${first.id}`}
      leading={
        <View style={[styles.thumbnail, isDesk && styles.large]}>
          <Icon name="film-outline" size={size.iconLarge} />
          {first.posterUrl && <ClipPoster url={first.posterUrl} />}
        </View>
      }
    >
      {!isDesk && (
        <Text variant="row" color="muted">
          {when}
        </Text>
      )}
      <Row wrap gap="xxs" style={styles.badges}>
        {allWait ? (
          <Badge {...clipStatusLooks.pending} />
        ) : (
          clips.map((clip) => <CameraBadge key={clip.id} clip={clip} />)
        )}
        {clips.some((clip) => clip.held) && <Badge {...heldLook} />}
      </Row>
    </ListRow>
  );
}

const styles = StyleSheet.create({
  thumbnail: {
    width: replaySize.thumbnail,
    aspectRatio: replaySize.pictureRatio,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.button,
    backgroundColor: colors.raised,
  },
  large: { width: replaySize.deskThumbnail },
  badges: { marginTop: space.xs },
});
