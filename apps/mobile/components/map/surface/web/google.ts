// Google's Map Tiles API: a session, its tiles, and the logo and copyright line that its terms ask for.
import { type BaseMap, GOOGLE_LOGO_URL } from '@fleet/core/basemap';
import { DAY, SECOND } from '@fleet/core/common';
import { wrapLon } from '@fleet/core/tracking';
import { getLocales } from 'expo-localization';
import * as L from 'leaflet';
import { z } from 'zod';
import { size } from '@/constants';
import { googleMapStyle, mapZoom } from '@/constants/map';
import { queryClient } from '@/lib/api';
import { asHtml } from './styles';

type GoogleMap = Extract<BaseMap, { kind: 'google' }>;

const sessionSchema = z.object({ session: z.string(), expiry: z.coerce.number() });
const viewportSchema = z.object({ copyright: z.string() });
const refusalSchema = z.object({ error: z.object({ message: z.string() }) });

/** Keys and tile servers are often limited to a site, which they know by the referrer. */
export const referrerPolicy = 'strict-origin';

async function ask(url: string, body?: object): Promise<unknown> {
  const post = { method: 'POST', headers: { 'Content-Type': 'application/json' } };
  const answer = await fetch(url, {
    referrerPolicy,
    ...(body && { ...post, body: JSON.stringify(body) }),
  });
  const json: unknown = await answer.json();
  if (answer.ok) return json;
  throw new Error(refusalSchema.safeParse(json).data?.error.message ?? `Status ${answer.status}`);
}

/** One session serves every map in the app until a day before it expires. */
function openSession({ url, apiKey }: GoogleMap) {
  const [{ languageTag, regionCode }] = getLocales();
  const options = { mapType: 'roadmap', language: languageTag, region: regionCode ?? 'US' };
  return queryClient.fetchQuery({
    queryKey: ['google-session', url, apiKey],
    queryFn: async () =>
      sessionSchema.parse(
        await ask(`${url}/v1/createSession?key=${apiKey}`, { ...options, styles: googleMapStyle }),
      ),
    staleTime: ({ state }) => (state.data?.expiry ?? 0) * SECOND - DAY - state.dataUpdatedAt,
  });
}

function viewportQuery(map: L.Map) {
  const bounds = map.getBounds();
  const isWholeWorld = bounds.getEast() - bounds.getWest() >= 360;
  const within = (limit: number, value: number) => Math.max(-limit, Math.min(limit, value));
  return new URLSearchParams({
    zoom: `${Math.round(map.getZoom())}`,
    north: `${within(89.9, bounds.getNorth())}`,
    south: `${within(89.9, bounds.getSouth())}`,
    east: `${within(179.999, isWholeWorld ? 180 : wrapLon(bounds.getEast()))}`,
    west: `${within(179.999, isWholeWorld ? -180 : wrapLon(bounds.getWest()))}`,
  });
}

export async function googleLayer(map: L.Map, settings: GoogleMap): Promise<L.GridLayer> {
  const { url, apiKey } = settings;
  const credentials = async () =>
    `session=${encodeURIComponent((await openSession(settings)).session)}&key=${apiKey}`;
  const tilesWith = (query: string) => `${url}/v1/2dtiles/{z}/{x}/{y}?${query}`;
  // Only the tiles in view are fetched, and none while the map is moving.
  const layer = L.tileLayer(tilesWith(await credentials()), {
    referrerPolicy,
    maxZoom: mapZoom.most,
    updateWhenIdle: true,
    updateWhenZooming: false,
  });
  const logo = new L.Control({ position: 'bottomleft' });
  logo.onAdd = () =>
    Object.assign(new Image(), {
      src: GOOGLE_LOGO_URL,
      alt: 'Google Maps',
      height: size.iconLarge,
    });

  return layer.on('add', () => {
    let credit = '';
    async function renew() {
      const query = await credentials();
      layer.setUrl(tilesWith(query));
      const viewport = await ask(`${url}/tile/v1/viewport?${query}&${viewportQuery(map)}`);
      if (!map.hasLayer(layer)) return;
      map.attributionControl.removeAttribution(credit);
      credit = asHtml(viewportSchema.parse(viewport).copyright);
      map.attributionControl.addAttribution(credit);
    }
    const onMove = () => void renew().catch(() => layer.fire('tileerror'));
    logo.addTo(map);
    map.on('moveend', onMove);
    onMove();
    layer.once('remove', () => {
      logo.remove();
      map.off('moveend', onMove).attributionControl.removeAttribution(credit);
    });
  });
}
