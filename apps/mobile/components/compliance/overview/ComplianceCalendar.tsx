// The month calendar, and what falls due on the chosen day.
import type { CheckLine } from '@fleet/core/compliance';
import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { PagedList, Row, Text } from '@/components/ui';
import { size, space } from '@/constants';
import { formatDay, useFormat } from '@/lib/format';
import { useWorklist } from '@/lib/hooks/compliance';
import { useIsDesk } from '@/lib/layout';
import { CompleteSheet } from '../check/CompleteSheet';
import { checkId, CheckRow } from './CheckRow';
import { MonthGrid } from './MonthGrid';

export function ComplianceCalendar({ header }: { header: ReactNode }) {
  const today = useFormat().today();
  const [day, setDay] = useState(today);
  const [completing, setCompleting] = useState<CheckLine>();
  const due = useWorklist({ dueOn: day });
  const isDesk = useIsDesk();
  const month = <MonthGrid {...{ day, today }} onChange={setDay} />;
  return (
    <Row grow gap="none" align="stretch">
      {isDesk && <ScrollView contentContainerStyle={styles.month}>{month}</ScrollView>}
      <View style={isDesk ? styles.aside : styles.whole}>
        <PagedList
          query={due}
          keyOf={checkId}
          header={
            <>
              {header}
              {!isDesk && month}
              <Text variant="overline" color="muted" heading={2}>
                Due {formatDay(day)}
              </Text>
            </>
          }
          empty={{
            icon: 'calendar-clear-outline',
            color: 'neutral',
            title: 'Nothing due on this day',
            text: 'Days with a count have items due.',
          }}
          renderItem={(check) => (
            <CheckRow {...{ check, today }} wide={false} onComplete={setCompleting} />
          )}
        />
      </View>
      {completing && <CompleteSheet check={completing} onClose={() => setCompleting(undefined)} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  month: { padding: space.lg, paddingRight: 0 },
  aside: { width: size.cardColumn },
  whole: { flex: 1 },
});
