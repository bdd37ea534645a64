// The sheet in which a note is written.
import { noteForm } from '@fleet/core/safety';
import { FormSheet, TextField } from '@/components/ui';
import { useZodForm } from '@/lib/form';

interface Props {
  title: string;
  onSave: (text: string) => Promise<unknown>;
  onClose: () => void;
}

export function NoteSheet({ title, onSave, onClose }: Props) {
  const form = useZodForm(noteForm, { text: '' });
  return (
    <FormSheet
      {...{ title, form, onClose }}
      submitLabel="Save note"
      onSubmit={({ text }) => onSave(text)}
    >
      <TextField form={form} name="text" label="Note" multiline autoFocus />
    </FormSheet>
  );
}
