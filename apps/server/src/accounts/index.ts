// Organizations, users and signing in.
import { found, OperatorError, type Organization, type Platform } from '@fleet/server/platform';
import { serveAuth } from './auth-routes';
import { createLinks } from './links';
import { serveLiveConnections } from './live-connections';
import { serveOrgs } from './org-routes';
import { createSessions } from './sessions';
import { selectUsers, userById } from './user-queries';
import { serveUsers } from './user-routes';

export { accountsMigrations } from './schema';

export function createAccounts({ platform }: { platform: Platform }) {
  const { database } = platform;
  const sessions = createSessions(platform);
  const links = createLinks(platform);
  platform.http.authenticate.user = sessions.find;
  const { setupUrl } = serveAuth(platform, sessions, links);
  serveOrgs(platform, sessions);
  serveUsers(platform, sessions, links);
  serveLiveConnections(platform, sessions);

  const selectOrgs = () => database.unscoped.selectFrom('orgs').selectAll();
  return {
    setupUrl,
    orgs: (): Promise<Organization[]> => selectOrgs().orderBy('id').execute(),
    org: async (id: number): Promise<Organization> =>
      found(await selectOrgs().where('id', '=', id).executeTakeFirst(), 'Organization'),
    /** The users who can sign in. */
    members: (orgId: number) =>
      selectUsers(database.forOrg(orgId)).where('passwordHash', 'is not', null).execute(),
    /** A 404 unless the user, invited or active, is this organization's. */
    user: async (orgId: number, id: string) =>
      found(await userById(database.forOrg(orgId), id), 'User'),
    async resetUrl(email: string) {
      const user = await selectUsers(database.unscoped)
        .where('email', '=', email.trim().toLowerCase())
        .executeTakeFirst();
      if (!user) throw new OperatorError(`No user has the email address ${email}.`);
      return (await links.issue(user)).url;
    },
  };
}
export type Accounts = ReturnType<typeof createAccounts>;
