// A tinted line of news above content, and a bar that shows progress.
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, size, space, tint, type ColorName, type IconName } from '@/constants';
import { useFormat } from '@/lib/format';
import { useOnline } from '@/lib/online';
import { Icon } from './Icon';
import { Row } from './Stacks';
import { Text } from './Text';

const tones = {
  info: 'information-circle',
  good: 'checkmark-circle',
  warning: 'warning',
  critical: 'alert-circle',
} as const;

interface Props {
  text: string;
  tone?: keyof typeof tones;
  icon?: IconName;
  action?: ReactNode;
}

export function Banner({ text, tone = 'info', icon = tones[tone], action }: Props) {
  // The solid ground keeps it readable over a map.
  return (
    <View role={tone === 'critical' ? 'alert' : 'status'} aria-live="polite" style={styles.ground}>
      <Row wrap justify="flex-end" style={[styles.banner, { backgroundColor: tint(tone) }]}>
        <Row gap="md" style={styles.message}>
          <Icon name={icon} color={tone} />
          <Text variant="row">{text}</Text>
        </Row>
        {action}
      </Row>
    </View>
  );
}

/** Shows only while offline. `dataFrom` is when the data on screen was fetched. */
export function OfflineBanner({ dataFrom }: { dataFrom?: number | string | null }) {
  const format = useFormat();
  if (useOnline()) return null;
  const text = dataFrom ? `Offline, data from ${format.hhmm(dataFrom)}` : 'Offline';
  return <Banner tone="warning" icon="cloud-offline" text={text} />;
}

export function ProgressBar({
  fraction,
  label,
  color = 'accent',
}: {
  fraction: number;
  label: string;
  color?: ColorName;
}) {
  const percent = Math.round(Math.min(Math.max(fraction, 0), 1) * 100);
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={{ width: `${percent}%`, height: size.dot, backgroundColor: colors[color] }} />
    </View>
  );
}

const styles = StyleSheet.create({
  ground: { borderRadius: radius.card, backgroundColor: colors.card, overflow: 'hidden' },
  banner: { paddingHorizontal: space.gap, paddingVertical: space.xxs },
  message: { flexGrow: 1, flexShrink: 1, flexBasis: size.field, paddingVertical: space.sm },
  track: { borderRadius: radius.round, backgroundColor: colors.pressed, overflow: 'hidden' },
});
