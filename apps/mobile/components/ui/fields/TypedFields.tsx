// Fields that are typed in: text, a password and a number.
import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { space } from '@/constants';
import { parseNumber } from '@/lib/parseNumber';
import { IconButton } from '../Button';
import { Input, type InputProps } from '../Input';
import { Text } from '../Text';
import { Field, type FieldProps } from './Field';

type Props<Values extends FieldValues> = FieldProps<Values> & InputProps;

export function TextField<Values extends FieldValues>({
  form,
  name,
  hint,
  ...input
}: Props<Values>) {
  return (
    <Field {...{ form, name, hint }} label={input.label}>
      {({ value, onChange, onBlur, ref, invalid }) => (
        <Input
          {...{ onBlur, ref, invalid }}
          value={value ?? ''}
          onChangeText={onChange}
          {...input}
        />
      )}
    </Field>
  );
}

export function PasswordField<Values extends FieldValues>(props: Props<Values>) {
  const [shown, setShown] = useState(false);
  return (
    <TextField
      secureTextEntry={!shown}
      autoCapitalize="none"
      autoCorrect={false}
      trailing={
        <IconButton
          icon={shown ? 'eye-off-outline' : 'eye-outline'}
          color="muted"
          label={shown ? 'Hide what I typed' : 'Show what I typed'}
          onPress={() => setShown(!shown)}
        />
      }
      {...props}
    />
  );
}

interface NumberProps<Values extends FieldValues> extends FieldProps<Values> {
  unit?: string;
  placeholder?: string;
  /** What an empty field holds; undefined unless given. */
  empty?: null;
}

export function NumberField<Values extends FieldValues>({
  unit,
  placeholder,
  empty,
  ...props
}: NumberProps<Values>) {
  const [draft, setDraft] = useState<string>();
  const valueOf = (text: string) => (text.trim() === '' ? empty : parseNumber(text));
  return (
    <Field {...props}>
      {({ value, onChange, onBlur, ref, label, invalid }) => (
        <Input
          {...{ onBlur, ref, label, invalid, placeholder }}
          inputMode="decimal"
          value={
            draft !== undefined && (draft === '' || Object.is(valueOf(draft), value))
              ? draft
              : String(value ?? '')
          }
          onChangeText={(text) => {
            setDraft(text);
            onChange(valueOf(text));
          }}
          trailing={
            unit && (
              <Text color="muted" style={{ paddingRight: space.gap }}>
                {unit}
              </Text>
            )
          }
        />
      )}
    </Field>
  );
}
