// The app's mark: a heading arrow on amber.
import { View } from 'react-native';
import { Icon } from '@/components/ui';
import { colors, size as sizes } from '@/constants';

export function Logo({ size = sizes.tile }: { size?: number }) {
  return (
    <View style={{ padding: size / 5, borderRadius: size / 4, backgroundColor: colors.accent }}>
      <Icon name="navigate" color="onFill" size={size * 0.6} />
    </View>
  );
}
