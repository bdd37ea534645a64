// Alert rules: one row for each type of event.
import { eventTypes, type EventType } from '@fleet/core/devices';
import { eventTypeLabels, monitoringTypes, severityOf, type AlertRule } from '@fleet/core/safety';
import { useState } from 'react';
import { Badge, Icon, ListRow, QueryState, RowGroup, Screen } from '@/components/ui';
import { severityLooks, size } from '@/constants';
import { eventTypeIcons } from '@/constants/events';
import { useFormat, type Formats } from '@/lib/format';
import { useAlertRules } from '@/lib/hooks/alertRules';
import { RuleSheet } from './RuleSheet';

const groups = [
  { title: 'On the road', types: eventTypes.filter((type) => !monitoringTypes.includes(type)) },
  {
    title: 'In the cab',
    types: monitoringTypes,
    footer: 'These are linked to a driver only with their monitoring consent.',
  },
];

function summary(type: EventType, rule: AlertRule | undefined, format: Formats) {
  const notifies = rule?.enabled === false ? 'Notifies nobody' : 'Notifies';
  if (type !== 'overspeed') return notifies;
  return `${notifies} · ${rule?.speedOverKmh ? `Above ${format.speed(rule.speedOverKmh)}` : 'No limit set'}`;
}

export function RulesScreen() {
  const format = useFormat();
  const rules = useAlertRules();
  const [editing, setEditing] = useState<EventType>();
  const ruleOf = (type: EventType) => rules.data?.items.find((rule) => rule.type === type);
  const row = (type: EventType) => (
    <ListRow
      key={type}
      icon={eventTypeIcons[type]}
      color={ruleOf(type)?.enabled === false ? 'neutral' : 'accent'}
      title={eventTypeLabels[type]}
      subtitle={summary(type, ruleOf(type), format)}
      trailing={
        <>
          <Badge {...severityLooks[severityOf(type, ruleOf(type))]} />
          <Icon name="chevron-forward" size={size.iconSmall} />
        </>
      }
      onPress={() => setEditing(type)}
    />
  );
  return (
    <Screen title="Alert rules" width="form" backTo="/more" needs="manageRules">
      <QueryState query={rules}>
        {() =>
          groups.map(({ types, ...group }) => (
            <RowGroup key={group.title} {...group}>
              {types.map(row)}
            </RowGroup>
          ))
        }
      </QueryState>
      {editing && (
        <RuleSheet type={editing} rule={ruleOf(editing)} onClose={() => setEditing(undefined)} />
      )}
    </Screen>
  );
}
