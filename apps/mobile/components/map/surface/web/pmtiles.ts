// Draws a PMTiles file: pictures as they are, and vector tiles in Protomaps' dark style.
import type { BaseMap } from '@fleet/core/basemap';
import type * as L from 'leaflet';
import { leafletRasterLayer, PMTiles } from 'pmtiles';
import { leafletLayer } from 'protomaps-leaflet';
import { mapZoom } from '@/constants/map';
import { asHtml } from './styles';

export async function pmtilesLayer(file: Extract<BaseMap, { kind: 'pmtiles' }>) {
  const archive = new PMTiles(file.url);
  const { attribution } = ((await archive.getMetadata()) ?? {}) as { attribution?: string };
  const credit = new DOMParser().parseFromString(attribution ?? '', 'text/html').body.textContent;
  const options = { attribution: asHtml(credit), maxZoom: mapZoom.most };
  const layer: unknown = file.vector
    ? leafletLayer({ ...options, url: archive, flavor: 'dark', maxDataZoom: file.maxZoom })
    : leafletRasterLayer(archive, { ...options, maxNativeZoom: file.maxZoom });
  return layer as L.GridLayer;
}
