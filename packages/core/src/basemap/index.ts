// What the web map draws beneath the vehicles, as the organization's admin has chosen.
import { z } from 'zod';
import { defineRoute, requiredText } from '../common';

export const GOOGLE_TILES_URL = 'https://tile.googleapis.com';
export const GOOGLE_LOGO_URL =
  'https://maps.gstatic.com/mapfiles/api-3/images/google_white5_hdpi.png';
const MAX_MAP_FILE_BYTES = 4 * 2 ** 30;

const webAddress = requiredText(1000).regex(
  /^https?:\/\/(\{s\}\.)?[a-z\d]([a-z\d.-]*[a-z\d])?(:\d{1,5})?(\/\S*)?$/i,
  { error: 'Use an address that starts with https:// or http://', abort: true },
);

export const googleMapForm = z.object({
  kind: z.literal('google'),
  apiKey: requiredText(200).regex(/^[\w-]*$/, 'Paste the key alone, with no spaces'),
  /** For a proxy in front of Google's Map Tiles API. */
  url: webAddress.default(GOOGLE_TILES_URL),
});

export const tileServerForm = z.object({
  kind: z.literal('tiles'),
  url: webAddress
    .refine(
      (url) => url.includes('{z}') && url.includes('{x}') && /\{-?y\}/.test(url),
      'Include {z}, {x} and {y}, as in https://tiles.example.com/{z}/{x}/{y}.png',
    )
    .refine(
      (url) => !/[{}]/.test(url.replace(/\{([sxyzr]|-y)\}/g, '')),
      'Replace everything in braces but {z}, {x} and {y} with its value',
    ),
  credit: z.string().trim().max(200, 'Use at most 200 characters').default(''),
  /** Turns light tiles dark, to match the app. */
  darken: z.boolean().default(false),
});

const noMap = z.object({ kind: z.literal('none') });

const baseMapForm = z.discriminatedUnion('kind', [noMap, googleMapForm, tileServerForm]);
export type BaseMapForm = z.output<typeof baseMapForm>;

const baseMapSchema = z.discriminatedUnion('kind', [
  noMap.extend({ hasSketch: z.boolean() }),
  googleMapForm,
  tileServerForm,
  z.object({
    kind: z.literal('pmtiles'),
    /** Signed, and read with Range requests. */
    url: z.string(),
    bytes: z.number(),
    vector: z.boolean(),
    maxZoom: z.number(),
  }),
]);
export type BaseMap = z.infer<typeof baseMapSchema>;

const sketchKinds = [
  'block',
  'building',
  'park',
  'water',
  'street',
  'avenue',
  'highway',
  'district',
  'town',
] as const;
export type SketchKind = (typeof sketchKinds)[number];

const position = z.tuple([z.number().min(-180).max(180), z.number().min(-90).max(90)]);

/** A small map as GeoJSON, such as the simulator's town. Points are labels. */
export const sketchSchema = z.object({
  type: z.literal('FeatureCollection'),
  features: z
    .array(
      z.object({
        type: z.literal('Feature'),
        properties: z.object({ kind: z.enum(sketchKinds), name: z.string().max(100).optional() }),
        geometry: z.discriminatedUnion('type', [
          z.object({ type: z.literal('Point'), coordinates: position }),
          z.object({ type: z.literal('MultiLineString'), coordinates: position.array().array() }),
          z.object({
            type: z.literal('MultiPolygon'),
            coordinates: position.array().array().array(),
          }),
        ]),
      }),
    )
    .max(200),
});
export type Sketch = z.infer<typeof sketchSchema>;

const reading = { method: 'GET', access: 'view', reads: ['baseMap'] } as const;
const setting = {
  method: 'PUT',
  access: 'manageOrg',
  response: baseMapSchema,
  changes: ['baseMap'],
} as const;

export const baseMapRoutes = {
  read: defineRoute({
    ...reading,
    path: '/base-map',
    summary: "Read the web map's base map",
    response: baseMapSchema,
  }),
  choose: defineRoute({
    ...setting,
    path: '/base-map',
    summary: 'Choose Google, a tile server or no base map',
    body: baseMapForm,
  }),
  upload: defineRoute({
    ...setting,
    path: '/base-map/file',
    summary: 'Upload a PMTiles file and use it as the base map',
    upload: { maxBytes: MAX_MAP_FILE_BYTES },
  }),
  file: defineRoute({
    method: 'GET',
    path: '/base-map/tiles.pmtiles',
    summary: 'Read the PMTiles file by its signed address, with Range',
    access: 'public',
    query: z.object({ token: z.string().max(500) }),
    download: 'application/vnd.pmtiles',
  }),
  sketch: defineRoute({
    ...reading,
    path: '/base-map/sketch',
    summary: 'Read the GeoJSON that is drawn while no base map is chosen',
    response: sketchSchema,
  }),
  saveSketch: defineRoute({
    ...setting,
    path: '/base-map/sketch',
    summary: 'Set the GeoJSON that is drawn while no base map is chosen',
    body: sketchSchema,
  }),
};
