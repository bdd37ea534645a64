// The phone field of a JT/T 808 header, and the serials that it can stand for.
import type { Terminal } from './frame';

function luhnDigit(digits: string): number {
  const sum = [...digits].reverse().reduce((total, digit, place) => {
    const value = Number(digit) * (place % 2 === 0 ? 2 : 1);
    return total + (value > 9 ? value - 9 : value);
  }, 0);
  return (10 - (sum % 10)) % 10;
}

/**
 * The serials to look up, likeliest first, without leading zeros. Six bytes can also be the first
 * 14 digits of an IMEI in binary, and such a number can look like BCD by chance.
 */
export function serialsOf(phone: string): string[] {
  const written = phone.replace(/^0+(?=.)/, '');
  const binary = phone.length === 12 ? String(parseInt(phone, 16)) : '';
  if (binary.length !== 14) return [written];
  const imei = `${binary}${luhnDigit(binary)}`;
  return /^\d+$/.test(phone) ? [written, imei] : [imei, written];
}

/** The header of a device with this all-digit serial. Over 12 digits need the 2019 edition. */
export function terminalOf(serial: string, edition: 2013 | 2019 = 2019): Terminal {
  const width = edition === 2019 ? 20 : 12;
  if (!/^\d+$/.test(serial) || serial.length > width) {
    throw new RangeError(`A JT/T 808-${edition} serial has 1 to ${width} digits, unlike ${serial}`);
  }
  return { phone: serial.padStart(width, '0'), version: edition === 2019 ? 1 : null };
}
