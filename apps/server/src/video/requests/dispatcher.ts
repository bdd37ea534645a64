// Sends the commands that ask devices for clips, and asks again, ever more rarely, for a week.
// A JT/T 1078 packet names its channel but not its request, so each channel plays one clip at a time.
import { DAY, HOUR, MINUTE, SECOND, toIso } from '@fleet/core/common';
import { isInward } from '@fleet/core/video';
import type { Accounts } from '@fleet/server/accounts';
import type { Fleet, KnownDevice } from '@fleet/server/fleet';
import type { Platform } from '@fleet/server/platform';
import { sql } from 'kysely';
import type { Holds } from '../clips/holds';
import type { Blocks } from '../privacy/blocks';
import type { ClipRow } from '../schema';
import type { Parts } from '../uploads/parts';
import { askedSpan, hasTriesLeft } from './shortfall';

export const ASK_FOR_MS = 7 * DAY;
export const FIRST_REMINDER_MS = 5 * MINUTE;
/** How long a device that took a command may take to start sending, or stay silent after. */
export const ANSWER_WITHIN_MS = 90 * SECOND;
const DEVICES_PER_SWEEP = 500;

type Step = Pick<ClipRow, 'turn' | 'askAt'> & { asks?: number };

const holdsChannel = ({ turn }: Pick<ClipRow, 'turn'>) =>
  turn === 'queued' || turn === 'sent' || turn === 'playing';

interface Deps {
  platform: Platform;
  accounts: Accounts;
  fleet: Fleet;
  blocks: Blocks;
  holds: Holds;
  parts: Parts;
}

export function createDispatcher({ platform, accounts, fleet, blocks, holds, parts }: Deps) {
  const { database, clock, jobs, lifecycle } = platform;
  const reminderAfter = (asks: number) => clock.iso(FIRST_REMINDER_MS * 4 ** Math.min(asks, 4));
  const timeLeft = (clip: ClipRow) => Date.parse(clip.requestedAt) + ASK_FOR_MS - clock.now();

  const wantedFrom = ({ id, orgId }: Pick<KnownDevice, 'id' | 'orgId'>) =>
    database
      .forOrg(orgId)
      .selectFrom('clips')
      .selectAll()
      .where('deviceId', '=', id)
      .where('askAt', 'is not', null)
      .orderBy('requestedAt')
      .orderBy('camera', 'desc')
      .execute();

  const isUndelivered = async ({ id, orgId }: KnownDevice, fields: Record<string, string>) =>
    Boolean(
      await database
        .forOrg(orgId)
        .selectFrom('deviceCommands')
        .select('id')
        .where('deviceId', '=', id)
        .where(sql<boolean>`command @> ${fields}`)
        .executeTakeFirst(),
    );

  async function apply(clip: ClipRow, step: Step) {
    Object.assign(clip, step);
    await database
      .forOrg(clip.orgId)
      .updateTable('clips')
      .set(step)
      .where('id', '=', clip.id)
      .execute();
  }

  async function giveUp(device: Pick<KnownDevice, 'id' | 'orgId'>, clip: ClipRow): Promise<Step> {
    await fleet.commands.cancel(device, { clipId: clip.id });
    if (!clip.receivedAt) await parts.reset(clip, clip.problem);
    return { turn: null, askAt: null };
  }

  /** What becomes of a clip that the device was asked for and whose time has run out. */
  async function review(device: KnownDevice, clip: ClipRow): Promise<Step | null> {
    const stayAs = (turn: Step['turn']) => ({ turn, askAt: clock.iso(ANSWER_WITHIN_MS) });
    if (clip.turn === 'attachments') {
      const undelivered = await isUndelivered(device, { ticket: clip.ticket ?? '' });
      return undelivered ? stayAs('attachments') : null;
    }
    if (clip.turn === 'queued') {
      // It may have been delivered this very second, so the wait for an answer starts only now.
      return stayAs((await isUndelivered(device, { clipId: clip.id })) ? 'queued' : 'sent');
    }
    return holdsChannel(clip) ? { turn: null, askAt: reminderAfter(clip.asks - 1) } : null;
  }

  async function ask(device: KnownDevice, clip: ClipRow): Promise<Step> {
    const { id: clipId, camera } = clip;
    const span = askedSpan(clip);
    const later = { turn: null, askAt: reminderAfter(clip.asks), asks: clip.asks + 1 };
    await fleet.commands.cancel(device, { clipId });
    const org = isInward(camera) && (await accounts.org(device.orgId));
    if (org && (await blocks.blockOf(org, clip.vehicleId, span))) return later;
    if (clip.receivedAt && (await holds.isHeld(clip))) return later;
    const [from, to] = [toIso(span.from), toIso(span.to)];
    await fleet.commands.send(
      device,
      { type: 'clip.upload', clipId, camera, from, to },
      timeLeft(clip),
    );
    if (device.protocol !== 'jt808') return later;
    return { ...later, turn: 'queued', askAt: clock.iso(ANSWER_WITHIN_MS) };
  }

  /** Moves each of a device's clips on as far as it can go now. */
  const advance = ({ id, orgId }: Pick<KnownDevice, 'id' | 'orgId'>) =>
    database.transaction(async () => {
      await database.lock(`clip-requests:${id}`);
      const device = await fleet.devices.byId(id);
      const clips = await wantedFrom({ id, orgId });
      const isDue = (clip: ClipRow) => clip.askAt !== null && clip.askAt <= clock.iso();

      for (const clip of clips) {
        const arrived = clip.receivedAt && !holdsChannel(clip) && !hasTriesLeft(clip);
        const expired = timeLeft(clip) <= 0 && (isDue(clip) || clip.turn === 'waiting');
        if (!device || arrived || expired) {
          await apply(clip, await giveUp({ id, orgId }, clip));
        } else if (isDue(clip)) {
          const step = await review(device, clip);
          if (step) await apply(clip, step);
        }
      }
      if (!device) return;
      for (const clip of clips.filter((each) => isDue(each) || each.turn === 'waiting')) {
        const isBusy = clips.some((rival) => holdsChannel(rival) && rival.camera === clip.camera);
        if (!isBusy) await apply(clip, await ask(device, clip));
        else if (isDue(clip)) await apply(clip, { turn: 'waiting', askAt: clock.iso(HOUR) });
      }
    });

  jobs.every('clip-requests', 15 * SECOND, async () => {
    const devices = await database.unscoped
      .selectFrom('clips')
      .select(['orgId', 'deviceId as id'])
      .distinct()
      .where('askAt', '<=', clock.iso())
      .limit(DEVICES_PER_SWEEP)
      .execute();
    for (const device of devices) if (!lifecycle.stopping.aborted) await advance(device);
    if (devices.length === DEVICES_PER_SWEEP) jobs.wake('clip-requests');
  });

  return {
    advance,
    wantedFrom,
    /** Ends a clip's turn, so that the next in line is asked for. `retry` is when it may be again. */
    release: (clip: ClipRow, retry: 'now' | 'later') =>
      database.transaction(async () => {
        await database.lock(`clip-requests:${clip.deviceId}`);
        const askAt = retry === 'now' ? clock.iso() : reminderAfter(clip.asks - 1);
        await apply(clip, { turn: null, askAt });
        await advance({ id: clip.deviceId, orgId: clip.orgId });
      }),
  };
}
export type Dispatcher = ReturnType<typeof createDispatcher>;
