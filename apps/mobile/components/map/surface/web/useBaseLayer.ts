// Puts the organization's base map under a Leaflet map, and says so when it does not load.
import type { BaseMap } from '@fleet/core/basemap';
import * as L from 'leaflet';
import { useEffect, useState } from 'react';
import { mapZoom } from '@/constants/map';
import { useBaseMap, useSketch } from '@/lib/hooks/baseMap';
import { useOnline } from '@/lib/online';
import { showBackdrop } from './backdrop';
import { googleLayer, referrerPolicy } from './google';
import { asHtml } from './styles';

/** Most tile servers stop here; closer in, their last tiles are enlarged. */
const LAST_TILE_ZOOM = 18;

async function layerFor(map: L.Map, choice: Exclude<BaseMap, { kind: 'none' }>) {
  if (choice.kind === 'google') return googleLayer(map, choice);
  if (choice.kind === 'pmtiles') return (await import('./pmtiles')).pmtilesLayer(choice);
  return L.tileLayer(choice.url, {
    referrerPolicy,
    attribution: asHtml(choice.credit),
    className: choice.darken ? 'fleet-map-darkened' : '',
    maxNativeZoom: LAST_TILE_ZOOM,
    maxZoom: mapZoom.most,
  });
}

export function useBaseLayer(map: L.Map | undefined): string | undefined {
  const { data: choice, isError } = useBaseMap();
  const online = useOnline();
  const isBare = choice ? choice.kind === 'none' : isError;
  const sketch = useSketch(choice).data;
  const [problem, setProblem] = useState<{ of: BaseMap; text?: string }>();

  useEffect(() => (map && isBare ? showBackdrop(map, sketch) : undefined), [map, isBare, sketch]);

  useEffect(() => {
    if (!map || !choice || choice.kind === 'none') return;
    let shown: L.GridLayer | undefined;
    let isCurrent = true;
    let hasLoaded = false;
    const say = (text?: string) => isCurrent && setProblem({ of: choice, text });
    layerFor(map, choice).then(
      (layer) => {
        if (!isCurrent) return;
        // A server that covers one region refuses the rest, so one good tile is proof enough.
        layer.on('tileerror', () => hasLoaded || say('its server sent no tiles.'));
        layer.once('tileload', () => {
          hasLoaded = true;
          say();
        });
        shown = layer.addTo(map);
      },
      (error: Error) => say(error.message),
    );
    return () => {
      isCurrent = false;
      shown?.remove();
    };
  }, [map, choice]);

  const text = online && problem?.of === choice ? problem?.text : undefined;
  return text && `The base map did not load: ${text}`;
}
