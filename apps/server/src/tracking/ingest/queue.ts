// Reports waiting for a commit. Organizations take turns, and so do the devices within each.
export interface Parcel {
  orgId: number;
  deviceId: string;
  size: number;
}

/** How many reports one device may put in a commit before the next has its turn. */
const TURN = 200;

export class FairQueue<Item extends Parcel> {
  /** Reports waiting in all. */
  size = 0;
  readonly #orgs = new Map<number, { size: number; devices: Map<string, Line<Item>> }>();

  /** Lined up only when there is more than one commit can take. */
  readonly #arrivals: Item[] = [];

  push(item: Item) {
    this.#arrivals.push(item);
    this.size += item.size;
  }

  #lineUp() {
    for (const item of this.#arrivals.splice(0)) {
      const org = this.#orgs.get(item.orgId) ?? { size: 0, devices: new Map<string, Line<Item>>() };
      const line = org.devices.get(item.deviceId) ?? { size: 0, items: [] };
      this.#orgs.set(item.orgId, org);
      org.devices.set(item.deviceId, line);
      line.items.push(item);
      line.size += item.size;
      org.size += item.size;
    }
  }

  waiting(orgId: number, deviceId: string) {
    this.#lineUp();
    const org = this.#orgs.get(orgId);
    return { org: org?.size ?? 0, device: org?.devices.get(deviceId)?.size ?? 0 };
  }

  /** Stops once it has `reports`, or after `turns`. Whoever was served goes to the back. */
  take({ reports, turns }: { reports: number; turns: number }): Item[] {
    if (this.#orgs.size === 0 && this.size <= reports && this.#arrivals.length <= turns) {
      this.size = 0;
      return this.#arrivals.splice(0);
    }
    this.#lineUp();
    const taken: Item[] = [];
    const goal = this.size - reports;
    const cursors = new Map<number, Iterator<[string, Line<Item>], undefined>>();
    // A Map's iterator also visits entries that were moved to its end, which makes the rounds.
    for (const [orgId, org] of this.#orgs) {
      if (this.size <= goal || turns-- <= 0) break;
      const cursor = cursors.get(orgId) ?? org.devices.entries();
      cursors.set(orgId, cursor);
      const [deviceId, line] = cursor.next().value ?? [];
      if (deviceId === undefined || !line) break;
      let size = 0;
      let count = 0;
      for (let item; size < TURN && (item = line.items[count]); count++) size += item.size;
      taken.push(...line.items.splice(0, count));
      line.size -= size;
      org.size -= size;
      this.size -= size;
      org.devices.delete(deviceId);
      if (line.items.length > 0) org.devices.set(deviceId, line);
      this.#orgs.delete(orgId);
      if (org.devices.size > 0) this.#orgs.set(orgId, org);
    }
    return taken;
  }
}

interface Line<Item> {
  size: number;
  items: Item[];
}
