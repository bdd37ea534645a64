// Signed addresses that play a clip. One address is one play in the view log, and it dies with
// its five minutes, its user's session or the driver's consent, whichever goes first.
import { randomUUID } from 'node:crypto';
import { DAY, routeUrl, SECOND, toIso } from '@fleet/core/common';
import { CLIP_LINK_LIFETIME, clipRoutes, clipSpan } from '@fleet/core/video';
import { found, notFound, rangedContent, type Member, type Platform } from '@fleet/server/platform';
import type { Blocks } from '../privacy/blocks';
import { aboutClip, type ViewLog } from '../privacy/view-log';
import { POSTER_PERIOD_MS, POSTER_PURPOSE, type StoredClip } from './catalog';

const PURPOSE = 'clip-play';
/** However often it is renewed. */
const LONGEST_LIFE_MS = DAY;

interface Link {
  orgId: number;
  id: string;
  sessionId: string;
  linkId: string;
  until: number;
  /** A longer recording can replace a short one, and a player must not mix their bytes. */
  playKey: string;
}

export function createLinks(platform: Platform, blocks: Blocks, viewLog: ViewLog) {
  const { http, database, signer, clock, files } = platform;

  function claimsOf<Claims extends { id: string }>(purpose: string, token: string, id: string) {
    const claims = signer.verify<Claims>(purpose, token);
    if (claims?.id !== id) throw notFound('Clip');
    return claims;
  }

  async function clipAt({ orgId, id }: Pick<Link, 'orgId' | 'id'>) {
    const clips = database.forOrg(orgId).selectFrom('clips').selectAll();
    return found(await clips.where('id', '=', id).executeTakeFirst(), 'Clip');
  }

  const viewerOf = ({ orgId, sessionId }: Link) =>
    database
      .forOrg(orgId)
      .selectFrom('sessions')
      .innerJoin('users', 'users.id', 'sessions.userId')
      .innerJoin('orgs', 'orgs.id', 'users.orgId')
      .select(['userId', 'timeZone'])
      .where('sessions.id', '=', sessionId)
      .executeTakeFirst();

  const renewalOf = ({ orgId, linkId }: Link) =>
    database
      .forOrg(orgId)
      .selectFrom('viewLog')
      .select('id')
      .where('id', '=', linkId)
      .where('openUntil', '>', clock.iso())
      .executeTakeFirst();

  http.route(clipRoutes.media, async (context) => {
    const link = claimsOf<Link>(PURPOSE, context.query.token, context.params.id);
    if (clock.now() >= link.until) found(await renewalOf(link), 'Clip');
    const [clip, viewer] = await Promise.all([clipAt(link), viewerOf(link)]);
    if (clip.playKey !== link.playKey) throw notFound('Clip');
    const { userId, timeZone } = found(viewer, 'Clip');
    const org = { id: link.orgId, timeZone };
    await blocks.assertVisible(org, clip.vehicleId, clip.camera, clipSpan(clip));
    if (context.request.method !== 'HEAD') {
      await viewLog.record(org.id, { id: link.linkId, action: 'play', userId, ...aboutClip(clip) });
    }
    return {
      content: await rangedContent(files, link.playKey, context, clip.playBytes ?? undefined),
    };
  });

  http.route(clipRoutes.poster, async (context) => {
    const { posterKey } = await clipAt(
      claimsOf<Link>(POSTER_PURPOSE, context.query.token, context.params.id),
    );
    const content = await rangedContent(files, found(posterKey, 'Clip'), context);
    context.reply.header('cache-control', `private, max-age=${POSTER_PERIOD_MS / SECOND}`);
    return { content };
  });

  http.route(clipRoutes.renewLink, async ({ db, user, params }) => {
    const expiresAt = clock.iso(CLIP_LINK_LIFETIME);
    const play = await db
      .updateTable('viewLog')
      .set({ openUntil: expiresAt })
      .where('id', '=', params.id)
      .where('userId', '=', user.id)
      .where('action', '=', 'play')
      .where('at', '>', clock.iso(2 * CLIP_LINK_LIFETIME - LONGEST_LIFE_MS))
      .returning('id')
      .executeTakeFirst();
    found(play, 'Link');
    return { expiresAt };
  });

  return {
    /** Costs nothing until the address is opened. */
    withLink({ org, sessionId }: Member, clip: StoredClip) {
      const { id, playKey } = clip;
      if (!playKey || clip.blocked) return { ...clip, url: null, linkId: null, expiresAt: null };
      const [linkId, until] = [randomUUID(), clock.now() + CLIP_LINK_LIFETIME];
      const link: Link = { orgId: org.id, id, sessionId, linkId, until, playKey };
      const token = signer.sign(PURPOSE, link, clock.now() + LONGEST_LIFE_MS);
      const path = routeUrl(clipRoutes.media, { params: { id }, query: { token } });
      return { ...clip, url: platform.publicUrl() + path, linkId, expiresAt: toIso(until) };
    },
  };
}
export type Links = ReturnType<typeof createLinks>;
