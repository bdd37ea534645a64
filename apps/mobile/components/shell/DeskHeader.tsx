// The header across the desk console: the organization, the tabs and the user.
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button, IconButton, Row, Text } from '@/components/ui';
import { colors, size, space } from '@/constants';
import { useRoom } from '@/lib/layout';
import { useMe } from '@/lib/session';
import { Logo } from './Logo';
import { TabLinks } from './TabLinks';

export function DeskHeader() {
  const { name, org } = useMe();
  const { top } = useSafeAreaInsets();
  const width = useRoom();
  if (width < size.desk) return null;
  const isWide = width >= size.wideDesk;
  return (
    <View role="banner" style={[styles.bar, { paddingTop: top }]}>
      <Row gap="lg" style={styles.row}>
        <Row grow gap="md">
          <Logo />
          {isWide && (
            <Text variant="header" numberOfLines={1}>
              {org.name}
            </Text>
          )}
        </Row>
        <TabLinks desk />
        <Row grow justify="flex-end">
          {isWide ? (
            <Button
              kind="plain"
              icon="person-circle-outline"
              label={name.split(' ')[0] ?? name}
              aria-label="Your settings"
              href="/settings"
            />
          ) : (
            <IconButton icon="person-circle-outline" label="Your settings" href="/settings" />
          )}
        </Row>
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    backgroundColor: colors.bar,
    borderBottomWidth: size.hairline,
    borderColor: colors.separator,
  },
  row: { minHeight: size.header, paddingHorizontal: space.lg },
});
