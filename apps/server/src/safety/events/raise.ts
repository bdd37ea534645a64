// Stores a new event with its severity and driver, asks for its clips, and tells people.
import { dayOf, toIso } from '@fleet/core/common';
import type { AlarmReport } from '@fleet/core/devices';
import { speedText } from '@fleet/core/evidence';
import { vehicleLabel } from '@fleet/core/fleet';
import { eventTypeLabels, monitoringTypes, severityLabels, severityOf } from '@fleet/core/safety';
import type { KnownDevice } from '@fleet/server/fleet';
import type { Organization } from '@fleet/server/platform';
import type { SafetyDeps } from '../deps';
import { ruleFor } from '../rules';
import type { Scores } from '../scores/scores';

export interface NewEvent extends Omit<AlarmReport, 'key'> {
  id?: string;
  vehicleId: string;
  /** Absent when the server itself saw it. */
  source?: { device: KnownDevice; key: string; deviceIsTold: boolean };
  episode?: { from: number; to: number };
}

/** Held while a vehicle's events are added or re-attributed, so that neither misses the other. */
export const vehicleLock = (vehicleId: string) => `events:${vehicleId}`;

function whenAndHowFast({ timeZone, unit }: Organization, { ts, speedKmh }: NewEvent) {
  const when = new Date(ts).toLocaleString('en-US', {
    timeZone,
    month: 'short',
    day: 'numeric',
    hour: '2-digit',
    minute: '2-digit',
    hourCycle: 'h23',
  });
  if (speedKmh === null) return when;
  return `${when} · ${speedText(speedKmh, unit)}`;
}

export function createRaise(deps: SafetyDeps, scores: Scores) {
  const { platform, accounts, notices, fleet, video } = deps;

  async function driverOf(org: Organization, { vehicleId, ts, type }: NewEvent) {
    const assigned = await fleet.assignments.driverAt(org.id, vehicleId, ts);
    const isWithheld =
      assigned !== null &&
      monitoringTypes.includes(type) &&
      !(await fleet.drivers.hasConsent(org.id, assigned, dayOf(ts, org.timeZone)));
    return isWithheld ? { driverId: null, withheldFrom: assigned } : { driverId: assigned };
  }

  /** Call it in a transaction that holds the vehicle's lock. */
  return async function raise(orgId: number, event: NewEvent) {
    const { vehicleId, ts, type, lat, lon, speedKmh, sensorData, source, episode } = event;
    const db = platform.database.forOrg(orgId);
    const org = await accounts.org(orgId);
    const rule = await ruleFor(db, type);
    const severity = severityOf(type, rule);
    const { driverId, withheldFrom } = await driverOf(org, event);

    const { id: eventId } = await db
      .insertInto('safetyEvents')
      .values({
        ...{ id: event.id, vehicleId, driverId, withheldFrom, ts: toIso(ts), type, severity },
        ...{ lat, lon, speedKmh, sensorData, deviceId: source?.device.id, alarmKey: source?.key },
        ...(episode && { episodeFrom: toIso(episode.from), episodeTo: toIso(episode.to) }),
      })
      .returning('id')
      .executeTakeFirstOrThrow();
    if (driverId) await scores.refresh(org, [driverId]);

    const clips = await video.clips.requestForEvent({
      orgId,
      device: source?.device ?? null,
      vehicleId,
      eventId,
      eventType: type,
      driverId,
      ts,
      attachmentRef: event.attachmentRef,
      deviceIsTold: source?.deviceIsTold ?? false,
    });

    platform.live.changed(orgId, ['events']);
    if (rule?.enabled !== false) {
      // No driver is named: this goes to lock screens and mailboxes, and cannot be taken back.
      await notices.post(orgId, {
        kind: 'event',
        severity,
        title: `${eventTypeLabels[type]}: ${vehicleLabel(await fleet.vehicles.get(orgId, vehicleId))}`,
        body: `${severityLabels[severity]} · ${whenAndHowFast(org, event)}`,
        link: `/incidents/${eventId}`,
        dedupeKey: `event:${eventId}`,
        byMail: true,
      });
    }
    return { eventId, clips };
  };
}
export type Raise = ReturnType<typeof createRaise>;
