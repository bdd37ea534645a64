// Numbers, flags and times as OsmAnd-style clients spell them.

/** Clients in some locales write a decimal comma. */
export function readNumber(value: unknown): number | null {
  const number =
    typeof value === 'string' && value.trim() ? Number(value.replace(',', '.')) : value;
  return typeof number === 'number' && Number.isFinite(number) ? number : null;
}

/** Phones send -1 for a speed or heading that they do not know. */
export function readMagnitude(value: unknown): number | null {
  const number = readNumber(value);
  return number !== null && number >= 0 ? number : null;
}

export function readFlag(value: unknown): boolean | null {
  if (typeof value === 'object' || value === undefined) return null;
  if (/^(true|1|on)$/i.test(String(value))) return true;
  return /^(false|0|off)$/i.test(String(value)) ? false : null;
}

/** Below this a number is seconds, which holds until the year 5138. */
const firstMilliseconds = 1e11;
// An unencoded + in a query arrives as a space.
const dateTime =
  /^(\d{4}-\d\d-\d\d)[T ](\d\d:\d\d(?::\d\d(?:\.\d+)?)?) ?(?:Z|UTC|([+ -])(\d\d):?(\d\d)?)?$/i;

/** Epoch milliseconds, or NaN if unreadable. A time without a zone is UTC. */
export function readTimestamp(value: unknown): number {
  const number = readNumber(value);
  if (number !== null) return Math.round(number < firstMilliseconds ? number * 1000 : number);
  const [, day, time, sign, hours, minutes = '00'] =
    (typeof value === 'string' && dateTime.exec(value.trim())) || [];
  if (!day) return NaN;
  return Date.parse(
    `${day}T${time}${sign ? `${sign === '-' ? '-' : '+'}${hours}:${minutes}` : 'Z'}`,
  );
}
