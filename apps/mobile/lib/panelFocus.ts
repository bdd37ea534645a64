// A phone has no keyboard focus to move.
import type { Ref } from 'react';
import type { View } from 'react-native';

export const usePanelFocus: (subject: string, onClose: () => void) => Ref<View> = () => null;
