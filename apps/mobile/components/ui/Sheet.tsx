// A sheet from the foot of a phone, and a centered dialog at a desk.
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radius, shadows, size, space } from '@/constants';
import { useIsDesk } from '@/lib/layout';
import { IconButton } from './Button';
import { Column, Row } from './Stacks';
import { Text } from './Text';
import { ToastHost } from './ToastHost';

export interface SheetProps {
  title: string;
  onClose: () => void;
  /** Stays in view below the content. */
  footer?: ReactNode;
  /** A tall sheet whose content scrolls by itself, such as a list. */
  fill?: boolean;
  children?: ReactNode;
}

/** Open for as long as it is rendered. */
export function Sheet({ title, onClose, footer, fill, children }: SheetProps) {
  const isDesk = useIsDesk();
  const insets = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.scrim, { paddingTop: insets.top }, isDesk && styles.centered]}
      >
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
        <View
          style={[
            styles.panel,
            isDesk ? styles.dialog : { paddingBottom: insets.bottom },
            fill && styles.tall,
          ]}
        >
          <Row justify="space-between" style={styles.header}>
            <Text variant="title" heading={2}>
              {title}
            </Text>
            <IconButton icon="close" color="muted" label="Close" onPress={onClose} />
          </Row>
          {fill ? (
            <View style={styles.fill}>{children}</View>
          ) : (
            <ScrollView
              tabIndex={0}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={styles.body}
            >
              {children}
            </ScrollView>
          )}
          {footer && (
            <Column gap="sm" style={styles.footer}>
              {footer}
            </Column>
          )}
        </View>
        <ToastHost />
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, justifyContent: 'flex-end', backgroundColor: colors.scrim },
  centered: { justifyContent: 'center', alignItems: 'center' },
  panel: {
    maxHeight: '90%',
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    borderWidth: size.hairline,
    borderColor: colors.separator,
    backgroundColor: colors.card,
    boxShadow: shadows.floating,
    overflow: 'hidden',
  },
  dialog: { width: size.dialog, borderRadius: radius.sheet },
  tall: { height: '75%' },
  header: {
    paddingLeft: space.lg,
    paddingRight: space.sm,
    paddingTop: space.gap,
    paddingBottom: space.xxs,
  },
  fill: { flex: 1 },
  body: { padding: space.lg, paddingTop: space.sm, gap: space.lg },
  footer: { padding: space.lg, paddingTop: space.sm },
});
