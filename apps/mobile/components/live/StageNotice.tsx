// A message in the middle of a picture, which it dims.
import { useState, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Column, Icon, Text } from '@/components/ui';
import { colors, size, space } from '@/constants';
import { pictureSize } from '@/constants/cameras';
import type { Notice } from './notices';

export function StageNotice({ icon, title, text, children }: Notice & { children?: ReactNode }) {
  const [isCompact, setIsCompact] = useState(false);
  const glyphSize = isCompact ? size.icon : size.iconHero;
  return (
    <Column
      role="status"
      aria-live="polite"
      align="center"
      justify="center"
      gap={isCompact ? 'xxs' : 'sm'}
      onLayout={({ nativeEvent }) => setIsCompact(nativeEvent.layout.width < pictureSize.compact)}
      style={styles.scrim}
    >
      {icon ? (
        <Icon name={icon} color="text" size={glyphSize} />
      ) : (
        <ActivityIndicator aria-hidden size={glyphSize} color={colors.accent} />
      )}
      <Text tight variant={isCompact ? 'caption' : 'cardTitle'} center>
        {title}
      </Text>
      {text && !isCompact && (
        <Text tight variant="row" center style={styles.text}>
          {text}
        </Text>
      )}
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  scrim: { ...StyleSheet.absoluteFill, padding: space.gap, backgroundColor: colors.scrim },
  text: { maxWidth: size.cardColumn },
});
