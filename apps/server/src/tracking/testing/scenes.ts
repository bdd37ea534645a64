// A day's delivery round, and short ways to name its times and places.
import { MINUTE, toIso } from '@fleet/core/common';
import { Journey } from '@fleet/core/testing';
import { displace } from '@fleet/core/tracking';

export const HOME = { lat: 48.2, lon: 11.5 };
export const MONDAY = '2026-10-19';
export const at = (time: string, day = MONDAY) => `${day}T${time}:00.000Z`;
export const east = (km: number) => displace(HOME, km * 1000, 0);

/** To the nearest minute. */
export const clockOf = (iso: string | null) =>
  iso && toIso(Math.round(Date.parse(iso) / MINUTE) * MINUTE).slice(11, 16);

/** From home 20 km east by 08:20, and 10 km further from 08:40. */
export const delivery = () =>
  new Journey(at('07:50')).park(10).drive(20).park(15).idle(5).drive(10).park(10);
