// Chooses the span of time in which to look for visits.
import { dayBounds, shiftDay, toIso } from '@fleet/core/common';
import { useState } from 'react';
import { Column, DateInput, FieldFrame, Segmented } from '@/components/ui';
import { serverNow } from '@/lib/clock';
import { useFormat } from '@/lib/format';

const presets = [
  { value: 1, label: 'Today' },
  { value: 7, label: '7 days' },
  { value: 30, label: '30 days' },
  { value: 0, label: 'Custom' },
];

export function useSpanChoice(firstDays: number) {
  const { today, timeZone } = useFormat();
  const lastDays = (days: number) => ({
    days,
    span: { from: toIso(dayBounds(shiftDay(today(), 1 - days), timeZone).from) } as {
      from: string;
      to?: string;
    },
  });
  const [{ days, span }, setChoice] = useState(() => lastDays(firstDays));
  const setSpan = (ends: Partial<typeof span>) =>
    setChoice({ days: 0, span: { ...span, ...ends } });
  const setDays = (chosen: number) =>
    chosen ? setChoice(lastDays(chosen)) : setSpan({ to: span.to ?? toIso(serverNow()) });
  return { days, span, setDays, setSpan };
}

export function SpanChoice({ days, span, setDays, setSpan }: ReturnType<typeof useSpanChoice>) {
  return (
    <Column>
      <Segmented label="Time span" options={presets} value={days} onChange={setDays} />
      {days === 0 && (
        <>
          <FieldFrame label="From">
            <DateInput
              mode="instant"
              label="From"
              value={span.from}
              onChange={(from) => from && setSpan({ from })}
            />
          </FieldFrame>
          <FieldFrame label="To">
            <DateInput
              mode="instant"
              label="To"
              value={span.to}
              onChange={(to) => to && setSpan({ to })}
            />
          </FieldFrame>
        </>
      )}
    </Column>
  );
}
