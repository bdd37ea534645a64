// One dated line of a history: who did what, and what they wrote.
import { Badge, Column, Icon, Row, Text } from '@/components/ui';
import type { IconName } from '@/constants';
import { pendingLook } from '@/constants/events';
import { useFormat } from '@/lib/format';

interface Props {
  icon: IconName;
  headline: string;
  at: string;
  text?: string | null;
  pending?: boolean;
}

export function LogEntry({ icon, headline, at, text, pending }: Props) {
  const format = useFormat();
  return (
    <Row gap="md" align="flex-start" testID="log-entry">
      <Icon name={icon} />
      <Column grow gap="xxs">
        <Row wrap justify="space-between" gap="xxs">
          <Text variant="label">{headline}</Text>
          {pending ? (
            <Badge {...pendingLook} />
          ) : (
            <Text variant="caption" color="muted">
              {format.dateTime(at)}
            </Text>
          )}
        </Row>
        {text ? <Text selectable>{text}</Text> : null}
      </Column>
    </Row>
  );
}
