// The marker sheet on a phone: it rests over the map's foot and is pulled down to close.
import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useWindowDimensions } from 'react-native';
import { useScreenInsets } from '@/components/ui';
import { colors, radius, space } from '@/constants';
import { type MarkerSheetProps, SHEET_SHARE } from './props';

export function MarkerSheet({ onHeight, onClose, children }: MarkerSheetProps) {
  const tallest = useWindowDimensions().height * SHEET_SHARE;
  const { bottom } = useScreenInsets();
  return (
    <BottomSheet
      accessible={false}
      enablePanDownToClose
      maxDynamicContentSize={tallest}
      onClose={onClose}
      backgroundStyle={{ backgroundColor: colors.card, borderRadius: radius.sheet }}
      handleIndicatorStyle={{ backgroundColor: colors.outline }}
    >
      <BottomSheetScrollView
        onContentSizeChange={(_, height) => onHeight(Math.min(height + space.xl, tallest))}
        contentContainerStyle={{ paddingHorizontal: space.lg, paddingBottom: space.lg + bottom }}
      >
        {children}
      </BottomSheetScrollView>
    </BottomSheet>
  );
}
