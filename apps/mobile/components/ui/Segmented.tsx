// A switch between a few choices that are all in view.
import { StyleSheet, View } from 'react-native';
import { colors, radius, size, space, type IconName } from '@/constants';
import { useIsDesk } from '@/lib/layout';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface Option<Value> {
  value: Value;
  label: string;
  detail?: string;
  icon?: IconName;
  disabled?: boolean;
}

interface Props<Value> {
  /** What a screen reader calls the whole switch. */
  label: string;
  options: readonly Option<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
}

export function Segmented<Value>({ label, options, value, onChange }: Props<Value>) {
  const isDesk = useIsDesk();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const checked = option.value === value;
        const ink = checked ? 'onFill' : 'text';
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-checked={checked}
            disabled={option.disabled}
            onPress={() => onChange(option.value)}
            pressedColor={checked ? 'accentPressed' : 'pressed'}
            style={[styles.segment, isDesk && styles.roomy, checked && styles.checked]}
          >
            {option.icon && <Icon name={option.icon} color={ink} size={size.iconSmall} />}
            <Text variant="label" color={ink} center>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: radius.button,
    backgroundColor: colors.raised,
  },
  segment: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    minHeight: size.touch,
    minWidth: size.touch,
    paddingHorizontal: space.xxs,
    borderRadius: radius.button,
  },
  roomy: { paddingHorizontal: space.md },
  checked: { backgroundColor: colors.accent },
});
