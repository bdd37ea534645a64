// A form field's frame: its label above, and its hint or error below.
import { createContext, type ReactNode } from 'react';
import {
  useController,
  type Control,
  type ControllerRenderProps,
  type FieldPath,
  type FieldValues,
} from 'react-hook-form';
import { Column } from '../Stacks';
import { Text } from '../Text';

/** What Enter does in the text fields of a form. */
export const EnterContext = createContext<(() => void) | undefined>(undefined);

export interface FieldProps<Values extends FieldValues> {
  form: { control: Control<Values, unknown, FieldValues> };
  name: NoInfer<FieldPath<Values>>;
  label: string;
  hint?: string;
}

interface FrameProps {
  label?: string;
  hint?: string;
  error?: string;
  children: ReactNode;
}

export function FieldFrame({ label, hint, error, children }: FrameProps) {
  return (
    <Column gap="xs">
      {label && <Text variant="label">{label}</Text>}
      {children}
      {error || hint ? (
        <Text
          variant="caption"
          color={error ? 'critical' : 'muted'}
          role={error ? 'alert' : undefined}
        >
          {error ?? hint}
        </Text>
      ) : null}
    </Column>
  );
}

interface Props<Values extends FieldValues> extends FieldProps<Values> {
  /** For an input that shows the label itself. */
  unlabeled?: boolean;
  children: (field: ControllerRenderProps & { label: string; invalid: boolean }) => ReactNode;
}

/** Joins any input to a form. */
export function Field<Values extends FieldValues>({
  form,
  name,
  label,
  hint,
  unlabeled,
  children,
}: Props<Values>) {
  const { field, fieldState } = useController({ control: form.control, name });
  return (
    <FieldFrame label={unlabeled ? undefined : label} hint={hint} error={fieldState.error?.message}>
      {children({ ...field, label, invalid: fieldState.invalid })}
    </FieldFrame>
  );
}
