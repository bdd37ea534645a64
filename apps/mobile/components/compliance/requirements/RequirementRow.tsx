// A requirement as a row: whom it applies to, how it recurs and what it asks for.
import type { RequirementRule } from '@fleet/core/compliance';
import type { ComponentProps } from 'react';
import { Badge, ListRow, Row, Text } from '@/components/ui';
import { space } from '@/constants';
import { kindIcons, unfitLook } from '@/constants/compliance';
import { useOrg } from '@/lib/session';
import { describeRule } from './describe';

type Props = Partial<ComponentProps<typeof ListRow>> & { rule: RequirementRule };

export function RequirementRow({ rule, ...row }: Props) {
  const { unit } = useOrg();
  return (
    <ListRow
      title={rule.title}
      subtitle={describeRule(rule, unit)}
      icon={kindIcons[rule.kind]}
      {...row}
    >
      {rule.reference && (
        <Text variant="caption" color="muted">
          {rule.reference}
        </Text>
      )}
      {(rule.blocksDriving || rule.needsDocument) && (
        <Row wrap gap="xs" style={{ marginTop: space.xs }}>
          {rule.blocksDriving && <Badge {...unfitLook} color="neutral" label="Unfit if lapsed" />}
          {rule.needsDocument && <Badge icon="attach" color="neutral" label="Document" />}
        </Row>
      )}
    </ListRow>
  );
}
