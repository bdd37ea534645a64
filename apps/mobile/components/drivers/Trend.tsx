// The arrow that compares a score with the one of 30 days before.
import { Icon, Row, Text } from '@/components/ui';
import { size } from '@/constants';
import { formatNumber } from '@/lib/format';

const looks = {
  up: { icon: 'arrow-up', color: 'good', word: 'Up' },
  down: { icon: 'arrow-down', color: 'critical', word: 'Down' },
  level: { icon: 'arrow-forward', color: 'muted', word: 'Changed by' },
} as const;

export function Trend({ points }: { points: number | null }) {
  if (points === null) return null;
  const { icon, color, word } = looks[points > 0 ? 'up' : points < 0 ? 'down' : 'level'];
  const amount = formatNumber(Math.abs(points), 1);
  return (
    <Row gap="none" accessible role="img" aria-label={`${word} ${amount} in 30 days`}>
      <Icon name={icon} color={color} size={size.iconSmall} />
      <Text variant="pill" color={color}>
        {amount}
      </Text>
    </Row>
  );
}
