// Finds the device that a footage connection names.
import { serialsOf } from '@fleet/protocols/jt808';
import type { Fleet } from '@fleet/server/fleet';

export async function deviceOfPhone({ devices }: Fleet, phone: string) {
  for (const serial of serialsOf(phone)) {
    const device = await devices.bySerial(serial);
    if (device?.protocol === 'jt808') return device;
  }
  return undefined;
}
