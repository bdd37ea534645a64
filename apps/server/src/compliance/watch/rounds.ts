// The work that time alone brings: usage limits, forecasts, reminders, the trend and the digest.
import { tzOffset } from '@date-fns/tz';
import { MINUTE } from '@fleet/core/common';
import { subjectTypes } from '@fleet/core/compliance';
import { excluded } from '@fleet/server/platform';
import { scopeOf, takeTurn, type Parts, type Scope } from '../scope';
import { activeSubjectIds, markRound, reconcileInSlices } from '../standing/reconcile';
import { vehiclesPastLimit } from '../standing/usage';
import { shareCompliant } from '../views/summary';
import { sendDigests } from './digest';
import { sendReminders } from './reminders';

export const ROUND_JOB = 'compliance-round';
const DIGEST_HOUR = 7;

async function recordShare(scope: Scope) {
  const { share } = await shareCompliant(scope);
  if (share === null) return;
  await scope.db
    .insertInto('complianceTrend')
    .values({ day: scope.today, share })
    .onConflict((same) => same.columns(['orgId', 'day']).doUpdateSet(excluded('share')))
    .execute();
}

function isDigestTime({ platform, org }: Scope): boolean {
  const now = platform.clock.now();
  return (
    new Date(now + tzOffset(org.timeZone, new Date(now)) * MINUTE).getUTCHours() >= DIGEST_HOUR
  );
}

async function makeRound(scope: Scope) {
  const { db, today, platform } = scope;
  const done = () => db.selectFrom('complianceRounds').selectAll().executeTakeFirst();
  const once = (round: 'remindedOn' | 'mailedOn', work: () => Promise<void>) =>
    platform.database.transaction(async () => {
      await takeTurn(scope);
      await work();
      await markRound(db, round, today);
    });

  if ((await done())?.reconciledOn === today) {
    const past = await vehiclesPastLimit(scope);
    if (past.length > 0) await reconcileInSlices(scope, past);
  } else {
    await reconcileInSlices(scope, await activeSubjectIds(scope, subjectTypes));
    await markRound(db, 'reconciledOn', today);
  }
  const last = await done();
  if (last?.remindedOn !== today) {
    await once('remindedOn', () => sendReminders(scope));
    await recordShare(scope);
  }
  if (last?.mailedOn !== today && isDigestTime(scope))
    await once('mailedOn', () => sendDigests(scope));
}

export function keepRounds(parts: Parts): void {
  const { jobs, lifecycle, log } = parts.platform;
  jobs.every(ROUND_JOB, MINUTE, async () => {
    for (const org of await parts.accounts.orgs()) {
      if (lifecycle.stopping.aborted) return;
      // One organization's trouble must not hold up the reminders of the rest.
      await makeRound(scopeOf(parts, { org })).catch((error: unknown) => {
        if (!lifecycle.stopping.aborted)
          log.error({ err: error, orgId: org.id }, 'A compliance round failed');
      });
    }
  });
}
