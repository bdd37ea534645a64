// One working day: warm up at the depot, a round of deliveries with a break, and home.
import { HOUR, MINUTE, SECOND } from '@fleet/core/common';
import { type Random, type Site, townCustomers } from '../town';
import { type Drive, driveBetween } from './drive';

export type Activity = { from: number; to: number } & (
  { kind: 'drive'; drive: Drive } | { kind: 'idle' | 'park'; site: Site }
);

export interface Habits {
  depot: Site;
  /** 1 drives at the roads' usual speeds. */
  pace: number;
  shiftHours: number;
  /** How often the engine is left running at a customer's. */
  idling: number;
}

export function planShift(habits: Habits, start: number, random: Random): Activity[] {
  const activities: Activity[] = [];
  let now = start;
  let site = habits.depot;
  const span = (ms: number) => ({ from: now, to: (now += Math.round(ms)) });
  const stay = (kind: 'idle' | 'park', low: number, high: number) =>
    activities.push({ kind, site, ...span(random.between(low, high) * MINUTE) });
  const driveTo = (next: Site) => {
    const drive = driveBetween(site, next, random.pick([0, 1, 2]));
    activities.push({ kind: 'drive', drive, ...span((drive.seconds / habits.pace) * SECOND) });
    site = next;
  };

  const end = start + habits.shiftHours * random.between(0.9, 1.05) * HOUR;
  let breakAt = (start + end) / 2;
  stay('idle', 2, 6);
  while (now < end) {
    // Of three candidates the farthest wins, which keeps vehicles on the road.
    const [next] = [0, 1, 2]
      .map(() => random.pick(townCustomers.filter((customer) => customer !== site)))
      .sort((a, b) => driveBetween(site, b, 0).seconds - driveBetween(site, a, 0).seconds);
    driveTo(next!);
    if (now > breakAt) {
      breakAt = Infinity;
      stay('park', 30, 45);
    } else if (random.chance(habits.idling)) stay('idle', 6, 11);
    else {
      stay('park', 4, 12);
      stay('idle', 0.3, 1);
    }
  }
  driveTo(habits.depot);
  return activities;
}
