// Writes the reports of an invented journey, for tests and benchmarks.
import { SECOND } from '../common';
import type { PositionReport } from '../devices';
import { displace, type Point } from '../tracking';

export class Journey {
  readonly reports: PositionReport[] = [];
  ts: number;
  at: Point;
  everyS: number;

  constructor(start: number | string, { at = { lat: 48.2, lon: 11.5 }, everyS = 10 } = {}) {
    this.ts = new Date(start).getTime();
    this.at = at;
    this.everyS = everyS;
  }

  #report(speedKmh: number, ignition: boolean, heading = 0) {
    this.reports.push({ ts: this.ts, ...this.at, speedKmh, heading, ignition });
  }

  /** Reports at the start and after every interval, so the distance is exactly speed by time. */
  drive(minutes: number, speedKmh = 60, heading = 90) {
    const meters = (speedKmh / 3.6) * this.everyS;
    const angle = (heading * Math.PI) / 180;
    this.#report(speedKmh, true, heading);
    for (let s = this.everyS; s <= minutes * 60; s += this.everyS) {
      this.ts += this.everyS * SECOND;
      this.at = displace(this.at, meters * Math.sin(angle), meters * Math.cos(angle));
      this.#report(speedKmh, true, heading);
    }
    this.ts += SECOND / 100;
    return this;
  }

  #stand(minutes: number, ignition: boolean) {
    const end = this.ts + minutes * 60 * SECOND;
    for (; this.ts < end; this.ts += this.everyS * SECOND) this.#report(0, ignition);
    this.ts = end;
    return this;
  }

  idle(minutes: number) {
    return this.#stand(minutes, true);
  }

  park(minutes: number) {
    return this.#stand(minutes, false);
  }

  /** No reports, while the vehicle is moved `eastM`. */
  silence(minutes: number, eastM = 0) {
    this.ts += minutes * 60 * SECOND;
    this.at = displace(this.at, eastM, 0);
    return this;
  }

  /** The reports of a device that lacks these signals. */
  without(...signals: ('speedKmh' | 'heading' | 'ignition')[]): PositionReport[] {
    const blanks = Object.fromEntries(signals.map((signal) => [signal, null]));
    return this.reports.map((report) => ({ ...report, ...blanks }));
  }

  /** As `POST /ingest/positions` takes them. */
  get positions() {
    return this.reports.map((report) => ({ ...report, ts: new Date(report.ts).toISOString() }));
  }
}
