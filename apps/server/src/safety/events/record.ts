// Takes a device's alarm: once however often it is sent, and for the vehicle of its own time.
import { DAY, MINUTE, toIso } from '@fleet/core/common';
import type { AlarmReport, Camera } from '@fleet/core/devices';
import { pairingAt, type KnownDevice } from '@fleet/server/fleet';
import { conflict, invalid, type ApiError } from '@fleet/server/platform';
import type { SafetyDeps } from '../deps';
import { episodeAround } from './overspeed';
import { vehicleLock, type Raise } from './raise';

const UNPAIRED_JOB = 'unpaired-alarms';
const UNPAIRED_KEPT_MS = 30 * DAY;

/** A refused alarm has no event, and sending it again would not help. */
export type Recorded =
  | { eventId: string; clips: { id: string; camera: Camera }[] }
  | { eventId: null; clips: []; refusal: ApiError };

function located(report: AlarmReport): AlarmReport {
  const { lat, lon } = report;
  const hasFix =
    lat !== null && lon !== null && (lat || lon) && Math.abs(lat) <= 90 && Math.abs(lon) <= 180;
  return hasFix ? report : { ...report, lat: null, lon: null };
}

/** Devices pad text with zeros and cut it mid-character, which the database would refuse. */
function storable(report: AlarmReport): AlarmReport {
  const json = JSON.stringify(report.sensorData).replace(/\\u(?:0000|d[89a-f]..)|(\\.)/g, '$1');
  return { ...report, sensorData: JSON.parse(json) as AlarmReport['sensorData'] };
}

export function createRecord({ platform, fleet, video }: SafetyDeps, raise: Raise) {
  const { database, clock, jobs, effects, lifecycle } = platform;

  function refuse(device: KnownDevice, refusal: ApiError): Recorded {
    fleet.devices.noteTrouble(device, refusal.message);
    return { eventId: null, clips: [], refusal };
  }

  async function earlier({ id, orgId }: KnownDevice, report: AlarmReport, vehicleId?: string) {
    const db = database.forOrg(orgId);
    const resent = await db
      .selectFrom('safetyEvents')
      .select('id')
      .where('deviceId', '=', id)
      .where('alarmKey', '=', report.key)
      .executeTakeFirst();
    const isSpeeding = vehicleId && report.type === 'overspeed';
    const event =
      resent ?? (isSpeeding ? await episodeAround(db, vehicleId, report.ts) : undefined);
    if (!event) return undefined;
    const clips = (await video.clips.ofEvents(orgId, [event.id])).get(event.id) ?? [];
    return {
      eventId: event.id,
      clips: clips.filter(({ kind }) => kind === 'event').map(({ id, camera }) => ({ id, camera })),
    };
  }

  const keepForFirstPairing = ({ id: deviceId, orgId }: KnownDevice, report: AlarmReport) =>
    database
      .forOrg(orgId)
      .insertInto('unpairedAlarms')
      .values({ deviceId, alarmKey: report.key, report, receivedAt: clock.iso() })
      .onConflict((resent) =>
        resent.columns(['orgId', 'deviceId', 'alarmKey']).doUpdateSet({ alarmKey: report.key }),
      )
      .returning('eventId')
      .executeTakeFirstOrThrow();

  /** Resolves once the event is on disk. `deviceIsTold` says that the answer names its clips. */
  async function record(
    device: KnownDevice,
    alarm: AlarmReport,
    { deviceIsTold = false, id }: { deviceIsTold?: boolean; id?: string } = {},
  ): Promise<Recorded> {
    const report = storable(located(alarm));
    if (report.ts > clock.now() + DAY) {
      return refuse(device, invalid({ ts: 'An event was dated more than 24 hours ahead' }));
    }
    if (device.pairings.length === 0) {
      return { ...(await keepForFirstPairing(device, report)), clips: [] };
    }
    const vehicleId = pairingAt(device, report.ts)?.vehicleId;
    if (!vehicleId) {
      const why = `An event of ${toIso(report.ts)} was dropped: the device had no vehicle then`;
      return (await earlier(device, report)) ?? refuse(device, conflict(why, 'unpaired'));
    }
    return database.transaction(async () => {
      await database.lock(vehicleLock(vehicleId));
      const source = { device, key: report.key, deviceIsTold };
      return (
        (await earlier(device, report, vehicleId)) ??
        raise(device.orgId, { ...report, id, vehicleId, source })
      );
    });
  }

  effects.on('pairingChanged', ({ first }) => first && jobs.wake(UNPAIRED_JOB));
  jobs.every(UNPAIRED_JOB, MINUTE, async () => {
    const all = database.unscoped;
    await all
      .deleteFrom('unpairedAlarms')
      .where('receivedAt', '<', clock.iso(-UNPAIRED_KEPT_MS))
      .execute();
    const waiting = await all.selectFrom('unpairedAlarms').select('deviceId').distinct().execute();
    for (const { deviceId } of waiting) {
      const device = await fleet.devices.byId(deviceId);
      if (!device?.pairings.length) continue;
      const db = database.forOrg(device.orgId);
      const alarms = db.selectFrom('unpairedAlarms').selectAll().where('deviceId', '=', deviceId);
      for (const { report, eventId } of await alarms.orderBy('receivedAt').execute()) {
        if (lifecycle.stopping.aborted) return;
        await record(device, report, { id: eventId });
        await db
          .deleteFrom('unpairedAlarms')
          .where('deviceId', '=', deviceId)
          .where('alarmKey', '=', report.key)
          .execute();
      }
    }
  });

  return record;
}
