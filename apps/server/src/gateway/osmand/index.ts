// The OsmAnd / Traccar Client route, which makes any phone a tracker.
import { text } from 'node:stream/consumers';
import { defineRoute } from '@fleet/core/common';
import { decodeRequest } from '@fleet/protocols/osmand';
import { ApiError, tooFast, type RouteContext } from '@fleet/server/platform';
import { z } from 'zod';
import type { GatewayFeatures } from '../features';

const asQuery = defineRoute({
  method: 'GET',
  path: '/osmand/:key',
  summary: 'Report a position in the OsmAnd protocol; the device key in the path needs no header',
  access: 'device',
  params: z.object({ key: z.string() }),
  response: z.object({ stored: z.number(), duplicates: z.number(), discarded: z.number() }),
});
const asBody = defineRoute({ ...asQuery, method: 'POST', upload: { maxBytes: 1024 * 1024 } });

export function serveOsmand({ platform: { http, clock }, fleet, tracking }: GatewayFeatures): void {
  // These clients can be given a URL and nothing else.
  http.app.addHook<{ Params: { key: string } }>('onRequest', (request, _reply, done) => {
    if (request.routeOptions.url === `/api${asQuery.path}`) {
      request.headers.authorization = `Bearer ${request.params.key}`;
    }
    done();
  });

  async function receive(
    { device, request }: Pick<RouteContext<typeof asQuery>, 'device' | 'request'>,
    body: string,
  ) {
    const query = /\?(.*)/.exec(request.url)?.[1] ?? '';
    const message = decodeRequest(
      { query, body },
      { now: clock.now(), speedUnit: device.speedUnit },
    );
    if (!message?.deviceId) {
      const fault = message ? 'has no device identifier. Add id= to the URL' : 'is not valid JSON';
      fleet.devices.noteTrouble(device, `A report was refused: it ${fault}.`);
      throw new ApiError(400, 'bad_request', `The report ${fault}`);
    }
    if (tracking.isBusy(device)) throw tooFast('The server is catching up. Send it again shortly.');
    // A discarded position still gets a 200, or the phone would resend it and never send the next.
    return tracking.ingest(device, message.reports);
  }

  http.route(asQuery, (context) => receive(context, ''));
  http.route(asBody, async (context) => receive(context, await text(context.body)));
}
