// Alderwick, the invented town that simulated vehicles drive in.
export { townSketch } from './drawing';
export { type Random, seededRandom } from './random';
export { type Site, townCustomers, townDepots, townSites } from './sites';
export type { Junction, RoadClass } from './streets';
export { between, lengthBetween, type Point, toLatLon, TOWN_CENTER, TOWN_NAME } from './terrain';
