// Which of the file's columns holds each field, and how its dates are written.
import {
  importFields,
  type ColumnMap,
  type DateOrder,
  type FileLayout,
  type ImportKind,
} from '@fleet/core/imports';
import { Card, Column, Grid, Segmented, Select, Text } from '@/components/ui';
import { size } from '@/constants';

interface Props {
  kind: ImportKind;
  headers: FileLayout['headers'];
  columns: ColumnMap;
  onChange: (columns: ColumnMap) => void;
}

export function ColumnChoices({ kind, headers, columns, onChange }: Props) {
  const options = headers.map(({ name, example }, value) => ({
    value,
    label: name || `Column ${value + 1}`,
    detail: example,
  }));
  return (
    <Card title="Columns" icon="grid-outline">
      <Grid minWidth={size.field}>
        {Object.entries(importFields[kind]).map(([field, label]) => {
          const index = columns[field];
          const example = index !== undefined && headers[index]?.example;
          return (
            <Column key={field} gap="xs">
              <Text variant="label" numberOfLines={1}>
                {label}
                {example && <Text variant="row" color="muted">{`  such as ${example}`}</Text>}
              </Text>
              <Select
                {...{ label, options }}
                noneLabel="Not in the file"
                value={index}
                onChange={(next) => onChange({ ...columns, [field]: next ?? undefined })}
              />
            </Column>
          );
        })}
      </Grid>
    </Card>
  );
}

const orders = [
  { value: 'dmy', label: 'Day first' },
  { value: 'mdy', label: 'Month first' },
] as const;

export function DateQuestion(props: {
  example: string;
  value: DateOrder | undefined;
  onChange: (order: DateOrder) => void;
}) {
  return (
    <Card title="Day or month first?" icon="calendar-outline">
      <Text>A date such as {props.example} can be read both ways. How is this file written?</Text>
      <Segmented
        label="Date order"
        options={orders}
        value={props.value}
        onChange={props.onChange}
      />
    </Card>
  );
}
