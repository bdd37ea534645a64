// What a map shows and reports, the same for Leaflet in a browser and Google Maps on a phone.
import type { Severity } from '@fleet/core/common';
import type { Box, PlaceShape, Point, VehicleState } from '@fleet/core/tracking';

export interface VehicleLook {
  state: VehicleState;
  heading: number;
  flagged?: boolean;
}

export type PinLook =
  | ({ kind: 'vehicle' } & VehicleLook)
  | { kind: 'cluster'; counts: Partial<Record<VehicleState, number>> }
  | { kind: 'stop'; number: number }
  | { kind: 'event'; severity: Severity }
  /** A point that can be dragged. */
  | { kind: 'handle' }
  /** A caption alone. */
  | { kind: 'name' };

export interface MapPin extends Point {
  id: string;
  look: PinLook;
  /** What a screen reader says. */
  label: string;
  caption?: string;
  selected?: boolean;
  /** Slides to a new position, and does not jump. */
  glides?: boolean;
  onPress?: () => void;
  onDrag?: (to: Point) => void;
}

export interface MapLine {
  points: readonly Point[];
  /** One color, or one for each point: that of the stretch which ends there. */
  color: string | readonly string[];
  style?: 'thin' | 'dashed';
}

export interface MapArea {
  shape: PlaceShape;
  selected?: boolean;
}

export type CameraMove =
  | { fit: Box }
  /** Zooms in to `zoom`, but never out. */
  | { center: Point; zoom?: number; glides?: boolean }
  | { zoomBy: number };

export interface MapViewport {
  box: Box;
  zoom: number;
}

/** How much of the map other things cover. */
export interface MapInsets {
  top?: number;
  bottom?: number;
  left?: number;
}

export interface MapSurfaceProps {
  label: string;
  pins?: readonly MapPin[];
  /** Lines and areas are drawn again whenever the array is a new one. */
  lines?: readonly MapLine[];
  areas?: readonly MapArea[];
  /** Each new object moves the camera once. */
  camera?: CameraMove;
  insets?: MapInsets;
  /** Inside a scrolling page, the map leaves scrolling to the page. */
  embedded?: boolean;
  onViewport?: (viewport: MapViewport) => void;
  onPress?: (point: Point) => void;
  onUserPan?: () => void;
}

const layers = { name: 0, stop: 1, event: 2, cluster: 3, vehicle: 4, handle: 5 };

export const pinLayer = (pin: MapPin) => layers[pin.look.kind] + (pin.selected ? 3 : 0);
