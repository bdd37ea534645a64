// The replay's controls: play, the time and speed under the cursor, the rate, and a video request.
import { toIso } from '@fleet/core/common';
import type { SafetyEvent } from '@fleet/core/safety';
import type { DayHistory } from '@fleet/core/tracking';
import { router } from 'expo-router';
import { StyleSheet } from 'react-native';
import { Button, Column, IconButton, Row, Segmented, Text, TitleAction } from '@/components/ui';
import { colors, size, space } from '@/constants';
import { useFormat } from '@/lib/format';
import { useIsDesk } from '@/lib/layout';
import { replayRates } from './replay';
import { SpeedScrubber } from './SpeedScrubber';
import type { Replay } from './useReplay';

interface Props {
  vehicleId: string;
  history: DayHistory;
  events: readonly SafetyEvent[];
  replay: Replay;
  /** What the vehicle is doing at the cursor. */
  doing: string;
}

const rateOptions = replayRates.map((value) => ({ value, label: `${value}×` }));

export function ReplayBar({ vehicleId, history, events, replay, doing }: Props) {
  const format = useFormat();
  const { cursor, span, rate, isPlaying } = replay;
  const nextRate = replayRates.find((faster) => faster > rate) ?? replayRates[0];
  const isDesk = useIsDesk();
  return (
    <Column gap="xs" style={styles.bar}>
      <Row wrap gap={isDesk ? 'gap' : 'sm'}>
        <IconButton
          active
          icon={isPlaying ? 'pause' : 'play'}
          label={isPlaying ? 'Pause' : 'Play'}
          onPress={replay.toggle}
        />
        <Column grow gap="none" style={styles.readout}>
          <Text tight variant="header" style={styles.clock}>
            {format.timeWithSeconds(cursor)}
          </Text>
          <Text variant="caption" color="muted" numberOfLines={1}>
            {doing}
          </Text>
        </Column>
        {isDesk ? (
          <Segmented
            label="Replay speed"
            options={rateOptions}
            value={rate}
            onChange={replay.setRate}
          />
        ) : (
          <Button
            kind="secondary"
            label={`${rate}×`}
            aria-label={`Replay speed ${rate}×`}
            onPress={() => replay.setRate(nextRate)}
          />
        )}
        <TitleAction
          kind="secondary"
          icon="videocam-outline"
          label="Request video here"
          onPress={() => {
            if (isPlaying) replay.toggle();
            router.push({ pathname: '/footage/new', params: { vehicleId, at: toIso(cursor) } });
          }}
        />
      </Row>
      <SpeedScrubber {...{ history, events, span, cursor }} onSeek={replay.seek} />
      <Row justify="space-between">
        {[span.from, (span.from + span.to) / 2, span.to].map((ts, index) => (
          <Text key={index} variant="pill" color="muted">
            {format.time(ts)}
          </Text>
        ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  bar: {
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    backgroundColor: colors.card,
    borderTopWidth: size.hairline,
    borderBottomWidth: size.hairline,
    borderColor: colors.separator,
  },
  readout: { minWidth: size.statTile },
  clock: { fontVariant: ['tabular-nums'] },
});
