// Touch feedback: light for taps, firmer for a change of mode.
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

export const haptics = {
  tap: () => void impactAsync(ImpactFeedbackStyle.Light),
  shift: () => void impactAsync(ImpactFeedbackStyle.Medium),
};
