// Choosing among vehicles and drivers together.
import { useState } from 'react';
import { ChoiceOpener, ChoiceSheet, type ChoiceProps } from '@/components/ui';
import { subjectIcons } from '@/constants/compliance';
import { useSubjectFile, useSubjectSearch } from '@/lib/hooks/compliance';
import { useDebounced } from '@/lib/useDebounced';

type Props = ChoiceProps<string> & {
  /** Also offers archived and retired ones. */
  withFormer?: boolean;
};

function SubjectSheet({ withFormer, ...props }: Props & { onClose: () => void }) {
  const [value, onChange] = useState('');
  const found = useSubjectSearch(useDebounced(value));
  const items = found.items
    ?.filter(({ active }) => active || withFormer)
    .map(({ subjectId, subject, label, detail, active }) => ({
      value: subjectId,
      label,
      detail: active ? detail : `${detail} · No longer in the fleet`,
      icon: subjectIcons[subject],
    }));
  return <ChoiceSheet {...props} source={{ ...found, items }} search={{ value, onChange }} />;
}

export function SubjectPicker(props: Props) {
  const { data } = useSubjectFile(props.value);
  return (
    <ChoiceOpener
      {...props}
      text={data?.label}
      sheet={(close) => <SubjectSheet {...props} onClose={close} />}
    />
  );
}
