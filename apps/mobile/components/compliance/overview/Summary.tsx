// The head of the tab: share compliant with its trend, and the counts that need work.
import { daysBetween, roundTo } from '@fleet/core/common';
import type { ComplianceSummary } from '@fleet/core/compliance';
import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import {
  Card,
  Column,
  Icon,
  ProgressBar,
  Row,
  Separator,
  StatStrip,
  Text,
  Touchable,
  type Stat,
} from '@/components/ui';
import { colors, size, space, tint } from '@/constants';
import { checkLooks, complianceSize, unfitLook } from '@/constants/compliance';
import { countOf, formatNumber, formatShortDay } from '@/lib/format';
import { useIsDesk } from '@/lib/layout';

type Trend = ComplianceSummary['trend'];

/** Drawn in a 100 by 100 box that stretches; at least ten points of share fill its height. */
function Sparkline({ trend, today }: { trend: Trend; today: string }) {
  const first = trend[0]?.day ?? today;
  const shares = trend.map(({ share }) => share);
  const low = Math.min(...shares) - 5;
  const span = Math.max(...shares) + 5 - low;
  const line = trend
    .map(({ day, share }) => {
      const x = (100 * daysBetween(first, day)) / daysBetween(first, today);
      return `${x},${100 - (100 * (share - low)) / span}`;
    })
    .join('L');
  return (
    <View aria-hidden style={styles.sparkline}>
      <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
        <Path d={`M0,100L${line}L100,100Z`} fill={tint('good')} />
        <Path
          d={`M${line}`}
          fill="none"
          stroke={colors.good}
          strokeWidth={size.edge}
          vectorEffect="non-scaling-stroke"
        />
      </Svg>
    </View>
  );
}

function Change({ since, share }: { since: Trend[number]; share: number }) {
  const points = roundTo(share - since.share, 1);
  const day = formatShortDay(since.day);
  const color = points === 0 ? 'muted' : points > 0 ? 'good' : 'critical';
  return (
    <Row gap="xxs">
      <Icon
        name={points === 0 ? 'remove' : points > 0 ? 'arrow-up' : 'arrow-down'}
        color={color}
        size={size.iconSmall}
      />
      <Text variant="caption" color={color}>
        {points === 0
          ? `No change since ${day}`
          : `${points > 0 ? 'Up' : 'Down'} ${Math.abs(points)} points since ${day}`}
      </Text>
    </Row>
  );
}

/** The strip of figures, small enough to leave a phone's first screen to the list. */
function Counts({ stats }: { stats: readonly Stat[] }) {
  return (
    <>
      <Separator />
      <Row wrap justify="space-between">
        {stats.map(({ label, value, icon, color, onPress }) => (
          <Touchable
            key={label}
            aria-label={`${value} ${label}`}
            onPress={onPress}
            style={styles.count}
          >
            <Row gap="xxs">
              {icon && <Icon name={icon} color={color} size={size.iconSmall} />}
              <Text variant="header">{value}</Text>
            </Row>
            <Text variant="caption" color="muted">
              {label}
            </Text>
          </Touchable>
        ))}
      </Row>
    </>
  );
}

export function Summary({ summary }: { summary: ComplianceSummary }) {
  const { share, subjects, compliant, counts, unfit, trend, today } = summary;
  const isDesk = useIsDesk();
  const since = trend.length > 1 ? trend[0] : undefined;
  if (share === null || Object.values(counts).every((count) => count === 0)) return null;
  const stats = [
    {
      ...unfitLook,
      label: isDesk ? unfitLook.label : 'Unfit',
      value: formatNumber(unfit),
      onPress: () => router.setParams({ unfit: 'true', status: undefined }),
    },
    ...(['overdue', 'missing', 'due_soon'] as const).map((status) => ({
      ...checkLooks[status],
      value: formatNumber(counts[status]),
      onPress: () => router.setParams({ unfit: undefined, status }),
    })),
  ];
  const shareCard = (
    <Card flush style={[styles.card, isDesk && styles.share]}>
      <Row gap="lg">
        <Column gap="none" style={styles.figures}>
          <Row align="baseline">
            <Text variant="hero">{formatNumber(Math.floor(share))}%</Text>
            <Text variant="overline" color="muted">
              Compliant
            </Text>
          </Row>
          <Text variant="caption" color="muted">
            {formatNumber(compliant)} of{' '}
            {countOf(subjects, 'vehicle or driver', 'vehicles and drivers')}
          </Text>
          {since && <Change {...{ since, share }} />}
        </Column>
        {since && <Sparkline {...{ trend, today }} />}
      </Row>
      {!since && <ProgressBar fraction={share / 100} label="Share compliant" color="good" />}
      {!isDesk && <Counts stats={stats} />}
    </Card>
  );
  if (!isDesk) return shareCard;
  return (
    <Row wrap gap="md" align="stretch">
      {shareCard}
      <Column justify="center" style={styles.stats}>
        <StatStrip stats={stats} />
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: space.lg, paddingVertical: space.md, gap: space.md },
  count: { minWidth: size.touch, minHeight: size.touch, justifyContent: 'center' },
  figures: { flexShrink: 1 },
  sparkline: { flex: 1, minWidth: size.header, height: complianceSize.sparkline },
  share: { flexGrow: 1, flexBasis: size.sidebar, justifyContent: 'center' },
  stats: { flexGrow: 2, flexBasis: size.dialog },
});
