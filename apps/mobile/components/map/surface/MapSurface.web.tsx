// The map in a browser: Leaflet, with lines on a canvas and markers that a keyboard can reach.
import 'leaflet/dist/leaflet.css';
import * as L from 'leaflet';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { Banner } from '@/components/ui';
import { size, space } from '@/constants';
import { mapZoom } from '@/constants/map';
import { useOrg } from '@/lib/session';
import type { CameraMove, MapSurfaceProps } from './scene';
import { moveCamera } from './web/camera';
import { createPinLayer, fromLeaflet } from './web/pins';
import { areaLayers, lineLayers } from './web/shapes';
import { leafletStyles } from './web/styles';
import { useBaseLayer } from './web/useBaseLayer';

function openMap(element: HTMLElement, embedded?: boolean) {
  const map = L.map(element, {
    center: [25, 0],
    zoom: mapZoom.least,
    minZoom: mapZoom.least,
    maxZoom: mapZoom.most,
    zoomSnap: 0.25,
    zoomControl: false,
    trackResize: false,
    worldCopyJump: true,
    renderer: L.canvas({ padding: 0.25 }),
    scrollWheelZoom: !embedded,
    dragging: !(embedded && L.Browser.mobile),
  });
  map.attributionControl.setPrefix(false);
  return { map, pinLayer: createPinLayer(map) };
}

function useLayers<Item>(
  map: L.Map | undefined,
  toLayers: (items: readonly Item[], near: number) => L.Layer[],
  items: readonly Item[] | undefined,
  meridian: number,
) {
  useEffect(() => {
    if (!map || !items) return;
    const group = L.layerGroup(toLayers(items, meridian)).addTo(map);
    return () => void group.remove();
  }, [map, toLayers, items, meridian]);
}

export function MapSurface(props: MapSurfaceProps) {
  const { label, pins, lines, areas, camera, insets, embedded } = props;
  const { unit } = useOrg();
  const element = useRef<HTMLDivElement>(null);
  const [{ map, pinLayer }, setOpened] = useState<Partial<ReturnType<typeof openMap>>>({});
  // The world repeats sideways; everything is drawn on the copy around this meridian.
  const [meridian, setMeridian] = useState(0);
  // A screen behind another has no size, and a camera cannot fit anything into that.
  const [hasSize, setHasSize] = useState(false);
  const lastMove = useRef<CameraMove>(undefined);
  // A fit is repeated when a banner comes to cover it, until the user takes the map over.
  const holdsFit = useRef(false);
  const takeOver = () => (holdsFit.current = false);

  const onMoved = useEffectEvent((moved: L.Map) => {
    const view = moved.getBounds();
    setMeridian(Math.round(moved.getCenter().lng / 90) * 90);
    props.onViewport?.({
      zoom: moved.getZoom(),
      box: {
        south: view.getSouth(),
        north: view.getNorth(),
        west: view.getWest(),
        east: view.getEast(),
      },
    });
  });
  const onPress = useEffectEvent((at: L.LatLng) => props.onPress?.(fromLeaflet(at)));
  const onUserPan = useEffectEvent(() => props.onUserPan?.());
  const move = useEffectEvent((on: L.Map, to: CameraMove) => moveCamera(on, to, insets));

  useEffect(() => {
    const opened = openMap(element.current!, embedded);
    opened.map
      .on('moveend', () => onMoved(opened.map))
      .on('click', ({ latlng }) => onPress(latlng))
      .on('dragstart', () => onUserPan());
    const observer = new ResizeObserver(([entry]) => {
      const isShown = Boolean(entry?.contentRect.height);
      if (isShown) opened.map.invalidateSize();
      setHasSize(isShown);
      setOpened(opened);
    });
    observer.observe(element.current!);
    return () => {
      observer.disconnect();
      // After the other effects have taken their layers off, and any zoom has run its course.
      setTimeout(() => opened.map.remove(), 300);
    };
  }, [embedded]);

  useEffect(() => {
    if (!map || !hasSize || !camera || (camera === lastMove.current && !holdsFit.current)) return;
    lastMove.current = camera;
    holdsFit.current = 'fit' in camera;
    move(map, camera);
  }, [map, hasSize, camera, insets?.top]);

  useEffect(() => {
    const scale =
      map && L.control.scale({ metric: unit === 'km', imperial: unit === 'mi' }).addTo(map);
    return () => void scale?.remove();
  }, [map, unit]);

  const problem = useBaseLayer(map);
  useLayers(map, areaLayers, areas, meridian);
  useLayers(map, lineLayers, lines, meridian);
  useEffect(() => pinLayer?.show(pins ?? []), [pinLayer, pins]);
  useEffect(() => pinLayer?.rewrap(), [pinLayer, meridian]);

  const covered = insets?.bottom ?? 0;
  return (
    <>
      <style href="fleet-map" precedence="default">
        {leafletStyles}
      </style>
      <div
        role="group"
        aria-label={label}
        onPointerDownCapture={takeOver}
        onWheelCapture={takeOver}
        onKeyDownCapture={takeOver}
        style={{ position: 'absolute', inset: 0, ...{ '--covered': `${covered}px` } }}
      >
        <div ref={element} className="fleet-map" role="application" aria-label="Map" />
      </div>
      {problem && (
        <div
          style={{
            position: 'absolute',
            left: space.gap,
            right: size.header,
            bottom: covered + size.touch,
            maxWidth: size.dialog,
          }}
        >
          <Banner tone="warning" text={problem} />
        </div>
      )}
    </>
  );
}
