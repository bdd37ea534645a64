// What every compliance operation works with: the features below, one organization, and who acts.
import type { Role } from '@fleet/core/common';
import type { Accounts } from '@fleet/server/accounts';
import type { Fleet } from '@fleet/server/fleet';
import type { Notices } from '@fleet/server/notices';
import type { Db, Organization, Platform } from '@fleet/server/platform';
import type { Tracking } from '@fleet/server/tracking';

export interface Parts {
  platform: Platform;
  accounts: Accounts;
  notices: Notices;
  fleet: Fleet;
  tracking: Tracking;
}

export interface Actor {
  org: Organization;
  /** Absent for jobs and for changes that follow from another feature's. */
  user?: { name: string; role: Role };
}

export interface Scope extends Parts, Actor {
  db: Db;
  today: string;
}

export const scopeOf = (parts: Parts, { org, user }: Actor): Scope => ({
  ...parts,
  org,
  user,
  db: parts.platform.database.forOrg(org.id),
  today: parts.platform.clock.today(org.timeZone),
});

/** An organization's compliance changes take turns, so that none works from a stale reading. */
export const takeTurn = ({ platform, org }: Scope) =>
  platform.database.lock(`compliance:${org.id}`);
