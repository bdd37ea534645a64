// The box that text is typed in, and the search box made of it.
import { use, useState, type ReactNode, type Ref } from 'react';
import { Platform, StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { colors, radius, size, space, typeScale } from '@/constants';
import { IconButton } from './Button';
import { EnterContext } from './fields/Field';
import { Icon } from './Icon';

export interface InputProps extends Omit<TextInputProps, 'style'> {
  label: string;
  invalid?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export const inputBox = {
  flexDirection: 'row',
  alignItems: 'center',
  gap: space.sm,
  minHeight: size.touch + 2 * size.hairline,
  paddingLeft: space.gap,
  borderRadius: radius.button,
  borderWidth: size.hairline,
  borderColor: colors.outline,
  backgroundColor: colors.raised,
} as const;

export function Input({
  label,
  invalid,
  leading,
  trailing,
  onFocus,
  onBlur,
  ...props
}: InputProps) {
  const [focused, setFocused] = useState(false);
  const submitForm = use(EnterContext);
  return (
    <View style={[inputBox, focused && styles.focused, invalid && styles.invalid]}>
      {leading}
      <TextInput
        aria-label={label}
        aria-invalid={invalid}
        // A phone's return key only puts the keyboard away.
        onSubmitEditing={Platform.OS === 'web' ? submitForm : undefined}
        keyboardAppearance="dark"
        placeholderTextColor={colors.muted}
        selectionColor={colors.accent}
        style={[styles.text, props.multiline && styles.multiline]}
        onFocus={(event) => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
        {...props}
      />
      {trailing}
    </View>
  );
}

interface SearchProps {
  /** Also the placeholder: "Search vehicles". */
  label: string;
  value: string;
  onChange: (text: string) => void;
  autoFocus?: boolean;
}

export function SearchBox({ label, value, onChange, autoFocus }: SearchProps) {
  return (
    <Input
      {...{ label, value, autoFocus }}
      placeholder={label}
      onChangeText={onChange}
      maxLength={100}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      onSubmitEditing={undefined}
      leading={<Icon name="search" />}
      trailing={
        value !== '' && (
          <IconButton
            icon="close-circle"
            color="muted"
            label="Clear search"
            onPress={() => onChange('')}
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  text: {
    ...typeScale.input,
    flex: 1,
    minWidth: 0,
    minHeight: size.touch,
    paddingRight: space.gap,
    color: colors.text,
    // The box around it shows the focus.
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: { minHeight: size.textArea, paddingVertical: space.md, textAlignVertical: 'top' },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.critical },
});
