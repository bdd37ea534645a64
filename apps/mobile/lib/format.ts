// Times and figures as the organization reads them: in its zone and its unit.
import { tzOffset } from '@date-fns/tz';
import { countOf, dayOf, fromKm, MINUTE, SECOND, toIso, toKm } from '@fleet/core/common';
import type { Org } from '@fleet/core/accounts';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { getCalendars } from 'expo-localization';
import { useMemo } from 'react';
import { serverNow } from './clock';
import { useOrg } from './session';

type Instant = string | number;

const LOCALE = 'en-US';

export const formatNumber = (value: number, decimals = 0) =>
  value.toLocaleString(LOCALE, { maximumFractionDigits: decimals });

export { countOf };

/** "45 s", "12 min", "2 h 5 min", "3 d 4 h". */
export function formatDuration(ms: number): string {
  if (ms < MINUTE - SECOND / 2) return `${Math.round(ms / SECOND)} s`;
  const minutes = Math.round(ms / MINUTE);
  const hours = Math.floor(minutes / 60);
  if (hours === 0) return `${minutes} min`;
  if (hours < 48) return minutes % 60 ? `${hours} h ${minutes % 60} min` : `${hours} h`;
  const days = Math.floor(hours / 24);
  return hours % 24 ? `${days} d ${hours % 24} h` : `${days} d`;
}

export function formatBytes(bytes: number): string {
  const power = Math.min(Math.floor(Math.log10(Math.max(bytes, 1)) / 3), 4);
  return `${formatNumber(bytes / 1000 ** power, 1)} ${['B', 'kB', 'MB', 'GB', 'TB'][power]}`;
}

/** "just now", "5 minutes ago", "3 days ago". */
export function formatAgo(at: Instant, now = serverNow()): string {
  if (now - +new Date(at) < MINUTE) return 'just now';
  return formatDistanceStrict(at, now, { addSuffix: true, roundingMethod: 'floor' });
}

function pattern(options: Intl.DateTimeFormatOptions) {
  const formatter = new Intl.DateTimeFormat(LOCALE, options);
  return (at: Instant) => formatter.format(new Date(at));
}

const monthDay = { month: 'short', day: 'numeric' } as const;

/** A calendar day: "Mar 8, 2027". */
export const formatDay = pattern({ ...monthDay, year: 'numeric', timeZone: 'UTC' });

/** A calendar day: "Mar 8". */
export const formatShortDay = pattern({ ...monthDay, timeZone: 'UTC' });

export function formatsFor({ timeZone, unit }: Pick<Org, 'timeZone' | 'unit'>) {
  const clock = { hour: '2-digit', minute: '2-digit', hourCycle: 'h23', timeZone } as const;
  const localClock = getCalendars()[0]?.uses24hourClock
    ? clock
    : ({ ...clock, hour: 'numeric', hourCycle: 'h12' } as const);
  const day = (at: Instant) => dayOf(+new Date(at), timeZone);
  const today = () => day(serverNow());
  const time = pattern(localClock);
  const speedUnit = unit === 'km' ? 'km/h' : 'mph';
  return {
    timeZone,
    unit,
    speedUnit,
    today,
    /** The `YYYY-MM-DD` that an instant falls on. */
    dayOf: day,
    /** "16:15" on every device, for texts that promise hh:mm. */
    hhmm: pattern(clock),
    /** "4:15 PM" or "16:15", as the device prefers. */
    time,
    timeWithSeconds: pattern({ ...localClock, second: '2-digit' }),
    date: (at: Instant) => formatDay(day(at)),
    /** "Mar 8, 4:15 PM", with the year when it is not this one. */
    dateTime(at: Instant) {
      const isThisYear = day(at).slice(0, 4) === today().slice(0, 4);
      return `${(isThisYear ? formatShortDay : formatDay)(day(at))}, ${time(at)}`;
    },
    /** The zone's wall clock, `YYYY-MM-DDTHH:mm:ss`. */
    wallClock(at: Instant) {
      const date = new Date(at);
      return new Date(+date + tzOffset(timeZone, date) * MINUTE).toISOString().slice(0, 19);
    },
    /** The instant at which the zone's clocks show `YYYY-MM-DDTHH:mm`. */
    instantAt(wallClock: string) {
      const asUtc = Date.parse(`${wallClock}Z`);
      const near = asUtc - tzOffset(timeZone, new Date(asUtc)) * MINUTE;
      return toIso(asUtc - tzOffset(timeZone, new Date(near)) * MINUTE);
    },
    distance(km: number) {
      const distance = fromKm(km, unit);
      return `${formatNumber(distance, distance < 100 ? 1 : 0)} ${unit}`;
    },
    speed: (kmh: number) => `${formatNumber(fromKm(kmh, unit))} ${speedUnit}`,
    fromKm: (km: number) => fromKm(km, unit),
    toKm: (distance: number) => toKm(distance, unit),
  };
}

export type Formats = ReturnType<typeof formatsFor>;

export function useFormat(): Formats {
  const { timeZone, unit } = useOrg();
  return useMemo(() => formatsFor({ timeZone, unit }), [timeZone, unit]);
}
