// Which layout the window has room for.
import { useWindowDimensions } from 'react-native';
import { size, textScale } from '@/constants';

/** How many times larger than usual the reader has made text. */
export const useTextScale = () => useWindowDimensions().fontScale * textScale;

/** The window's width for text of the usual size: larger text leaves less room. */
export const useRoom = () => useWindowDimensions().width / Math.max(1, useTextScale());

export const useIsDesk = () => useRoom() >= size.desk;

/** Large text on a phone: what usually stands side by side must stack. */
export const useIsCramped = () => useRoom() < size.cramped;
