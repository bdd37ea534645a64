// A form as a screen or a sheet: it shows a failed save, and asks before dropping what was typed.
import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, type ReactNode } from 'react';
import { useFormState, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { submitWith } from '@/lib/form';
import { warnBeforeUnload } from '@/lib/unloadWarning';
import { Banner } from '../Banner';
import { Button } from '../Button';
import { Card } from '../Card';
import { confirm } from '../confirm';
import { Screen, type ScreenProps } from '../Screen';
import { Sheet } from '../Sheet';
import { Column } from '../Stacks';
import { EnterContext } from './Field';

interface FormProps<Input extends FieldValues, Output> {
  form: UseFormReturn<Input, unknown, Output>;
  /** Throws to keep the form open and show why. */
  onSubmit: (values: Output) => Promise<unknown>;
  submitLabel?: string;
}

export function SubmitButton<Input extends FieldValues, Output>({
  form,
  onSubmit,
  submitLabel = 'Save',
}: FormProps<Input, Output>) {
  const { errors, isSubmitting } = useFormState({ control: form.control });
  return (
    <>
      {errors.root?.message && <Banner tone="critical" text={errors.root.message} />}
      <Button label={submitLabel} busy={isSubmitting} onPress={submitWith(form, onSubmit)} />
    </>
  );
}

const mayDiscard = () =>
  confirm({
    title: 'Discard changes?',
    message: 'What you entered has not been saved.',
    action: 'Discard',
    destructive: true,
  });

function useIsUnsaved<Input extends FieldValues, Output>({
  control,
}: UseFormReturn<Input, unknown, Output>) {
  const { dirtyFields, isSubmitting, isSubmitSuccessful } = useFormState({ control });
  // `isDirty` also holds for an untouched form whose fields have no default.
  const isEdited = Object.keys(dirtyFields).length > 0;
  const isUnsaved = isEdited && !isSubmitting && !isSubmitSuccessful;
  useEffect(() => (isUnsaved ? warnBeforeUnload() : undefined), [isUnsaved]);
  return isUnsaved;
}

/** Asks before the screen is left with changes that are not saved. */
export function useDiscardGuard<Input extends FieldValues, Output>(
  form: UseFormReturn<Input, unknown, Output>,
) {
  const navigation = useNavigation();
  usePreventRemove(useIsUnsaved(form), ({ data }) => {
    void mayDiscard().then((yes) => yes && navigation.dispatch(data.action));
  });
}

/** The fields stand in one card; `after` goes below it. */
export function FormScreen<Input extends FieldValues, Output>({
  form,
  onSubmit,
  submitLabel,
  children,
  after,
  ...screen
}: FormProps<Input, Output> & ScreenProps & { after?: ReactNode }) {
  useDiscardGuard(form);
  return (
    <Screen width="form" footer={<SubmitButton {...{ form, onSubmit, submitLabel }} />} {...screen}>
      <Card>
        <EnterContext value={submitWith(form, onSubmit)}>
          <Column gap="lg">{children}</Column>
        </EnterContext>
      </Card>
      {after}
    </Screen>
  );
}

/** Closes itself once `onSubmit` has succeeded, unless it `staysOpen`. */
export function FormSheet<Input extends FieldValues, Output>({
  form,
  onSubmit,
  submitLabel,
  title,
  onClose,
  staysOpen,
  children,
}: FormProps<Input, Output> & {
  title: string;
  onClose: () => void;
  staysOpen?: boolean;
  children: ReactNode;
}) {
  const isUnsaved = useIsUnsaved(form);
  const close = async () => {
    if (!isUnsaved || (await mayDiscard())) onClose();
  };
  const save = (values: Output) => onSubmit(values).then(() => staysOpen || onClose());
  return (
    <Sheet
      title={title}
      onClose={() => void close()}
      footer={<SubmitButton {...{ form, submitLabel }} onSubmit={save} />}
    >
      <EnterContext value={submitWith(form, save)}>{children}</EnterContext>
    </Sheet>
  );
}
