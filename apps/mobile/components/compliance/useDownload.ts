// Saving a file from the server, with a flag for the time that it takes.
import { useMutation } from '@tanstack/react-query';
import { toastError } from '@/lib/toast';

export function useDownload() {
  const { mutate, isPending } = useMutation({
    mutationFn: (save: () => Promise<void>) => save(),
    onError: toastError,
  });
  return { start: mutate, isPending };
}
