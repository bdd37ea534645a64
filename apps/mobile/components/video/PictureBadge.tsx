// A badge on a solid ground, which stays readable over any picture.
import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge } from '@/components/ui';
import { colors, radius } from '@/constants';

export const PictureBadge = (props: ComponentProps<typeof Badge>) => (
  <View style={styles.ground}>
    <Badge {...props} />
  </View>
);

const styles = StyleSheet.create({
  ground: { maxWidth: '100%', borderRadius: radius.badge, backgroundColor: colors.screen },
});
