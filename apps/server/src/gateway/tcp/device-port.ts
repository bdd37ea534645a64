// Opens a device port for as long as the server runs, with its host, TLS and logging.
import { SECOND } from '@fleet/core/common';
import { explainListenFailure, type Platform } from '@fleet/server/platform';
import { listenForDevices, type ListenerOptions } from './listener';
import { listenOnThread } from './thread/listen';

interface DevicePort extends Pick<ListenerOptions, 'port' | 'limits' | 'open'> {
  /** The setting that the port comes from, named when it cannot be opened. */
  setting: string;
  /** For many small messages. Video has few and large ones, which would only be copied more. */
  hasOwnThread?: boolean;
}

export function serveDevicePort(
  { config, certificate, lifecycle, log }: Platform,
  { setting, hasOwnThread, ...options }: DevicePort,
): void {
  // When the database is away every connection fails alike, and one line a second says enough.
  let quietUntil = 0;
  function onError(error: unknown) {
    if (performance.now() < quietUntil) return;
    quietUntil = performance.now() + SECOND;
    log.error({ err: error, port: options.port }, 'Dropped a device connection');
  }

  lifecycle.onStart(async () => {
    const tls = config.deviceTls ? certificate : undefined;
    const listening = { ...options, host: config.host, onError };
    const opening = hasOwnThread
      ? listenOnThread(listening, tls)
      : listenForDevices({ ...listening, secureContext: tls?.secureContext });
    const listener = await opening.catch(explainListenFailure(setting, options.port));
    lifecycle.onStop(listener.close);
  });
}
