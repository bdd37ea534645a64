// An Ionicons glyph. Screen readers skip it: the control around it carries the label.
import Ionicons from '@expo/vector-icons/Ionicons';
import { StyleSheet, View } from 'react-native';
import { colors, radius, size as sizes, tint, type ColorName, type IconName } from '@/constants';

interface Props {
  name: IconName;
  color?: ColorName;
  size?: number;
}

export function Icon({ name, color = 'muted', size = sizes.icon }: Props) {
  return (
    <View aria-hidden style={{ width: size, height: size, ...styles.centered }}>
      <Ionicons name={name} color={colors[color]} size={size} allowFontScaling={false} />
    </View>
  );
}

/** A glyph on a tinted square, as rows and empty states show it. */
export function IconTile({
  name,
  color = 'accent',
  large,
}: Omit<Props, 'size'> & { large?: boolean }) {
  return (
    <View
      style={[
        styles.centered,
        large ? styles.large : styles.tile,
        { backgroundColor: tint(color) },
      ]}
    >
      <Icon name={name} color={color} size={large ? sizes.iconHero : sizes.icon} />
    </View>
  );
}

const styles = StyleSheet.create({
  centered: { alignItems: 'center', justifyContent: 'center' },
  tile: { width: sizes.tile, height: sizes.tile, borderRadius: radius.button },
  large: { width: sizes.header, height: sizes.header, borderRadius: radius.chip },
});
