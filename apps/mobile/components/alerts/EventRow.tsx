// One safety event in a list: stacked on a phone, in columns where there is room.
import { eventTypeLabels, type SafetyEvent } from '@fleet/core/safety';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge, Button, IconButton, ListRow, Row, Text } from '@/components/ui';
import { severityLooks, space } from '@/constants';
import { eventTypeIcons, inboxSize } from '@/constants/events';
import { useFormat } from '@/lib/format';
import { acknowledge, useIsAckPending } from '@/lib/queue';
import { EventStateBadge } from './EventStateBadge';
import { SwipeRow } from './SwipeRow';

interface Props {
  event: SafetyEvent;
  wide?: boolean;
}

export const EventRow = memo(function EventRow({ event, wide }: Props) {
  const format = useFormat();
  const canAcknowledge = !useIsAckPending(event.id) && event.state === 'open';
  const title = eventTypeLabels[event.type];
  const severity = severityLooks[event.severity];
  const ack = {
    onPress: () => acknowledge(event.id),
    'aria-label': `Acknowledge ${title}, ${event.vehicleLabel}`,
  };
  const shared = {
    testID: 'event-row',
    title,
    subtitle: [event.vehicleLabel, event.driverName ?? 'No driver'].join(' · '),
    icon: eventTypeIcons[event.type],
    color: severity.color,
    href: `/incidents/${event.id}`,
  } as const;
  const time = (
    <Text variant={wide ? 'row' : 'caption'} color="muted">
      {format.dayOf(event.ts) === format.today()
        ? format.time(event.ts)
        : format.dateTime(event.ts)}
    </Text>
  );
  return (
    <SwipeRow enabled={canAcknowledge} onSwipe={ack.onPress}>
      {wide ? (
        <ListRow
          {...shared}
          trailing={
            <>
              <Row style={{ width: inboxSize.time }}>{time}</Row>
              <Row style={{ width: inboxSize.severity }}>
                <Badge {...severity} />
              </Row>
              <Row style={{ width: inboxSize.state }}>
                <EventStateBadge event={event} />
              </Row>
            </>
          }
          action={
            <View style={{ width: inboxSize.action }}>
              {canAcknowledge && (
                <Button kind="secondary" icon="checkmark" label="Acknowledge" {...ack} />
              )}
            </View>
          }
        />
      ) : (
        <ListRow
          {...shared}
          action={
            canAcknowledge && (
              <IconButton icon="checkmark-circle-outline" label={ack['aria-label']} {...ack} />
            )
          }
        >
          <Row wrap gap="xs" style={styles.badges}>
            <Badge {...severity} />
            <EventStateBadge event={event} />
            {time}
          </Row>
        </ListRow>
      )}
    </SwipeRow>
  );
});

const styles = StyleSheet.create({ badges: { marginTop: space.xs } });
