// One camera on the stage: its moving picture, or why there is none.
import { SECOND } from '@fleet/core/common';
import { cameraLabels } from '@fleet/core/devices';
import type { CameraStatus } from '@fleet/core/streaming';
import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Row } from '@/components/ui';
import { LiveSurface } from '@/components/video/live-surface';
import { PictureBadge } from '@/components/video/PictureBadge';
import { space } from '@/constants';
import { cameraIcons } from '@/constants/cameras';
import { isOver, type Watch } from '@/lib/hooks/streams';
import { blockedNotice, noticeFor } from './notices';
import { StageNotice } from './StageNotice';

const RETRY_AFTER_MS = 2 * SECOND;

type PlayerState = 'loading' | 'playing' | 'buffering' | 'playback' | 'codec';

interface Props {
  watch: Watch;
  status: CameraStatus;
  isBlocked: boolean;
}

/** Give it a new `key` for each stream. */
export function LivePicture({ watch, status, isBlocked }: Props) {
  const { camera, stream } = watch;
  const [player, setPlayer] = useState<PlayerState>('loading');
  const isInterrupted = stream?.state === 'reconnecting' || stream?.state === 'no_answer';
  // After a dropout the video may come from another server, so a new player starts at its edge.
  const [dropouts, setDropouts] = useState({ count: 0, isInterrupted });
  if (dropouts.isInterrupted !== isInterrupted) {
    setDropouts({ count: dropouts.count + (isInterrupted ? 0 : 1), isInterrupted });
    if (!isInterrupted) setPlayer('loading');
  }
  useEffect(() => {
    if (player !== 'playback') return;
    const retry = setTimeout(() => setPlayer('loading'), RETRY_AFTER_MS);
    return () => clearTimeout(retry);
  }, [player]);

  const hasFailed = player === 'playback' || player === 'codec';
  // A moment's buffering takes the badge away, but does not cover the picture.
  const isPlaying = player === 'playing' || player === 'buffering';
  const notice = isBlocked
    ? blockedNotice
    : noticeFor(watch, status, { isPlaying, lacksCodec: player === 'codec' });
  return (
    <>
      {stream && !isOver(watch) && !hasFailed && (
        <LiveSurface
          key={dropouts.count}
          stream={stream}
          label={`${cameraLabels[camera]} camera, live`}
          onPlaying={(playing) =>
            setPlayer((was) => (playing ? 'playing' : was === 'playing' ? 'buffering' : was))
          }
          onFailure={(cause) => setPlayer((was) => (was === 'codec' ? was : cause))}
        />
      )}
      {notice && <StageNotice {...notice} />}
      <Row gap="xxs" style={styles.badges}>
        <PictureBadge label={cameraLabels[camera]} color="text" icon={cameraIcons[camera]} />
        {!notice && player === 'playing' && <PictureBadge label="LIVE" color="critical" />}
        {!notice && player === 'buffering' && <PictureBadge label="Buffering" color="warning" />}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  badges: { position: 'absolute', bottom: space.xs, left: space.xs },
});
