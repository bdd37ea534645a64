// One line of the worklist: columns at a desk, stacked on a phone.
import { checkLink, CONSENT_KEY, type CheckLine } from '@fleet/core/compliance';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge, Button, Column, Icon, IconButton, Row, Text, Touchable } from '@/components/ui';
import { colors, size, space } from '@/constants';
import { checkLooks, complianceSize, subjectIcons, unfitLook } from '@/constants/compliance';
import { timingOf } from '../wording';

export const checkId = ({ subjectId, key }: CheckLine) => `${subjectId}/${key}`;

export function Tick({
  label,
  checked,
  onPress,
}: {
  label: string;
  checked: boolean;
  onPress: () => void;
}) {
  return (
    <IconButton
      role="checkbox"
      aria-checked={checked}
      icon={checked ? 'checkbox' : 'square-outline'}
      color={checked ? 'accent' : 'muted'}
      {...{ label, onPress }}
    />
  );
}

interface Props {
  check: CheckLine;
  today: string;
  wide: boolean;
  /** Undefined hides the tick box. */
  selected?: boolean;
  onSelect?: (check: CheckLine) => void;
  onComplete: (check: CheckLine) => void;
}

function Action({ check, wide, onComplete }: Props) {
  if (check.status === 'met' || check.status === 'exempt') return null;
  const label = check.itemId ? 'Complete' : 'Record';
  const spoken = `${label} ${check.title} for ${check.subjectLabel}`;
  const press =
    check.key === CONSENT_KEY ? { href: checkLink(check) } : { onPress: () => onComplete(check) };
  return wide ? (
    <Button kind="plain" label={label} aria-label={spoken} {...press} />
  ) : (
    <IconButton
      icon={check.itemId ? 'checkmark-circle-outline' : 'add-circle-outline'}
      label={spoken}
      {...press}
    />
  );
}

export const CheckRow = memo(function CheckRow(props: Props) {
  const { check, today, wide, selected, onSelect } = props;
  const status = <Badge {...checkLooks[check.status]} />;
  const unfit = check.unfit && <Badge {...unfitLook} label="Unfit" />;
  const timing = (
    <Text variant="row" color="muted">
      {timingOf(check, today)}
    </Text>
  );
  const subject = (
    <Row gap="xs" grow={wide}>
      <Icon name={subjectIcons[check.subject]} size={size.iconSmall} />
      <Text variant="strong" numberOfLines={1}>
        {check.subjectLabel}
      </Text>
      {unfit}
    </Row>
  );
  return (
    <Row gap="none" testID="check-row" style={[styles.row, selected && styles.selected]}>
      {selected !== undefined && (
        <Tick
          label={`Select ${check.title} for ${check.subjectLabel}`}
          checked={selected}
          onPress={() => onSelect?.(check)}
        />
      )}
      <Touchable href={checkLink(check)} style={[styles.body, wide && styles.columns]}>
        {wide ? (
          <>
            <Row style={styles.status}>{status}</Row>
            {subject}
            <Column grow>
              <Text numberOfLines={2}>{check.title}</Text>
            </Column>
            <Row grow justify="space-between">
              {timing}
              <Text variant="row" color="muted" numberOfLines={1}>
                {check.ownerName}
              </Text>
            </Row>
          </>
        ) : (
          <>
            {subject}
            <Text numberOfLines={2}>{check.title}</Text>
            <Row wrap>
              {status}
              {timing}
            </Row>
          </>
        )}
      </Touchable>
      <View style={wide && styles.action}>
        <Action {...props} />
      </View>
    </Row>
  );
});

const styles = StyleSheet.create({
  row: { paddingHorizontal: space.xxs },
  selected: { backgroundColor: colors.raised },
  body: {
    flex: 1,
    gap: space.xxs,
    minHeight: size.touch + space.sm,
    paddingHorizontal: space.gap,
    paddingVertical: space.md,
  },
  columns: { flexDirection: 'row', alignItems: 'center', gap: space.lg },
  status: { width: complianceSize.statusColumn },
  action: { width: complianceSize.actionColumn },
});
