// The depots and customers that simulated vehicles drive between. All names are invented.
import { alongHighway, type Junction, layStreets, nearestJunction } from './streets';
import { onGround, type Point, toLatLon } from './terrain';

export interface Site {
  name: string;
  kind: 'depot' | 'customer';
  lat: number;
  lon: number;
  /** A circle of this radius holds every parking bay. */
  radiusM: number;
  yard: Point;
  gate: Junction;
}

const depots: [string, Point][] = [
  ['North Depot', { x: -4, y: 10 }],
  ['Riverside Depot', { x: 8, y: -6 }],
];

const customers: [string, Point][] = [
  ['Market Hall', { x: 0, y: 2 }],
  ['Alderwick General Hospital', { x: 5, y: 8 }],
  ['Copperfield Bakery', { x: -3, y: 5 }],
  ['Westgate Retail Park', { x: -12, y: 2 }],
  ['Juniper Primary School', { x: -10, y: 8 }],
  ['Central Station', { x: 4, y: 1 }],
  ['Tannery Lane Builders', { x: -9, y: -7 }],
  ['Southbank Foods', { x: 0, y: -7 }],
  ['Orchard Garden Center', { x: -2, y: -12 }],
  ['Eastfield Pharmacy', { x: 12, y: -2 }],
  ['Kiln Street Print Works', { x: 8, y: 5 }],
  ['Hotel Marigold', { x: -6, y: 1 }],
  ['University Stores', { x: 1, y: 11 }],
  ['Foundry Business Park', { x: 3, y: -10 }],
  ['Airfield Cargo Terminal', alongHighway(0, 9)],
  ['Highmoor Cold Store', alongHighway(1, 8)],
  ['Greystone Quarry', alongHighway(2, 7)],
];

export const junctions = layStreets();

function site(kind: Site['kind'], [name, plan]: [string, Point]): Site {
  const yard = onGround({ x: plan.x + 0.3, y: plan.y + 0.36 });
  const gate = nearestJunction(junctions, onGround(plan));
  return { name, kind, ...toLatLon(yard), radiusM: kind === 'depot' ? 110 : 70, yard, gate };
}

export const townDepots = depots.map((entry) => site('depot', entry));
export const townCustomers = customers.map((entry) => site('customer', entry));
export const townSites = [...townDepots, ...townCustomers];
