// One mail a day per user, with the reminders that have come up since the last.
import { countOf } from '@fleet/core/common';
import type { Scope } from '../scope';
import { countByStatus } from '../views/checks';
import { describeTiming, selectDated } from './reminders';

const MAX_LINES = 100;

/** An item goes to its owner; one without an owner goes to admins and safety officers. */
export async function sendDigests(scope: Scope) {
  const { db, org, today, platform, accounts } = scope;
  const reminded = await selectDated(scope).where('awaitsDigest', '=', true).execute();
  if (reminded.length === 0) return;
  const members = await accounts.members(org.id);
  const { missing } = await countByStatus(scope);

  for (const user of members) {
    const own = reminded.filter(({ ownerId }) =>
      members.some(({ id }) => id === ownerId) ? ownerId === user.id : user.role !== 'manager',
    );
    if (own.length === 0) continue;
    const lines = own
      .slice(0, MAX_LINES)
      .map((check) => `- ${check.subjectLabel}, ${check.title}: ${describeTiming(today, check)}`);
    if (own.length > MAX_LINES) lines.push(`- and ${countOf(own.length - MAX_LINES, 'other')}`);
    if (missing > 0) lines.push('', `Missing altogether: ${countOf(missing, 'record')}.`);
    await platform.mail.send({
      dedupeKey: `compliance-digest:${user.id}:${today}`,
      to: user.email,
      subject: `${org.name}: ${countOf(own.length, 'compliance reminder')}`,
      text: `${lines.join('\n')}\n\n${platform.publicUrl()}/compliance\n`,
    });
  }
  await db
    .updateTable('complianceItems')
    .set({ awaitsDigest: false })
    .where('awaitsDigest', '=', true)
    .execute();
}
