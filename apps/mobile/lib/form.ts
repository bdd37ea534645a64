// A form checked by the schema that the server uses, and showing the server's refusals.
import { zodResolver } from '@hookform/resolvers/zod';
import {
  get,
  useForm,
  type DefaultValues,
  type FieldPath,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import type { z } from 'zod';
import { ApiError, messageOf } from './api/errors';

export function useZodForm<Input extends FieldValues, Output extends FieldValues>(
  schema: z.ZodType<Output, Input>,
  defaultValues: NoInfer<DefaultValues<Input>>,
) {
  return useForm<Input, unknown, Output>({ resolver: zodResolver(schema), defaultValues });
}

/** A submit handler that puts a 422's messages beside their fields and any other failure below. */
export function submitWith<Input extends FieldValues, Output>(
  form: UseFormReturn<Input, unknown, Output>,
  save: (values: Output) => Promise<unknown>,
) {
  const submit = form.handleSubmit(async (values) => {
    try {
      await save(values);
    } catch (error) {
      const fields = Object.entries(error instanceof ApiError ? error.fields : {});
      const unplaced = fields.filter(([name]) => !get(form.control._fields, name));
      for (const [name, message] of fields) {
        form.setError(name as FieldPath<Input>, { message }, { shouldFocus: true });
      }
      if (fields.length === 0) form.setError('root', { message: messageOf(error) });
      if (unplaced.length > 0) {
        form.setError('root', { message: unplaced.map(([, message]) => message).join(' ') });
      }
    }
  });
  return () => {
    if (!form.formState.isSubmitting) void submit();
  };
}

/** Only what the user edited, so that a save never undoes a change made meanwhile elsewhere. */
export function editedOf<Input extends FieldValues, Output extends FieldValues>(
  form: UseFormReturn<Input, unknown, Output>,
  values: Output,
) {
  const before: FieldValues = form.formState.defaultValues ?? {};
  const now: FieldValues = form.getValues();
  const isEdited = (name: string) => JSON.stringify(now[name]) !== JSON.stringify(before[name]);
  return Object.fromEntries(
    Object.entries(values).filter(([name]) => isEdited(name)),
  ) as Partial<Output>;
}
