// Creates the clips that an event or a person wants, for every camera that may be fetched.
import { randomBytes, randomUUID } from 'node:crypto';
import { SECOND, toIso } from '@fleet/core/common';
import { cameraLabels, type Camera, type EventType } from '@fleet/core/devices';
import type { Span } from '@fleet/core/fleet';
import {
  blockExplanations,
  EVENT_CLIP_MARGIN,
  EXTRA_CLIP_MARGIN,
  isInward,
  spanAbout,
  type ClipKind,
} from '@fleet/core/video';
import type { Accounts } from '@fleet/server/accounts';
import type { Fleet, KnownDevice } from '@fleet/server/fleet';
import { conflict, forbidden, invalid, type Platform } from '@fleet/server/platform';
import { sql } from 'kysely';
import type { Catalog } from '../clips/catalog';
import type { Blocks, Zoned } from '../privacy/blocks';
import type { ClipRow } from '../schema';
import { ANSWER_WITHIN_MS, ASK_FOR_MS, FIRST_REMINDER_MS, type Dispatcher } from './dispatcher';
import { FURTHER_TRIES } from './shortfall';

const MAX_WAITING_REQUESTS = 60;

interface EventFootage {
  vehicleId: string;
  eventId: string;
  eventType: EventType;
  driverId: string | null;
  ts: number;
}

interface NewEvent extends EventFootage {
  orgId: number;
  /** Null for an event that the server raised. */
  device: KnownDevice | null;
  attachmentRef?: string;
  /** The answer to its report names the clips, so it needs no command. */
  deviceIsTold: boolean;
}

type Wanted = Pick<ClipRow, 'vehicleId' | 'driverId'> &
  Partial<Pick<ClipRow, 'eventId' | 'eventType' | 'askAt' | 'turn' | 'ticket'>> & {
    kind: ClipKind;
  };

interface Deps {
  platform: Platform;
  accounts: Accounts;
  fleet: Fleet;
  blocks: Blocks;
  catalog: Catalog;
  dispatcher: Dispatcher;
}

const noCamera = () => conflict('The vehicle had no camera at that time', 'no_camera');

export function createRequests({ platform, accounts, fleet, blocks, catalog, dispatcher }: Deps) {
  const { database, clock, live } = platform;

  /** A newer device's first pairing covers the past too, so the one that ended sooner goes first. */
  async function deviceAt(orgId: number, vehicleId: string, ts: number) {
    const pairing = await database
      .forOrg(orgId)
      .selectFrom('pairings')
      .select('deviceId')
      .where('vehicleId', '=', vehicleId)
      .where(sql<boolean>`tstzrange(pairings."from", pairings."to") @> ${toIso(ts)}::timestamptz`)
      .orderBy('to')
      .executeTakeFirst();
    return pairing && fleet.devices.byId(pairing.deviceId);
  }

  async function permitted(org: Zoned, vehicleId: string, cameras: Camera[], span: Span) {
    const block = cameras.some(isInward) ? await blocks.blockOf(org, vehicleId, span) : null;
    return { block, cameras: cameras.filter((camera) => !block || !isInward(camera)) };
  }

  async function create(device: KnownDevice, cameras: Camera[], span: Span, wanted: Wanted) {
    const shared = {
      askAt: clock.iso(),
      ...wanted,
      batchId: randomUUID(),
      deviceId: device.id,
      startTs: toIso(span.from),
      durationS: (span.to - span.from) / SECOND,
      requestedAt: clock.iso(),
    };
    const created = await database
      .forOrg(device.orgId)
      .insertInto('clips')
      .values(cameras.map((camera) => ({ ...shared, camera })))
      .onConflict((asked) => asked.doNothing())
      .returning(['id', 'camera'])
      .execute();
    live.changed(device.orgId, ['clips']);
    if (!wanted.askAt) await dispatcher.advance(device);
    return { created, batchId: shared.batchId };
  }

  /** Makes a clip that has not arrived, or is short, as good as newly requested. */
  async function again(clip: Pick<ClipRow, 'id' | 'orgId' | 'deviceId' | 'shortfall'>) {
    const device = await fleet.devices.byId(clip.deviceId);
    if (!device) throw conflict('The device that recorded it has been removed');
    await database.lock(`clip-requests:${device.id}`);
    await database
      .forOrg(clip.orgId)
      .updateTable('clips')
      .set({
        requestedAt: clock.iso(),
        asks: 0,
        ...(!clip.shortfall && { problem: null }),
        shortfall: sql`shortfall || ${{ triesLeft: FURTHER_TRIES }}::jsonb`,
        // One that holds a channel keeps its turn: its footage may be on the way.
        askAt: sql`case when turn in ('queued', 'sent', 'playing') then ask_at else ${clock.iso()} end`,
      })
      .where('id', '=', clip.id)
      .execute();
    await dispatcher.advance(device);
  }

  return {
    again,
    deviceAt,

    /** Call it once, in the transaction that stores the event. */
    async forEvent(event: NewEvent): Promise<{ id: string; camera: Camera }[]> {
      const { orgId, vehicleId, eventId, eventType, driverId, ts, attachmentRef } = event;
      const device = event.device ?? (await deviceAt(orgId, vehicleId, ts));
      if (!device?.cameras.length) return [];
      const span = spanAbout(ts, EVENT_CLIP_MARGIN);
      const { block, cameras } = await permitted(
        await accounts.org(orgId),
        vehicleId,
        device.cameras,
        span,
      );
      if (cameras.length === 0) return [];

      // A device sends all of an alarm's files or none, so under a block only playback is used.
      const ticket = attachmentRef && !block ? randomBytes(16).toString('hex') : null;
      const { created } = await create(device, cameras, span, {
        ...{ kind: 'event', vehicleId, eventId, eventType, driverId },
        ...(event.deviceIsTold && { askAt: clock.iso(FIRST_REMINDER_MS) }),
        ...(ticket && { ticket, turn: 'attachments', askAt: clock.iso(ANSWER_WITHIN_MS) }),
      });
      if (attachmentRef && ticket) {
        const command = { type: 'attachments.upload', attachmentRef, ticket } as const;
        await fleet.commands.send(device, command, ASK_FOR_MS);
      }
      return created;
    },

    /** Asking twice makes no second set of clips, and asks again for those that were lost. */
    async extra(org: Zoned, { vehicleId, eventId, eventType, driverId, ts }: EventFootage) {
      const device = await deviceAt(org.id, vehicleId, ts);
      if (!device?.cameras.length) throw noCamera();
      const span = spanAbout(ts, EXTRA_CLIP_MARGIN);
      const { block, cameras } = await permitted(org, vehicleId, device.cameras, span);
      if (block && cameras.length === 0)
        throw forbidden(blockExplanations[block], 'camera_blocked');
      await create(device, cameras, span, {
        kind: 'extra',
        vehicleId,
        eventId,
        eventType,
        driverId,
      });
      for (const clip of await catalog.ofEvent(org, eventId)) {
        if (clip.kind === 'extra' && clip.status === 'failed') await again(clip);
      }
    },

    /** Gives the new clips' batch. */
    async forSpan(org: Zoned, vehicleId: string, chosen: Camera[], span: Span) {
      const device = await deviceAt(org.id, vehicleId, (span.from + span.to) / 2);
      if (!device) throw noCamera();
      const cameras = [...new Set(chosen)];
      for (const camera of cameras) {
        if (!device.cameras.includes(camera)) {
          throw invalid({
            cameras: `The vehicle has no ${cameraLabels[camera].toLowerCase()} camera`,
          });
        }
        await blocks.assertVisible(org, vehicleId, camera, span);
      }
      const waiting = (await dispatcher.wantedFrom(device)).filter(
        (clip) => clip.kind === 'request' && !clip.receivedAt,
      );
      if (waiting.length + cameras.length > MAX_WAITING_REQUESTS) {
        throw conflict(`${waiting.length} requested clips are already waiting for this vehicle`);
      }
      const driverId = await fleet.assignments.driverAt(org.id, vehicleId, span.from);
      return (await create(device, cameras, span, { kind: 'request', vehicleId, driverId }))
        .batchId;
    },
  };
}
export type Requests = ReturnType<typeof createRequests>;
