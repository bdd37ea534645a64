// Simulated devices' connections to the server, one kind per protocol.
import type { DeviceProtocol } from '@fleet/core/fleet';
import { openHttpLink } from './http';
import { openJt808Link } from './jt808';
import type { DeviceLink, LinkOptions } from './link';
import { openOsmandLink } from './osmand';
import { openTeltonikaLink } from './teltonika';

export * from './link';
export { dial } from './socket';

const openers = {
  http: openHttpLink,
  osmand: openOsmandLink,
  jt808: openJt808Link,
  teltonika: openTeltonikaLink,
};

export const openLink = (protocol: DeviceProtocol, options: LinkOptions): DeviceLink =>
  openers[protocol](options);
