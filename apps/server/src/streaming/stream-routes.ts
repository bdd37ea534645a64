// Starting, reading, extending, saving and stopping a stream.
import { MINUTE } from '@fleet/core/common';
import { isReporting, STREAM_LIMIT, streamRoutes } from '@fleet/core/streaming';
import { TransportStreamReader } from '@fleet/protocols/mpegts';
import type { Fleet } from '@fleet/server/fleet';
import {
  conflict,
  found,
  invalid,
  tooFast,
  type Db,
  type Member,
  type Platform,
} from '@fleet/server/platform';
import type { Tracking } from '@fleet/server/tracking';
import type { Video } from '@fleet/server/video';
import { RECENT_FILE } from './hls/recent';
import type { MediaSource } from './media-source';
import { endReasonOf, LONGEST_STREAM_MS, selectStreams, streamById, toStream } from './stream-rows';
import { SWEEP_JOB } from './sweep';
import type { Uplinks } from './uplinks';

const MAX_STREAMS_PER_ORG = 1000;
/** Time for a player to make its first request. */
const FIRST_REQUEST_WITHIN_MS = MINUTE;

interface Parts {
  platform: Platform;
  fleet: Fleet;
  tracking: Tracking;
  video: Video;
  uplinks: Uplinks;
  mediaOf: MediaSource;
}

async function* framesIn(packets: AsyncIterable<Buffer>) {
  const reader = new TransportStreamReader();
  for await (const chunk of packets) {
    for (const frame of reader.push(chunk)) yield { ...frame, data: Buffer.from(frame.data) };
  }
  yield* reader.end();
}

export function serveStreams({ platform, fleet, tracking, video, uplinks, mediaOf }: Parts) {
  const { http, clock, bus, jobs } = platform;

  async function ownStream({ db, user }: Member, id: string) {
    const row = await streamById(db, id);
    return found(row?.userId === user.id ? row : undefined, 'Stream');
  }

  async function runningStream(member: Member, id: string) {
    const row = await ownStream(member, id);
    if (endReasonOf(row, clock.now())) throw conflict('This stream has ended', 'stream_ended');
    return row;
  }

  async function refuseTooMany(db: Db) {
    const beyond = await selectStreams(db)
      .where('state', '!=', 'ended')
      .where('endReason', 'is', null)
      .offset(MAX_STREAMS_PER_ORG - 1)
      .limit(1)
      .executeTakeFirst();
    if (beyond) throw tooFast(`At most ${MAX_STREAMS_PER_ORG} live streams may run at once`);
  }

  http.route(streamRoutes.start, async ({ params, body: { camera }, org, user, sessionId, db }) => {
    const known = await fleet.devices.byId(params.id);
    const device = found(known?.orgId === org.id ? known : undefined, 'Device');
    const { vehicleId } = device;
    if (!device.cameras.includes(camera))
      throw invalid({ camera: 'The device has no such camera' });
    if (!vehicleId) throw conflict('The device is not paired with a vehicle', 'not_paired');
    await video.privacy.assertVisible(org, vehicleId, camera, {
      from: clock.now(),
      to: clock.now(),
    });
    if (!isReporting(await tracking.latest(org.id, vehicleId), clock.now()))
      throw conflict('Vehicle offline', 'vehicle_offline');
    await refuseTooMany(db);

    const { uplink, isNew } = await uplinks.join(device, vehicleId, camera);
    const { id } = await db
      .insertInto('streams')
      .values({
        // The device is told the same id that its first viewer gets.
        id: isNew ? uplink.id : undefined,
        uplinkId: uplink.id,
        userId: user.id,
        sessionId,
        createdAt: clock.iso(),
        expiresAt: clock.iso(STREAM_LIMIT),
        watchedUntil: clock.iso(FIRST_REQUEST_WITHIN_MS),
      })
      .returning('id')
      .executeTakeFirstOrThrow();
    await uplinks.tellCab(uplink);
    await video.viewLog.record(org.id, { userId: user.id, action: 'live', vehicleId, camera });
    return toStream(platform, found(await streamById(db, id), 'Stream'));
  });

  http.route(streamRoutes.read, async (context) =>
    toStream(platform, await ownStream(context, context.params.id)),
  );

  http.route(streamRoutes.extend, async (context) => {
    const row = await runningStream(context, context.params.id);
    if (clock.iso(STREAM_LIMIT - LONGEST_STREAM_MS) > row.createdAt) {
      throw conflict('A stream can run for a day. Start a new one.');
    }
    const later = {
      expiresAt: clock.iso(STREAM_LIMIT),
      watchedUntil: clock.iso(FIRST_REQUEST_WITHIN_MS),
    };
    await context.db.updateTable('streams').set(later).where('id', '=', row.id).execute();
    await uplinks.tellCab(row);
    bus.publish('uplinkChanged', { uplinkId: row.uplinkId });
    return toStream(platform, { ...row, ...later });
  });

  http.route(
    streamRoutes.save,
    async (context) => {
      const row = await runningStream(context, context.params.id);
      const recent = await mediaOf(row, { file: RECENT_FILE });
      if (typeof recent === 'number' || !recent.startTs || Buffer.isBuffer(recent.body)) {
        throw conflict('There is no video to save yet', 'no_video');
      }
      const { orgId, deviceId, vehicleId, camera } = row;
      const clip = { orgId, deviceId, vehicleId, camera, startTs: recent.startTs };
      return video.clips.saveFrames(clip, framesIn(recent.body));
    },
    { transaction: false },
  );

  http.route(streamRoutes.stop, async (context) => {
    const { id, uplinkId, endReason } = await ownStream(context, context.params.id);
    if (endReason) return;
    await context.db
      .updateTable('streams')
      .set({ endReason: 'stopped' })
      .where('id', '=', id)
      .execute();
    bus.publish('uplinkChanged', { uplinkId });
    jobs.wake(SWEEP_JOB);
  });
}
