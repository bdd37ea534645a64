// Saves footage without sound. An admin can choose the original instead.
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { ListRow, RowGroup, Sheet } from '@/components/ui';
import { useCan } from '@/lib/session';
import { toastError } from '@/lib/toast';

interface Props {
  title: string;
  /** What each of an admin's two choices gives. */
  silentText: string;
  originalText: string;
  save: (original: boolean) => Promise<unknown>;
  children: (button: { onPress: () => void; disabled: boolean }) => ReactNode;
}

export function DownloadButton({ title, silentText, originalText, save, children }: Props) {
  const mayChoose = useCan('managePrivacy');
  const [choosing, setChoosing] = useState(false);
  const { mutate, isPending } = useMutation({ mutationFn: save, onError: toastError });
  const download = (original: boolean) => () => {
    setChoosing(false);
    mutate(original);
  };
  const onPress = mayChoose ? () => setChoosing(true) : download(false);
  return (
    <>
      {children({ onPress, disabled: isPending })}
      {choosing && (
        <Sheet title={title} onClose={() => setChoosing(false)}>
          <RowGroup footer="Every download is recorded in the view log.">
            <ListRow
              icon="volume-mute-outline"
              title="Without sound"
              subtitle={silentText}
              onPress={download(false)}
            />
            <ListRow
              icon="finger-print"
              title="As received"
              subtitle={originalText}
              onPress={download(true)}
            />
          </RowGroup>
        </Sheet>
      )}
    </>
  );
}
