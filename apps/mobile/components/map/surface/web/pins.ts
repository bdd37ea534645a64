// Keeps Leaflet's markers in step with a list of pins, touching only what changed.
import { type Point, unwrapLon, wrapLon } from '@fleet/core/tracking';
import * as L from 'leaflet';
import { size } from '@/constants';
import { createGlider } from '../glide';
import { pinArt } from '../pinArt';
import { type MapPin, pinLayer } from '../scene';
import { textElement } from './styles';

/** Leaflet orders markers by their height on screen, which this outweighs. */
const LAYER_STEP = 10_000;

const icon = L.divIcon({ className: 'fleet-map-pin', iconSize: [size.touch, size.touch] });

export const fromLeaflet = ({ lat, lng }: L.LatLng): Point => ({ lat, lon: wrapLon(lng) });

/** The copy of the point, on a map that repeats sideways, that is nearest the view. */
export const toLeaflet = (map: L.Map, { lat, lon }: Point) =>
  L.latLng(lat, unwrapLon(lon, map.getCenter().lng));

export const prefersStillness = () => matchMedia('(prefers-reduced-motion: reduce)').matches;

function addPin(map: L.Map, first: MapPin) {
  let pin = first;
  let drawn = '';
  let isDragged = false;
  const interactive = Boolean(pin.onPress ?? pin.onDrag);
  const marker = L.marker(toLeaflet(map, pin), {
    icon,
    interactive,
    keyboard: Boolean(pin.onPress),
    draggable: Boolean(pin.onDrag),
    autoPanOnFocus: false,
  })
    .on('click', () => pin.onPress?.())
    .on('keypress', ({ originalEvent: { key } }) => ['Enter', ' '].includes(key) && pin.onPress?.())
    .on('dragstart', () => (isDragged = true))
    .on('dragend', () => {
      isDragged = false;
      // A circle's edge handle goes back to its own place on the circle.
      glider.moveTo(pin);
      place(pin);
    })
    .on('drag', () => pin.onDrag?.(fromLeaflet(marker.getLatLng())))
    .addTo(map);
  const element = marker.getElement()!;
  element.role ??= 'img';

  function place(point: Point) {
    marker.setLatLng(toLeaflet(map, point));
    Object.assign(element.dataset, { lat: point.lat, lon: point.lon });
  }
  const glider = createGlider(pin, place);
  place(pin);

  return {
    rewrap: () => place(glider.shown()),
    update(next: MapPin, mayGlide: boolean) {
      pin = next;
      if (!isDragged) glider.moveTo(pin, mayGlide && pin.glides);
      const art = pinArt(pin);
      const drawing = [art, pin.caption, pin.label].join();
      if (drawing === drawn) return;
      drawn = drawing;
      element.innerHTML = art;
      if (pin.caption) element.append(textElement(pin.caption));
      element.ariaLabel = pin.label;
      if (interactive) element.title = pin.label;
      element.dataset.kind = pin.look.kind;
      if (pin.look.kind === 'vehicle') element.dataset.state = pin.look.state;
      marker.setZIndexOffset(pinLayer(pin) * LAYER_STEP);
    },
    remove() {
      glider.stop();
      marker.remove();
    },
  };
}

export function createPinLayer(map: L.Map) {
  const shown = new Map<string, ReturnType<typeof addPin>>();
  function show(pins: readonly MapPin[]) {
    const wanted = new Set(pins.map((pin) => pin.id));
    for (const [id, marker] of shown) {
      if (wanted.has(id)) continue;
      marker.remove();
      shown.delete(id);
    }
    const mayGlide = !prefersStillness();
    for (const pin of pins) {
      if (!shown.has(pin.id)) shown.set(pin.id, addPin(map, pin));
      shown.get(pin.id)!.update(pin, mayGlide);
    }
  }
  map.on('unload', () => show([]));
  return { show, rewrap: () => shown.forEach((marker) => marker.rewrap()) };
}
