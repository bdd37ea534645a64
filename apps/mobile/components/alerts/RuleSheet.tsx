// The form for one event type's alert rule.
import { roundTo } from '@fleet/core/common';
import type { EventType } from '@fleet/core/devices';
import {
  alertRuleForm,
  alertRuleRoutes,
  allowedSeverities,
  eventTypeLabels,
  severityOf,
  type AlertRule,
} from '@fleet/core/safety';
import { Button, FormSheet, NumberField, SegmentedField, SwitchField } from '@/components/ui';
import { severityLooks } from '@/constants';
import { useApiMutation } from '@/lib/api';
import { useZodForm } from '@/lib/form';
import { useFormat } from '@/lib/format';

interface Props {
  type: EventType;
  rule: AlertRule | undefined;
  onClose: () => void;
}

export function RuleSheet({ type, rule, onClose }: Props) {
  const format = useFormat();
  const create = useApiMutation(alertRuleRoutes.create);
  const update = useApiMutation(alertRuleRoutes.update);
  const remove = useApiMutation(alertRuleRoutes.remove);
  // The speed is typed in the organization's unit, and converted on saving.
  const form = useZodForm(alertRuleForm, {
    type,
    minSeverity: severityOf(type, rule),
    enabled: rule?.enabled ?? true,
    speedOverKmh: rule?.speedOverKmh ? roundTo(format.fromKm(rule.speedOverKmh), 1) : null,
  });
  const severities = allowedSeverities(type).map((value) => ({ value, ...severityLooks[value] }));
  return (
    <FormSheet
      {...{ form, onClose }}
      title={eventTypeLabels[type]}
      onSubmit={({ speedOverKmh: speed, ...values }) => {
        const body = { ...values, speedOverKmh: speed ? format.toKm(speed) : null };
        return rule
          ? update.mutateAsync({ params: { id: rule.id }, body })
          : create.mutateAsync({ body });
      }}
    >
      <SegmentedField
        form={form}
        name="minSeverity"
        label="Severity"
        hint="Applies to events from now on, and sets their weight in the score."
        options={severities}
      />
      {type === 'overspeed' && (
        <NumberField
          form={form}
          name="speedOverKmh"
          label="Speed limit"
          unit={format.speedUnit}
          empty={null}
          hint="Raises an event after 30 seconds above it. Leave empty to rely on the devices."
        />
      )}
      <SwitchField
        form={form}
        name="enabled"
        label="Notify people"
        hint="When off, events are still stored and scored."
      />
      {rule && (
        <Button
          kind="danger"
          label="Reset to default"
          busy={remove.isPending}
          onPress={() => remove.mutate({ params: { id: rule.id } }, { onSuccess: onClose })}
        />
      )}
    </FormSheet>
  );
}
