// A clip in the library. Only road clips show a picture: browsing reveals no inward footage.
import type { Clip } from '@fleet/core/video';
import { StyleSheet, View } from 'react-native';
import { Badge, Icon, ListRow, Row } from '@/components/ui';
import { ClipPoster } from '@/components/video/ClipPoster';
import { colors, radius, size, space } from '@/constants';
import { blockedLook, clipStatusLooks, heldLook, replaySize } from '@/constants/clips';
import { useFormat } from '@/lib/format';
import { cameraAndLength, titleOf } from './clipText';

const cameraIcons = {
  road: 'videocam-outline',
  cabin: 'people-outline',
  dms: 'person-outline',
} as const;

export function LibraryRow({ clip }: { clip: Clip }) {
  const format = useFormat();
  const look = clipStatusLooks[clip.status];
  const percent = clip.status === 'uploading' ? ` ${Math.floor(clip.progress * 100)}%` : '';
  return (
    <ListRow
      title={`${titleOf(clip)} · ${format.dateTime(clip.startTs)}`}
      subtitle={[clip.vehicleLabel, clip.driverName, cameraAndLength(clip)]
        .filter(Boolean)
        .join(' · ')}
      href={`/clips/${clip.id}`}
      leading={
        <View style={styles.thumbnail}>
          <Icon name={cameraIcons[clip.camera]} size={size.iconLarge} />
          {clip.posterUrl && <ClipPoster url={clip.posterUrl} />}
        </View>
      }
    >
      {(clip.blocked || clip.held || clip.status !== 'ready') && (
        <Row wrap gap="xs" style={styles.badges}>
          {clip.blocked ? (
            <Badge {...blockedLook} />
          ) : (
            clip.status !== 'ready' && <Badge {...look} label={look.label + percent} />
          )}
          {clip.held && <Badge {...heldLook} />}
        </Row>
      )}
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
  badges: { marginTop: space.xxs },
});
