// A phone running Traccar Client.
import { encodeParameters } from '@fleet/protocols/osmand';
import { RefusedError, type DeviceLink, type LinkOptions } from './link';
import { requestUntilAcknowledged } from './retry';

export function openOsmandLink({ url, serial, key }: LinkOptions): DeviceLink {
  const life = new AbortController();
  return {
    async report(reports) {
      for (const report of reports) {
        await requestUntilAcknowledged(life.signal, `${url}/api/osmand/${key}`, {
          method: 'POST',
          headers: { 'content-type': 'application/x-www-form-urlencoded' },
          body: encodeParameters(serial, report),
        });
      }
    },
    raise: () => Promise.reject(new RefusedError('The OsmAnd protocol carries no safety alarms')),
    close: () => life.abort(),
  };
}
