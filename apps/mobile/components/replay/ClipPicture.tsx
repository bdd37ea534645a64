// A ready clip's player, steered by the replay clock.
import { SECOND } from '@fleet/core/common';
import { clipSpan, type LinkedClip } from '@fleet/core/video';
import type { VideoPlayer } from 'expo-video';
import { useEffect, useState } from 'react';
import { Button } from '@/components/ui';
import { VideoSurface } from '@/components/video/VideoSurface';
import { messageOf } from '@/lib/api';
import { useClipLink } from '@/lib/hooks/clips';
import { onReconnect } from '@/lib/online';
import type { Replay } from '@/lib/replay/replay';
import { useReplayValue } from '@/lib/replay/useReplay';
import { PaneNotice } from './PaneNotice';

/** Cameras start and stop a moment apart. Within this, the nearest frame stands in. */
const EDGE_MS = 500;
const H265_HELP = 'It is H.265, which this player may lack. Download it, or try another browser.';

interface Props {
  clip: LinkedClip;
  replay: Replay;
  label: string;
  small: boolean;
}

export function ClipPicture({ clip, replay, label, small }: Props) {
  const { data, error, refetch } = useClipLink(clip);
  const url = data?.url;
  const [attached, setAttached] = useState(false);
  const [failedUrl, setFailedUrl] = useState<string | null>();
  const failed = Boolean(error) || (Boolean(url) && failedUrl === url);
  const { from, to } = clipSpan(clip);
  const frameMs = SECOND / (clip.file?.frameRate || 1);
  const outside = useReplayValue(replay, ({ at }) => at < from - EDGE_MS || at > to + EDGE_MS);

  useEffect(() => {
    if (failed) return onReconnect(() => void refetch());
    if (!attached) return replay.expectLane();
  }, [replay, attached, failed, refetch]);

  const attach = (player: VideoPlayer) => {
    const detach = replay.attach({ player, from, to, frameMs });
    setAttached(true);
    return () => {
      detach();
      setAttached(false);
    };
  };

  if (failed) {
    const hint = clip.file?.codec === 'hevc' ? H265_HELP : 'Check your connection.';
    return (
      <PaneNotice
        icon="alert-circle-outline"
        color="critical"
        title="Could not play this clip"
        text={error ? messageOf(error) : hint}
        small={small}
      >
        {!small && <Button kind="secondary" label="Try again" onPress={() => void refetch()} />}
      </PaneNotice>
    );
  }
  return (
    <>
      {url && (
        <VideoSurface
          key={url}
          source={url}
          label={label}
          onPlayer={attach}
          onError={() => setFailedUrl(url)}
        />
      )}
      {outside && (
        <PaneNotice icon="videocam-off-outline" title="No footage at this moment" small={small} />
      )}
    </>
  );
}
