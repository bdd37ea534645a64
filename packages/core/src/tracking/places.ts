// Named circles and polygons, and who visited them.
import { z } from 'zod';
import {
  crudRoutes,
  defineRoute,
  idParams,
  instantSchema,
  pageQuery,
  requiredText,
} from '../common';

const latitude = z.number().min(-90).max(90);
const longitude = z.number().min(-180).max(180);
const radius = z.number('Enter a number').min(10).max(50_000);

export const placeShapeSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('circle'), lat: latitude, lon: longitude, radiusM: radius }),
  z.object({
    kind: z.literal('polygon'),
    points: z
      .array(z.object({ lat: latitude, lon: longitude }))
      .min(3, 'Mark at least three corners')
      .max(200, 'Mark at most 200 corners'),
  }),
]);
export type PlaceShape = z.infer<typeof placeShapeSchema>;

const placeSchema = z.object({ id: z.string(), name: z.string(), shape: placeShapeSchema });
export type Place = z.infer<typeof placeSchema>;

export const placeForm = z.object({ name: requiredText(100), shape: placeShapeSchema });
export type PlaceForm = z.output<typeof placeForm>;

const visitSchema = z.object({
  vehicleId: z.string(),
  vehicleLabel: z.string(),
  driverId: z.string().nullable(),
  driverName: z.string().nullable(),
  /** No earlier than the start of the span asked for. */
  arrivedAt: z.string(),
  /** Null if it was still there when the span ended. */
  leftAt: z.string().nullable(),
  /** It was there already when the span began. */
  wasThere: z.boolean(),
  /** It stopped there, and did not just drive through. */
  stopped: z.boolean(),
});
export type Visit = z.infer<typeof visitSchema>;

export const MAX_VISIT_SPAN_DAYS = 31;
export const MAX_VISITS = 1000;

/** The last seven days when left out. */
const spanQuery = z.object({ from: instantSchema.optional(), to: instantSchema.optional() });
/** `truncated`: there are older visits than the newest 1,000. */
const visitsSchema = z.object({ items: z.array(visitSchema), truncated: z.boolean() });
const numeric = (schema: z.ZodNumber) => z.coerce.number().pipe(schema);

export const placeRoutes = {
  ...crudRoutes({
    path: '/places',
    one: 'a place',
    many: 'places',
    write: 'manageFleet',
    entity: placeSchema,
    filter: pageQuery,
    create: placeForm,
    update: placeForm.partial(),
    reads: ['places'],
    changes: ['places'],
  }),
  visits: defineRoute({
    method: 'GET',
    path: '/places/:id/visits',
    summary: 'List arrivals and departures at a place, newest first',
    access: 'view',
    params: idParams,
    query: spanQuery,
    response: visitsSchema,
    reads: ['places'],
  }),
  whoWasHere: defineRoute({
    method: 'GET',
    path: '/who-was-here',
    summary: 'List the vehicles that came within a radius of a point, newest first',
    access: 'view',
    query: spanQuery.extend({
      lat: numeric(latitude),
      lon: numeric(longitude),
      radiusM: numeric(radius),
    }),
    response: visitsSchema,
  }),
};
