// The marker sheet in a narrow browser, without the gesture libraries' weight.
import { ScrollView, StyleSheet } from 'react-native';
import { colors, radius, shadows, space } from '@/constants';
import { type MarkerSheetProps, SHEET_SHARE } from './props';

export function MarkerSheet({ onHeight, children }: MarkerSheetProps) {
  return (
    <ScrollView
      style={styles.sheet}
      contentContainerStyle={styles.content}
      onLayout={(event) => onHeight(event.nativeEvent.layout.height)}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  sheet: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    maxHeight: `${SHEET_SHARE * 100}%`,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.card,
    boxShadow: shadows.floating,
  },
  content: { padding: space.lg },
});
