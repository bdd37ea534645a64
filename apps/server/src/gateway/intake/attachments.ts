// Ties each connected device to its one connection, and keeps that in step with an admin's changes.
import { type KnownDevice, oneForEachDevice } from '@fleet/server/fleet';
import { LRUCache } from 'lru-cache';
import type { GatewayFeatures } from '../features';
import type { DeviceConnection } from '../tcp';
import { Onsets } from './onsets';

export interface Attachment {
  /** The device as it is set up now. Undefined once removed or reset; its connection then closes. */
  device: KnownDevice | undefined;
  /** Set while `device` is being read anew: await it first. */
  reloading: Promise<void> | undefined;
  /** Outlives the connection, since an alarm can too. */
  onsets: Onsets;
  detach(): void;
}

export function createAttachments({ platform, fleet }: GatewayFeatures) {
  const attached = new Map<string, { connection: DeviceConnection; refresh(): void }>();
  const onsetsByDevice = new LRUCache<string, Onsets>(oneForEachDevice);
  platform.bus.subscribe('deviceChanged', ({ deviceId }) => attached.get(deviceId)?.refresh());
  platform.bus.onResync(() => attached.forEach(({ refresh }) => refresh()));

  return function attach(device: KnownDevice, connection: DeviceConnection): Attachment {
    const { id, serial, protocol, keyHash } = device;
    async function reload(earlier: Promise<void> | undefined) {
      await earlier;
      // If the database is away, the device comes back later like any other.
      const now = await fleet.devices.byId(id).catch(() => undefined);
      const isSame = now?.serial === serial && now.protocol === protocol && now.keyHash === keyHash;
      attachment.device = isSame ? now : undefined;
      if (!isSame) connection.close();
    }
    function refresh() {
      const reloading = reload(attachment.reloading).then(() => {
        if (attachment.reloading === reloading) attachment.reloading = undefined;
      });
      attachment.reloading = reloading;
    }

    connection.identified();
    // A device that connects anew has lost its old connection, whether or not we have noticed.
    attached.get(id)?.connection.close();
    attached.set(id, { connection, refresh });
    const disconnected = fleet.devices.connected(device);
    const onsets = onsetsByDevice.get(id) ?? new Onsets();
    onsetsByDevice.set(id, onsets);

    const attachment: Attachment = {
      device,
      reloading: undefined,
      onsets,
      detach() {
        if (attached.get(id)?.connection !== connection) return;
        attached.delete(id);
        disconnected();
      },
    };
    // It may have changed since it was looked up.
    refresh();
    return attachment;
  };
}
