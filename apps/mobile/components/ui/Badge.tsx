// Small marks: a status with its glyph, a count, and whether data is live.
import { StyleSheet, View } from 'react-native';
import { colors, radius, size, space, tint, type ColorName, type StatusLook } from '@/constants';
import { pollMs, type Pace } from '@/lib/api';
import { toDeviceTime, useNow } from '@/lib/clock';
import { formatNumber } from '@/lib/format';
import { useOnline } from '@/lib/online';
import { Icon } from './Icon';
import { Text } from './Text';

/** Without an `icon` it shows a dot. */
export function Badge({ label, color, icon }: Omit<StatusLook, 'icon'> & Partial<StatusLook>) {
  return (
    <View style={[styles.badge, { backgroundColor: tint(color) }]}>
      {icon ? (
        <Icon name={icon} color={color} size={size.iconSmall} />
      ) : (
        <View style={[styles.dot, { backgroundColor: colors[color] }]} />
      )}
      <Text variant="pill" color={color === 'neutral' ? 'muted' : color} numberOfLines={1}>
        {label}
      </Text>
    </View>
  );
}

export function CountBubble({
  count,
  fill = 'pressed',
}: {
  count: number | string;
  fill?: ColorName;
}) {
  const isDark = fill === 'pressed' || fill === 'onFill';
  return (
    <View style={[styles.bubble, { backgroundColor: colors[fill] }]}>
      <Text variant="pill" tight color={isDark ? 'text' : 'onFill'}>
        {typeof count === 'number' ? formatNumber(count) : count}
      </Text>
    </View>
  );
}

export interface Freshness {
  dataUpdatedAt: number;
  isError: boolean;
}

/** Live while a query keeps answering; stale after a failure or three missed intervals. */
export function LivePill({ query, poll = 'lists' }: { query: Freshness; poll?: Pace }) {
  const online = useOnline();
  const missedAfter = query.dataUpdatedAt + 3 * pollMs[poll];
  const isLate = toDeviceTime(useNow(pollMs[poll])) > missedAfter;
  if (query.dataUpdatedAt === 0) return null;
  return online && !query.isError && !isLate ? (
    <Badge label="Live" color="good" />
  ) : (
    <Badge label="Stale" color="warning" />
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xxs,
    maxWidth: '100%',
    paddingHorizontal: space.xs,
    paddingVertical: space.xxs,
    borderRadius: radius.badge,
  },
  dot: { width: size.dot, height: size.dot, borderRadius: radius.round },
  bubble: {
    minWidth: size.bubble,
    minHeight: size.bubble,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.xs,
    borderRadius: radius.round,
  },
});
