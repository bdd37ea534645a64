// A day or an instant, chosen with the system's picker.
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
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
  // Fixed while the picker is open: Android opens it anew for each other date.
  const [openAt, setOpenAt] = useState<Date>();
  const format = useFormat();
  const isDay = mode === 'day';
  const text = value ? (isDay ? formatDay : format.dateTime)(value) : undefined;
  // On Android the library joins day and time in the phone's zone, whichever zone it is given.
  // So the picker stays in the phone's zone, set to what the organization's clocks show.
  const open = () =>
    setOpenAt(parseISO(isDay ? value || format.today() : format.wallClock(value || serverNow())));
  const read = (date: Date) =>
    isDay
      ? lightFormat(date, 'yyyy-MM-dd')
      : format.instantAt(lightFormat(date, "yyyy-MM-dd'T'HH:mm"));
  return (
    <Row gap="xxs">
      <Column grow>
        <SelectBox {...{ label, text, invalid }} icon="calendar-outline" onPress={open} />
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
        isVisible={Boolean(openAt)}
        isDarkModeEnabled
        themeVariant="dark"
        accentColor={colors.accent}
        buttonTextColorIOS={colors.accent}
        mode={isDay ? 'date' : 'datetime'}
        date={openAt}
        onCancel={() => setOpenAt(undefined)}
        onConfirm={(date) => {
          setOpenAt(undefined);
          onChange(read(date));
        }}
      />
    </Row>
  );
}
