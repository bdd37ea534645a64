// One clip of a replay: how far it has come, and its download or another try.
import { SECOND } from '@fleet/core/common';
import { cameraLabels } from '@fleet/core/devices';
import { clipFileName, clipRoutes, type Clip } from '@fleet/core/video';
import { StyleSheet, View } from 'react-native';
import { IconButton, ListRow, ProgressBar, Row } from '@/components/ui';
import { space } from '@/constants';
import { blockedLook, clipStatusLooks } from '@/constants/clips';
import { useApiMutation } from '@/lib/api';
import { saveFile } from '@/lib/files';
import { formatBytes, formatDuration } from '@/lib/format';
import { toast } from '@/lib/toast';
import { progressOf, shortfallOf } from './clipText';
import { DownloadButton } from './DownloadButton';

export function ClipFileRow({ clip }: { clip: Clip }) {
  const retry = useApiMutation(clipRoutes.retry);
  const { file } = clip;
  const params = { id: clip.id };
  const title = `${cameraLabels[clip.camera]} · ${formatDuration(clip.durationS * SECOND)}`;
  const name = `${cameraLabels[clip.camera].toLowerCase()} clip`;
  if (clip.blocked) {
    return <ListRow {...blockedLook} title={title} subtitle="Blocked for lack of consent" />;
  }
  const askAgain = (
    <IconButton
      icon="refresh"
      label={`Ask again for the ${name}`}
      disabled={retry.isPending}
      onPress={() => retry.mutate({ params }, { onSuccess: () => toast('Asked again') })}
    />
  );
  if (!file) {
    const action = clip.status !== 'uploading' && askAgain;
    return (
      <ListRow {...clipStatusLooks[clip.status]} {...{ title, action }} subtitle={progressOf(clip)}>
        {clip.status === 'uploading' && (
          <View style={styles.progress}>
            <ProgressBar fraction={clip.progress} label={`Upload of the ${name}`} />
          </View>
        )}
      </ListRow>
    );
  }
  const save = (original: boolean) =>
    saveFile(clipRoutes.download, { params, query: { original } }, clipFileName(clip, original));
  return (
    <ListRow
      icon="film-outline"
      color="muted"
      title={title}
      subtitle={shortfallOf(clip) ?? `${file.width}×${file.height} · ${formatBytes(file.bytes)}`}
      action={
        <Row gap="xxs">
          {clip.problem !== null && !clip.held && askAgain}
          <DownloadButton
            title="Download clip"
            silentText="An MP4 that plays anywhere."
            originalText={`The device's own file${file.hasAudio ? ', with its sound' : ''}. SHA-256 ${file.sha256.slice(0, 16)}…`}
            save={save}
          >
            {(button) => (
              <IconButton icon="download-outline" label={`Download the ${name}`} {...button} />
            )}
          </DownloadButton>
        </Row>
      }
    />
  );
}

const styles = StyleSheet.create({ progress: { marginTop: space.xs } });
