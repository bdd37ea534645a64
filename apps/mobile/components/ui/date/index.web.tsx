// A day or an instant, in the browser's own date input.
import { useState } from 'react';
import { colors, typeScale } from '@/constants';
import { useFormat } from '@/lib/format';
import { inputBox } from '../Input';
import type { DateInputProps } from './props';

export function DateInput({ label, mode = 'day', value, onChange, invalid }: DateInputProps) {
  const format = useFormat();
  const isDay = mode === 'day';
  const shown = value && !isDay ? format.wallClock(value).slice(0, 16) : (value ?? '');
  // While a year is being typed the text is no date yet, and must not be written over.
  const [draft, setDraft] = useState<string | null>(null);
  return (
    <input
      type={isDay ? 'date' : 'datetime-local'}
      aria-label={label}
      aria-invalid={invalid}
      max={isDay ? '2999-12-31' : '2999-12-31T23:59'}
      value={draft ?? shown}
      onBlur={() => setDraft(null)}
      onChange={({ target }) => {
        setDraft(document.activeElement === target ? target.value : null);
        onChange(target.value ? (isDay ? target.value : format.instantAt(target.value)) : null);
      }}
      style={{
        ...inputBox,
        display: 'block',
        boxSizing: 'border-box',
        width: '100%',
        paddingRight: inputBox.paddingLeft,
        borderStyle: 'solid',
        borderColor: invalid ? colors.critical : inputBox.borderColor,
        color: shown ? colors.text : colors.muted,
        fontFamily: typeScale.input.fontFamily,
        fontSize: typeScale.input.fontSize,
      }}
    />
  );
}
