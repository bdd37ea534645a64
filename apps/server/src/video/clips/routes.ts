// The routes by which people find, request, hold and download clips.
import { can, type Role } from '@fleet/core/common';
import { clipFileName, clipRoutes, clipSpan } from '@fleet/core/video';
import type { Fleet } from '@fleet/server/fleet';
import {
  conflict,
  forbidden,
  invalid,
  paginate,
  rangedContent,
  type Member,
  type Platform,
} from '@fleet/server/platform';
import type { Tracking } from '@fleet/server/tracking';
import type { Blocks } from '../privacy/blocks';
import { aboutClip, type ViewLog } from '../privacy/view-log';
import type { Requests } from '../requests/requests';
import type { Catalog } from './catalog';
import type { Holds } from './holds';
import type { Links } from './links';
import { trackDuring } from './track';

export function requireOriginals(role: Role): void {
  if (!can(role, 'managePrivacy')) throw forbidden('Only an admin can export originals with sound');
}

interface Deps {
  platform: Platform;
  fleet: Fleet;
  tracking: Tracking;
  catalog: Catalog;
  blocks: Blocks;
  viewLog: ViewLog;
  links: Links;
  holds: Holds;
  requests: Requests;
}

export function serveClips(deps: Deps): void {
  const { fleet, catalog, blocks, viewLog, links, holds, requests } = deps;
  const { http, files, clock } = deps.platform;

  async function visibleClip({ org }: Member, id: string) {
    const clip = await catalog.get(org, id);
    if (clip.blocked) await blocks.assertVisible(org, clip.vehicleId, clip.camera, clipSpan(clip));
    return clip;
  }

  http.route(clipRoutes.list, async ({ org, query }) => {
    const order = { startTs: 'startTs', 'clips.id': 'id' } as const;
    const { items, next } = await paginate(catalog.filtered(org, query), query, order, 'desc');
    return { items: await catalog.present(org, items), next };
  });

  http.route(clipRoutes.read, async (member) =>
    links.withLink(member, await visibleClip(member, member.params.id)),
  );

  http.route(clipRoutes.replay, async (member) => {
    const { org, params } = member;
    const clip = await catalog.get(org, params.id);
    const [clips, track] = await Promise.all([
      catalog.ofBatch(org, clip.batchId),
      trackDuring(deps.tracking, org.id, clip.vehicleId, clipSpan(clip)),
    ]);
    return { clips: clips.map((each) => links.withLink(member, each)), track };
  });

  http.route(clipRoutes.request, async ({ org, body }) => {
    const { id: vehicleId } = await fleet.vehicles.get(org.id, body.vehicleId);
    const span = { from: Date.parse(body.from), to: Date.parse(body.to) };
    if (span.from > clock.now()) throw invalid({ from: 'Choose a time that has passed' });
    const batchId = await requests.forSpan(org, vehicleId, body.cameras, span);
    return { items: await catalog.ofBatch(org, batchId), next: null };
  });

  http.route(clipRoutes.retry, async (member) => {
    const clip = await visibleClip(member, member.params.id);
    if (clip.receivedAt && !clip.shortfall) throw conflict('This clip has arrived already');
    if (clip.receivedAt && clip.held) {
      throw conflict('A clip on hold cannot change. Request the footage as a new clip.');
    }
    await requests.again(clip);
    return catalog.get(member.org, clip.id);
  });

  for (const action of ['hold', 'release'] as const) {
    http.route(clipRoutes[action], async ({ org, user, params }) => {
      await holds.setClip(org.id, params.id, action === 'hold');
      const clip = await catalog.get(org, params.id);
      if (action === 'release' && clip.held) throw conflict("Release its incident's hold instead");
      await viewLog.record(org.id, { action, userId: user.id, ...aboutClip(clip) });
      return clip;
    });
  }

  http.route(clipRoutes.download, async (context) => {
    const { org, user, params } = context;
    const { original = false } = context.query;
    const clip = await visibleClip(context, params.id);
    if (original) requireOriginals(user.role);
    const key = original ? clip.storageKey : clip.playKey;
    if (!key) throw conflict('This clip has not arrived');
    if (context.request.method !== 'HEAD') {
      const action = original ? 'download_original' : 'download';
      await viewLog.record(org.id, { action, userId: user.id, ...aboutClip(clip) });
    }
    return {
      content: await rangedContent(files, key, context),
      filename: clipFileName(clip, original),
      ...(original && { contentType: 'application/octet-stream' }),
    };
  });
}
