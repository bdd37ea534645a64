// The centered card that every screen before the map stands in.
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Logo } from '@/components/shell/Logo';
import { Card, Column, Text, usePageTitle } from '@/components/ui';
import { colors, size, space } from '@/constants';

interface Props {
  title: string;
  intro?: string;
  /** Other ways on, below the card. */
  links?: ReactNode;
  children: ReactNode;
}

export function AuthFrame({ title, intro, links, children }: Props) {
  usePageTitle(title);
  return (
    <SafeAreaView role="main" style={styles.screen}>
      <KeyboardAvoidingView behavior="padding" style={styles.screen}>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.page}>
          <Column align="center" gap="lg">
            <Logo size={size.header} />
            <Column align="center" gap="xs">
              <Text variant="hero" heading={1} center>
                {title}
              </Text>
              {intro && (
                <Text color="muted" center>
                  {intro}
                </Text>
              )}
            </Column>
          </Column>
          <Card>
            <Column gap="lg">{children}</Column>
          </Card>
          <Column align="center" gap="none">
            {links}
          </Column>
        </ScrollView>
      </KeyboardAvoidingView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.screen },
  page: {
    flexGrow: 1,
    justifyContent: 'center',
    alignSelf: 'center',
    width: '100%',
    maxWidth: size.dialog,
    padding: space.lg,
    gap: space.xl,
  },
});
