// A short message at the foot of the screen.
import { create } from 'zustand';
import { messageOf } from './api/errors';

export const useToast = create<{ shown: { text: string; failed: boolean } | null }>(() => ({
  shown: null,
}));

export const toast = (text: string) => useToast.setState({ shown: { text, failed: false } });

export const toastError = (error: unknown) =>
  useToast.setState({ shown: { text: messageOf(error), failed: true } });
