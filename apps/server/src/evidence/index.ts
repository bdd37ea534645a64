// Incidents as evidence: joins a safety event to its footage, and exports the two together.
import { Readable } from 'node:stream';
import { evidenceFileName, evidenceRoutes } from '@fleet/core/evidence';
import type { SafetyEvent } from '@fleet/core/safety';
import type { ViewAction } from '@fleet/core/video';
import type { Member } from '@fleet/server/platform';
import { requireOriginals } from '@fleet/server/video';
import { packIncident } from './archive';
import { gatherEvidence, type EvidenceDeps } from './gather';

export function createEvidence(deps: EvidenceDeps): void {
  const { platform, video, safety, fleet } = deps;
  const { http, files, clock } = platform;

  const logged = ({ org, user }: Member, action: ViewAction, { id, vehicleId, ts }: SafetyEvent) =>
    video.viewLog.record(org.id, {
      action,
      userId: user.id,
      eventId: id,
      vehicleId,
      footageTs: ts,
    });

  async function withClips({ org }: Member, id: string) {
    const event = await safety.events.read(org.id, id);
    const held = await video.holds.heldEvents(org.id, [event.id]);
    return { ...event, clips: await video.clips.ofEvent(org, event.id), held: held.size > 0 };
  }

  http.route(evidenceRoutes.read, async (member) => {
    const { org, params } = member;
    const evidence = await gatherEvidence(deps, org, await safety.events.read(org.id, params.id));
    return { ...evidence, clips: evidence.clips.map((clip) => video.clips.withLink(member, clip)) };
  });

  http.route(evidenceRoutes.requestExtra, async (member) => {
    const { org, params } = member;
    const {
      id: eventId,
      type: eventType,
      ts,
      vehicleId,
      driverId,
    } = await safety.events.read(org.id, params.id);
    await video.clips.requestExtra(org, {
      eventId,
      eventType,
      vehicleId,
      driverId,
      ts: Date.parse(ts),
    });
    return withClips(member, eventId);
  });

  for (const action of ['hold', 'release'] as const) {
    http.route(evidenceRoutes[action], async (member) => {
      await video.holds.setEvent(member.org.id, member.params.id, action === 'hold');
      const event = await withClips(member, member.params.id);
      await logged(member, action, event);
      return event;
    });
  }

  http.route(evidenceRoutes.export, async (context) => {
    const { org, user, params } = context;
    const { originals = false } = context.query;
    const event = await safety.events.read(org.id, params.id);
    if (originals) requireOriginals(user.role);
    const filename = evidenceFileName(event);
    // A stream, so that no length is stated.
    if (context.request.method === 'HEAD') return { content: Readable.from([]), filename };
    const incident = {
      ...(await gatherEvidence(deps, org, event)),
      ...{ org, event, originals },
      plate: (await fleet.vehicles.get(org.id, event.vehicleId)).plate,
      history: await safety.events.history(org.id, event.id),
      exportedBy: user.name,
      exportedAt: clock.iso(),
    };
    await logged(context, originals ? 'export_originals' : 'export', event);
    return { content: packIncident(files, incident), filename };
  });
}
