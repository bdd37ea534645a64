// A day or an instant, chosen with the system's picker.
import { useState } from 'react';
import DateTimePicker from 'react-native-modal-datetime-picker';
import { colors } from '@/constants';
import { serverNow } from '@/lib/clock';
import { formatDay, useFormat } from '@/lib/format';
import { IconButton } from '../Button';
import { SelectBox } from '../Select';
import { Column, Row } from '../Stacks';
import type { DateInputProps } from './props';

export function DateInput({
  label,
  mode = 'day',
  value,
  onChange,
  optional,
  invalid,
}: DateInputProps) {
  const [open, setOpen] = useState(false);
  const format = useFormat();
  const isDay = mode === 'day';
  const text = value ? (isDay ? formatDay : format.dateTime)(value) : undefined;
  return (
    <Row gap="xxs">
      <Column grow>
        <SelectBox
          {...{ label, text, invalid }}
          icon="calendar-outline"
          onPress={() => setOpen(true)}
        />
      </Column>
      {optional && text && (
        <IconButton
          icon="close-circle"
          color="muted"
          label={`Clear ${label}`}
          onPress={() => onChange(null)}
        />
      )}
      <DateTimePicker
        isVisible={open}
        isDarkModeEnabled
        themeVariant="dark"
        accentColor={colors.accent}
        buttonTextColorIOS={colors.accent}
        mode={isDay ? 'date' : 'datetime'}
        // A day has no zone: it goes in and comes out as a UTC date.
        timeZoneName={isDay ? 'UTC' : format.timeZone}
        date={new Date(value || (isDay ? format.today() : serverNow()))}
        onCancel={() => setOpen(false)}
        onConfirm={(date) => {
          setOpen(false);
          onChange(date.toISOString().slice(0, isDay ? 10 : undefined));
        }}
      />
    </Row>
  );
}
