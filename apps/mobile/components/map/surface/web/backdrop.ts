// The map without a base map: bundled coastlines and borders, and a sketch such as the demo's town.
import type { Sketch } from '@fleet/core/basemap';
import type { MultiLineString, Position } from 'geojson';
import * as L from 'leaflet';
import { feature, mesh } from 'topojson-client';
import type { GeometryCollection, Topology } from 'topojson-specification';
import { size } from '@/constants';
import { mapColors, mapMs, mapSize, sketchLooks } from '@/constants/map';
import { isOverSketch } from '@/lib/hooks/baseMap';
import { metersPerPixel } from '../camera';
import { fromLeaflet } from './pins';
import { continuousPath } from './shapes';
import { textElement } from './styles';

type Atlas = Topology<{ countries: GeometryCollection; land: GeometryCollection }>;

/** Closer in than the last of these, their coasts would put harbour towns in the sea. */
const atlases = [
  { upToZoom: 4.5, load: () => import('world-atlas/countries-110m.json') },
  { upToZoom: 10, load: () => import('world-atlas/countries-50m.json') },
];

const ground = { pane: 'tilePane', interactive: false };
const LABELS_FROM_ZOOM = { town: 10, other: 13 };

/** Each path once, and again on the far side of longitude 180 if it comes near that. */
function aroundTheWorld(paths: Position[][]): L.LatLngTuple[][] {
  return paths.flatMap((positions) => {
    const points = positions.map(([lon = 0, lat = 0]) => ({ lat, lon }));
    const path = continuousPath(points, points[0]!.lon);
    const [start, end] = [path[0]!, path.at(-1)!];
    // Antarctica's coast circles the pole.
    if (Math.abs(end[1] - start[1]) > 180) path.push([-90, end[1]], [-90, start[1]]);
    return [-360, 0, 360]
      .filter((shift) => path.some(([, lon]) => Math.abs(lon + shift) < 270))
      .map((shift) => path.map(([lat, lon]): L.LatLngTuple => [lat, lon + shift]));
  });
}

function worldLayer(atlas: Atlas, renderer: L.Renderer): L.Layer {
  const coasts = feature(atlas, atlas.objects.land).features.flatMap(({ geometry }) =>
    geometry.type === 'MultiPolygon' ? geometry.coordinates.flat() : [],
  );
  const borders: MultiLineString = mesh(atlas, atlas.objects.countries, (a, b) => a !== b);
  const look = {
    ...ground,
    renderer,
    color: mapColors.border,
    weight: size.hairline,
    fillOpacity: 1,
  };
  return L.layerGroup([
    L.rectangle(L.latLngBounds([-90, -540], [90, 540]), {
      ...look,
      stroke: false,
      fillColor: mapColors.sea,
    }),
    L.polygon(aroundTheWorld(coasts), { ...look, fillColor: mapColors.land }),
    L.polyline(aroundTheWorld(borders.coordinates), look),
  ]);
}

function sketchLayers({ features }: Sketch, renderer: L.Renderer) {
  return features.map(({ geometry, properties: { kind, name = '' } }) => {
    const { color, widthM, minZoom = LABELS_FROM_ZOOM.town } = sketchLooks[kind];
    const look = { ...ground, renderer, color, fillOpacity: 1 };
    if (geometry.type === 'Point') {
      const className = `fleet-map-label ${kind}`;
      const icon = L.divIcon({ className, html: textElement(name), iconSize: [0, 0] });
      const at = L.GeoJSON.coordsToLatLng(geometry.coordinates);
      const layer = L.marker(at, { icon, pane: 'shadowPane', interactive: false, keyboard: false });
      return { layer, minZoom: LABELS_FROM_ZOOM[kind === 'town' ? kind : 'other'] };
    }
    const isLine = geometry.type === 'MultiLineString';
    const paths = L.GeoJSON.coordsToLatLngs(geometry.coordinates, isLine ? 1 : 2);
    const layer = isLine ? L.polyline(paths, look) : L.polygon(paths, { ...look, stroke: false });
    return { layer, minZoom, widthM };
  });
}

function boundsOf(element: Element) {
  const { left, top, right, bottom } = element.getBoundingClientRect();
  return L.bounds([left, top], [right, bottom]);
}

/** A town's or a district's name gives way to the markers and captions over it. */
function hideCoveredLabels(map: L.Map) {
  const all = (selector: string) => [...map.getContainer().querySelectorAll(selector)];
  const covers = all('.fleet-map-pin svg > *, .fleet-map-pin span').map(boundsOf);
  for (const label of all('.fleet-map-label span')) {
    const bounds = boundsOf(label);
    label.classList.toggle(
      'covered',
      covers.some((cover) => cover.overlaps(bounds)),
    );
  }
}

/** Draws until the result is called. */
export function showBackdrop(map: L.Map, sketch?: Sketch) {
  const renderer = L.canvas({ pane: 'tilePane', padding: 0.25 });
  const drawn = L.layerGroup().addTo(map);
  const parts = sketch ? sketchLayers(sketch, renderer) : [];
  // With nothing else in view, a grid shows that the map moves.
  const grid = L.gridLayer({ className: 'fleet-map-grid', tileSize: mapSize.tile / 2 });
  const worlds = new Map<unknown, Promise<L.Layer>>();
  let turn = 0;

  async function draw() {
    const thisTurn = ++turn;
    const zoom = map.getZoom();
    const atlas = atlases.find(({ upToZoom }) => zoom <= upToZoom);
    const scale = metersPerPixel(map.getCenter().lat, zoom);
    const layers: L.Layer[] =
      atlas || isOverSketch(sketch, fromLeaflet(map.getCenter())) ? [] : [grid];
    if (atlas) {
      if (!worlds.has(atlas)) {
        const loading = atlas.load().then((file) => file.default as unknown as Atlas);
        worlds.set(
          atlas,
          loading.then((file) => worldLayer(file, renderer)),
        );
      }
      // Offline, the atlas may not load; the next zoom tries again.
      layers.push(await worlds.get(atlas)!.catch(() => (worlds.delete(atlas), grid)));
      if (thisTurn !== turn) return;
    }
    for (const { layer, minZoom, widthM } of parts) {
      if (zoom <= minZoom) continue;
      layers.push(layer);
      if (widthM) layer.setStyle({ weight: Math.max(size.hairline, widthM / scale) });
    }
    drawn.clearLayers();
    layers.forEach((layer) => drawn.addLayer(layer));
  }

  map.on('zoomend', draw);
  void draw();
  // Markers glide, so no one event says when a name is covered.
  const timer = sketch && setInterval(() => hideCoveredLabels(map), mapMs.labelCheck);
  return () => {
    clearInterval(timer);
    turn++;
    map.off('zoomend', draw);
    drawn.remove();
    renderer.remove();
  };
}
