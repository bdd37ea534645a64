// The actions for the ticked lines, below the worklist.
import { MAX_BULK, type BulkResult } from '@fleet/core/compliance';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button, cardSurface, IconButton, Row, Text, useScreenInsets } from '@/components/ui';
import { colors, shadows, space } from '@/constants';
import { useIsDesk } from '@/lib/layout';
import { useCan } from '@/lib/session';
import { bulkLabels, BulkSheet, SkippedSheet, type BulkAction } from './BulkSheet';
import type { Selection } from './useSelection';

export function BulkBar({ checks, clear }: Pick<Selection, 'checks' | 'clear'>) {
  const [opened, setOpened] = useState<{ action: BulkAction; checks: Selection['checks'] }>();
  const [result, setResult] = useState<BulkResult>();
  const { bottom } = useScreenInsets();
  const isDesk = useIsDesk();
  const isTooMany = checks.length > MAX_BULK;
  const mayExempt = useCan('manageRules');
  const actions = (Object.keys(bulkLabels) as BulkAction[]).filter(
    (action) => mayExempt || action !== 'exempt',
  );
  return (
    <>
      {checks.length > 0 && (
        <Row
          wrap
          gap="xxs"
          justify="space-between"
          style={[cardSurface, styles.bar, { marginBottom: space.gap + bottom }]}
        >
          <Row gap="xxs">
            <IconButton icon="close" color="muted" label="Clear selection" onPress={clear} />
            <Text variant="strong" role="status">
              {checks.length} selected{isTooMany && `; at most ${MAX_BULK} at a time`}
            </Text>
          </Row>
          <Row wrap gap="xxs" style={[styles.actions, !isDesk && styles.wide]}>
            {actions.map((action) => (
              <Button
                key={action}
                kind={action === 'complete' ? 'primary' : 'plain'}
                label={bulkLabels[action]}
                disabled={isTooMany}
                style={styles.action}
                onPress={() => setOpened({ action, checks })}
              />
            ))}
          </Row>
        </Row>
      )}
      {opened && (
        <BulkSheet
          {...opened}
          onClose={() => setOpened(undefined)}
          onDone={(outcome) => {
            clear();
            if (outcome.skipped.length > 0) setResult(outcome);
          }}
        />
      )}
      {result && !opened && <SkippedSheet result={result} onClose={() => setResult(undefined)} />}
    </>
  );
}

const styles = StyleSheet.create({
  bar: {
    marginHorizontal: space.lg,
    padding: space.xs,
    backgroundColor: colors.raised,
    boxShadow: shadows.floating,
  },
  actions: { flexShrink: 1 },
  wide: { width: '100%' },
  action: { flexGrow: 1, paddingHorizontal: space.md },
});
