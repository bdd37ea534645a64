// A device's state and clock, in plain words.
import { MINUTE, SECOND } from '@fleet/core/common';
import type { Device } from '@fleet/core/fleet';
import type { StatusLook } from '@/constants';
import { formatDuration } from '../format';

const SILENT_AFTER_MS = 10 * MINUTE;
const SKEW_WORTH_SAYING_MS = 2 * MINUTE;

export function deviceHealth({ lastSeenAt, connectedAt }: Device, now: number): StatusLook {
  if (!lastSeenAt) return { label: 'Waiting for first report', color: 'info', icon: 'hourglass' };
  if (now - Date.parse(lastSeenAt) > SILENT_AFTER_MS)
    return { label: 'Silent', color: 'neutral', icon: 'ban' };
  return {
    label: connectedAt ? 'Connected' : 'Reporting',
    color: 'good',
    icon: 'checkmark-circle',
  };
}

/** Every half hour from UTC−12 to UTC+14, and the two zones on a quarter. */
export const utcOffsets = [
  ...Array.from({ length: 53 }, (_, step) => step * 30 - 720),
  345,
  765,
].sort((a, b) => a - b);

export function formatUtcOffset(minutes: number) {
  const whole = Math.abs(minutes);
  const clock = `${Math.floor(whole / 60)}${whole % 60 ? `:${String(whole % 60).padStart(2, '0')}` : ''}`;
  return minutes === 0 ? 'UTC' : `UTC${minutes < 0 ? '−' : '+'}${clock}`;
}

/** What is wrong with the clock, and the zone setting that would mend it if one would. */
export function clockTrouble({ clockSkewS, protocol, utcOffsetMin }: Device) {
  const skewMs = (clockSkewS ?? 0) * SECOND;
  if (Math.abs(skewMs) < SKEW_WORTH_SAYING_MS) return null;
  const finding = `Its newest report was dated ${formatDuration(Math.abs(skewMs))} ${skewMs > 0 ? 'ahead of' : 'behind'} this server's clock.`;
  const likelyOffsetMin = utcOffsets.find(
    (offset) => Math.abs(skewMs - (offset - utcOffsetMin) * MINUTE) < SKEW_WORTH_SAYING_MS,
  );
  if (protocol === 'jt808' && likelyOffsetMin !== undefined) {
    return {
      text: `${finding} Its clock seems to run on ${formatUtcOffset(likelyOffsetMin)}, not ${formatUtcOffset(utcOffsetMin)}.`,
      likelyOffsetMin,
    };
  }
  const advice =
    skewMs > 0
      ? 'Set its clock, or positions will show late.'
      : 'Either it is sending stored reports, or its clock is slow.';
  return { text: `${finding} ${advice}` };
}
