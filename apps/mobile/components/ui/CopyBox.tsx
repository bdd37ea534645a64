// Text to take elsewhere, such as a link, a key or a command.
import { setStringAsync } from 'expo-clipboard';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { colors, radius, space } from '@/constants';
import { IconButton } from './Button';
import { Column, Row } from './Stacks';
import { Text } from './Text';

export function CopyBox({ label, text }: { label: string; text: string }) {
  const [copied, setCopied] = useState<string>();
  const isCopied = copied === text;
  return (
    <Column gap="xs">
      <Text variant="label">{label}</Text>
      <Row align="flex-start" gap="none" style={styles.box}>
        <Text variant="code" selectable testID={label} style={styles.text}>
          {text}
        </Text>
        <IconButton
          icon={isCopied ? 'checkmark' : 'copy-outline'}
          color={isCopied ? 'good' : 'accent'}
          label={`${isCopied ? 'Copied' : 'Copy'}: ${label}`}
          onPress={() => void setStringAsync(text).then((done) => done && setCopied(text))}
        />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  box: { borderRadius: radius.button, backgroundColor: colors.screen },
  text: { flex: 1, minWidth: 0, alignSelf: 'center', padding: space.gap },
});
