// Device listeners: sockets and HTTP in, neutral records out, commands back.
import type { GatewayFeatures } from './features';
import { serveFootagePorts } from './footage';
import { serveClipUploads } from './http/clips';
import { serveCommandPolls } from './http/commands';
import { serveEventIngest } from './http/events';
import { servePositionIngest } from './http/positions';
import { serveStreamUplinks } from './http/streams';
import { serveJt808 } from './jt808';
import { serveLivePort } from './live';
import { serveOsmand } from './osmand';
import { serveTeltonika } from './teltonika';

export function createGateway(features: GatewayFeatures): void {
  serveFootagePorts(features);
  serveClipUploads(features);
  serveCommandPolls(features);
  serveEventIngest(features);
  servePositionIngest(features);
  serveStreamUplinks(features);
  serveJt808(features);
  serveLivePort(features);
  serveOsmand(features);
  serveTeltonika(features);
}
