// Fields that are chosen: from a list, a switch, chips or a calendar.
import type { FieldValues } from 'react-hook-form';
import { size } from '@/constants';
import { Chip } from '../Chip';
import { DateInput } from '../date';
import type { DateInputProps } from '../date/props';
import { Toggle } from '../ListRow';
import { Segmented, type Option } from '../Segmented';
import { Select } from '../Select';
import { Row } from '../Stacks';
import { Text } from '../Text';
import { Field, type FieldProps } from './Field';

type WithOptions<Values extends FieldValues> = FieldProps<Values> & {
  options: readonly Option<string | number | boolean>[];
};

export function SelectField<Values extends FieldValues>({
  options,
  noneLabel,
  ...props
}: WithOptions<Values> & { noneLabel?: string }) {
  return (
    <Field {...props}>
      {({ ref, ...field }) => <Select {...field} {...{ options, noneLabel }} />}
    </Field>
  );
}

export function SegmentedField<Values extends FieldValues>({
  options,
  ...props
}: WithOptions<Values>) {
  return (
    <Field {...props}>{({ ref, ...field }) => <Segmented {...field} options={options} />}</Field>
  );
}

/** Any number of the options, as an array. */
export function ChipsField<Values extends FieldValues>({ options, ...props }: WithOptions<Values>) {
  return (
    <Field {...props}>
      {({ value, onChange, label }) => {
        const chosen: unknown[] = value ?? [];
        const toggle = (toggled: unknown) =>
          onChange(
            options
              .map((option) => option.value)
              .filter((each) => chosen.includes(each) !== (each === toggled)),
          );
        return (
          <Row wrap role="group" aria-label={label}>
            {options.map((option) => (
              <Chip
                key={option.label}
                label={option.label}
                icon={option.icon}
                selected={chosen.includes(option.value)}
                onPress={() => toggle(option.value)}
              />
            ))}
          </Row>
        );
      }}
    </Field>
  );
}

export function SwitchField<Values extends FieldValues>(props: FieldProps<Values>) {
  return (
    <Field {...props} unlabeled>
      {({ value, onChange, label }) => (
        <Row justify="space-between" style={{ minHeight: size.touch }}>
          <Text variant="strong">{label}</Text>
          <Toggle title={label} value={Boolean(value)} onChange={onChange} />
        </Row>
      )}
    </Field>
  );
}

export function DateField<Values extends FieldValues>({
  mode,
  optional,
  ...props
}: FieldProps<Values> & Pick<DateInputProps, 'mode' | 'optional'>) {
  return (
    <Field {...props}>
      {({ ref, ...field }) => <DateInput {...field} {...{ mode, optional }} />}
    </Field>
  );
}
