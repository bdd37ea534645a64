// The map's colors, sizes and timings.
import type { SketchKind } from '@fleet/core/basemap';
import { colors } from './colors';

export const mapColors = {
  land: '#1b120c',
  sea: '#0d1b24',
  border: '#5d4a37',
  grid: 'rgba(255,255,255,0.05)',
  halo: 'rgba(18,9,5,0.86)',
  darkenFilter: 'invert(1) hue-rotate(180deg) brightness(0.8) sepia(0.25)',
} as const;

export const sketchLooks: Record<SketchKind, { color: string; widthM?: number; minZoom?: number }> =
  {
    block: { color: '#241911' },
    building: { color: '#33251a', minZoom: 14 },
    park: { color: '#1b2616' },
    water: { color: '#112733' },
    street: { color: '#403124', widthM: 11, minZoom: 12 },
    avenue: { color: '#5a4530', widthM: 19 },
    highway: { color: '#7a5c38', widthM: 30 },
    district: { color: colors.muted },
    town: { color: colors.text },
  };

/** Google's style rules, for the phone and for the Map Tiles API. */
export const googleMapStyle = [
  { elementType: 'geometry', stylers: [{ color: mapColors.land }] },
  { elementType: 'labels.text.fill', stylers: [{ color: colors.muted }] },
  { elementType: 'labels.text.stroke', stylers: [{ color: colors.screen }] },
  { elementType: 'labels.icon', stylers: [{ visibility: 'off' }] },
  ...Object.entries({
    administrative: mapColors.border,
    'poi.park': sketchLooks.park.color,
    road: sketchLooks.street.color,
    'road.arterial': sketchLooks.avenue.color,
    'road.highway': sketchLooks.highway.color,
    water: sketchLooks.water.color,
  }).map(([featureType, color]) => ({
    featureType,
    elementType: 'geometry',
    stylers: [{ color }],
  })),
];

/** Slowest first. Each band starts at a round figure in the organization's unit. */
export const speedBands = [
  { km: 0, mi: 0, color: colors.info },
  { km: 30, mi: 20, color: colors.good },
  { km: 60, mi: 40, color: colors.warning },
  { km: 90, mi: 60, color: colors.critical },
] as const;

export const mapSize = {
  tile: 256,
  route: 4,
  casing: 7,
  thinRoute: 2,
  dash: [6, 8],
  caption: 140,
  fitMargin: 44,
  /** Markers nearer than this merge; a crowded map merges from farther. */
  cluster: 26,
  crowdedCluster: 72,
  small: 220,
  card: 300,
  panel: 400,
  speedChart: 56,
  deskSpeedChart: 84,
} as const;

export const mapOpacity = { area: 0.08, selectedArea: 0.2, chart: 0.28 } as const;

export const mapZoom = { least: 2, places: 14.25, vehicle: 15, huddle: 17.5, most: 20 } as const;

export const mapMs = { glide: 2000, snapshot: 300, replayFrame: 50, labelCheck: 400 } as const;
