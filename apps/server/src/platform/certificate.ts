// The TLS certificate, reloaded into every listener when its files change.
import { readFileSync, unwatchFile, watchFile } from 'node:fs';
import { createSecureContext, type Server } from 'node:tls';
import type { Logger } from 'pino';
import { OperatorError } from './errors';
import type { Lifecycle } from './lifecycle';

export function watchCertificate(
  files: { certFile: string; keyFile: string },
  lifecycle: Lifecycle,
  log: Logger,
) {
  function load() {
    try {
      const pair = { cert: readFileSync(files.certFile), key: readFileSync(files.keyFile) };
      return { pair, context: createSecureContext(pair) };
    } catch (error) {
      throw new OperatorError(`FLEET_TLS_CERT and FLEET_TLS_KEY cannot be used: ${String(error)}`);
    }
  }
  let current = load();
  const servers = new Set<Pick<Server, 'setSecureContext'>>();

  function reload() {
    try {
      current = load();
      for (const server of servers) server.setSecureContext(current.pair);
      log.info('Loaded the new TLS certificate');
    } catch (error) {
      // Normal for a moment: the two files are replaced one after the other.
      log.warn({ err: error }, 'Keeping the current TLS certificate');
    }
  }
  for (const file of [files.certFile, files.keyFile]) {
    watchFile(file, { interval: 1000, persistent: false }, reload);
    lifecycle.onStop(() => unwatchFile(file, reload));
  }

  return {
    options: () => current.pair,
    secureContext: () => current.context,
    keepFresh: (server: Pick<Server, 'setSecureContext'>) => void servers.add(server),
  };
}
export type Certificate = ReturnType<typeof watchCertificate>;
