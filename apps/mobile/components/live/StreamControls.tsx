// The countdown to the 5-minute limit, with Extend, Save and Watch again.
import { SECOND } from '@fleet/core/common';
import { STREAM_LIMIT, STREAM_WARNING, streamRoutes, type Stream } from '@fleet/core/streaming';
import type { Clip } from '@fleet/core/video';
import { useMutation } from '@tanstack/react-query';
import { Banner, Button, Icon, Row, Text } from '@/components/ui';
import { callApi, invalidate } from '@/lib/api';
import { useNow } from '@/lib/clock';
import { toastError } from '@/lib/toast';
import type { LiveView } from './useLiveView';

function useTimeLeft(streams: Stream[]) {
  const endsAt = Math.min(...streams.map(({ expiresAt }) => Date.parse(expiresAt)));
  const leftMs = Math.min(Math.max(endsAt - useNow(SECOND), 0), STREAM_LIMIT);
  const seconds = Math.ceil(leftMs / SECOND);
  return {
    text: `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`,
    isEnding: leftMs <= STREAM_WARNING,
  };
}

export function Countdown({ view: { running, canRestart, restart } }: { view: LiveView }) {
  const { text, isEnding } = useTimeLeft(running);
  const extend = useMutation({
    mutationFn: () =>
      Promise.all(running.map(({ id }) => callApi(streamRoutes.extend, { params: { id } }))),
    onError: toastError,
    onSettled: () => invalidate(streamRoutes.extend.changes),
  });
  return (
    <>
      {running.length > 0 && (
        <Row gap="gap">
          <Row gap="xxs">
            <Icon
              name={isEnding ? 'warning' : 'timer-outline'}
              color={isEnding ? 'warning' : 'muted'}
            />
            <Text
              role="timer"
              aria-label={`${text} left`}
              variant="figure"
              color={isEnding ? 'warning' : 'text'}
            >
              {text}
            </Text>
          </Row>
          <Button
            kind={isEnding ? 'primary' : 'secondary'}
            label="Extend"
            busy={extend.isPending}
            onPress={extend.mutate}
          />
        </Row>
      )}
      {canRestart && <Button icon="refresh" label="Watch again" onPress={restart} />}
    </>
  );
}

function EndWarning({ streams }: { streams: Stream[] }) {
  if (!useTimeLeft(streams).isEnding) return null;
  return <Banner tone="warning" text="The stream is about to stop. Extend it to keep watching." />;
}

function SavedBanner({ clips: [clip, ...others] }: { clips: Clip[] }) {
  if (!clip) return null;
  const isOne = others.every(({ batchId }) => batchId === clip.batchId);
  return (
    <Banner
      tone="good"
      text={isOne ? 'Saved as a clip.' : `Saved as ${others.length + 1} clips.`}
      action={
        <Button
          kind="plain"
          label="Open"
          href={isOne ? `/clips/${clip.id}` : `/clips?vehicleId=${clip.vehicleId}`}
        />
      }
    />
  );
}

export function StreamControls({ view }: { view: LiveView }) {
  const { running, canRestart } = view;
  const withVideo = running.filter(({ codec }) => codec);
  const save = useMutation({
    mutationFn: () =>
      Promise.all(withVideo.map(({ id }) => callApi(streamRoutes.save, { params: { id } }))),
    onError: toastError,
  });
  return (
    <>
      {(running.length > 0 || canRestart) && (
        <Row wrap justify="space-between">
          <Countdown view={view} />
          {running.length > 0 && (
            <Button
              kind="secondary"
              icon="bookmark-outline"
              label="Save the last 30 s"
              disabled={withVideo.length === 0}
              busy={save.isPending}
              onPress={save.mutate}
            />
          )}
        </Row>
      )}
      <EndWarning streams={running} />
      {save.data && <SavedBanner clips={save.data} />}
    </>
  );
}
