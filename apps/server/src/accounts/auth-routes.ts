// Registering, signing in and out, and setting a password.
import { authRoutes, meRoutes } from '@fleet/core/accounts';
import {
  forbidden,
  invalid,
  sameSecret,
  unauthorized,
  whenTaken,
  type Platform,
} from '@fleet/server/platform';
import type { Links } from './links';
import { createPasswords, hashPassword } from './passwords';
import type { Sessions } from './sessions';
import { emailTaken, selectUsers } from './user-queries';

const RESET_MAILS_PER_WINDOW = 3;
/** Hashing takes too long to hold a transaction, and refused tries must still be counted. */
const hashing = { transaction: false, perMinute: 600 };

export function serveAuth(platform: Platform, sessions: Sessions, links: Links) {
  const { http, database, config, signer, mail, live } = platform;
  const db = database.unscoped;
  const passwords = createPasswords(platform);
  const setupCode = signer.digest('setup', '').toString('hex', 0, 12);
  const needsSetup = async () =>
    config.signup === 'invite' &&
    !(await db.selectFrom('users').select('id').limit(1).executeTakeFirst());

  async function checkMayRegister(code = '') {
    if (config.signup === 'open') return;
    if (!(await needsSetup())) throw forbidden('Ask an admin for an invite', 'invite_needed');
    if (!sameSecret(code, setupCode)) {
      throw forbidden(
        'Open the setup link that the server printed when it started',
        'setup_code_needed',
      );
    }
  }

  async function setPasswordByLink(link: { token: string; password: string; name?: string }) {
    const user = await links.holder(link.token);
    const passwordHash = await hashPassword(link.password);
    return database.transaction(async () => {
      await links.spend(link.token);
      await db
        .updateTable('users')
        .set({ passwordHash, name: link.name })
        .where('id', '=', user.id)
        .execute();
      await sessions.revoke(user.id);
      if (user.orgId) live.changed(user.orgId, ['users']);
      return sessions.open(user.id);
    });
  }

  http.route(authRoutes.options, async () => ({
    signup: config.signup,
    needsSetup: await needsSetup(),
    canSendMail: mail.enabled,
  }));

  http.route(
    authRoutes.register,
    async ({ body: { email, name, password, setupCode: code } }) => {
      const passwordHash = await hashPassword(password);
      return database.transaction(async () => {
        await database.lock('register');
        await checkMayRegister(code);
        const { id } = await db
          .insertInto('users')
          .values({ email, name, passwordHash, role: 'admin' })
          .returning('id')
          .executeTakeFirstOrThrow()
          .catch(whenTaken('users_email', emailTaken));
        return sessions.open(id);
      });
    },
    hashing,
  );

  http.route(
    authRoutes.login,
    async ({ body, request }) => {
      const userId = await passwords.check(body.email, body.password, request.ip);
      if (!userId) throw unauthorized('Wrong email or password');
      return sessions.open(userId);
    },
    hashing,
  );

  http.route(authRoutes.logout, ({ user, sessionId }) =>
    sessions.revoke(user.id, { only: sessionId }),
  );

  http.route(
    authRoutes.previewInvite,
    async ({ body }) => {
      const { email, role, orgId } = await links.holder(body.token);
      const org = await db
        .selectFrom('orgs')
        .select('name')
        .where('id', '=', orgId)
        .executeTakeFirst();
      return { email, role, orgName: org?.name ?? '' };
    },
    hashing,
  );
  http.route(authRoutes.acceptInvite, ({ body }) => setPasswordByLink(body), hashing);
  http.route(authRoutes.resetPassword, ({ body }) => setPasswordByLink(body), hashing);

  // Answers the same whether or not the account exists.
  http.route(
    authRoutes.forgotPassword,
    async ({ body }) => {
      await passwords.countTry(RESET_MAILS_PER_WINDOW, 'forgot', body.email);
      const user = await selectUsers(db).where('email', '=', body.email).executeTakeFirst();
      if (user && mail.enabled) await database.transaction(() => links.issue(user));
    },
    hashing,
  );

  http.route(
    meRoutes.changePassword,
    async ({ body, user, sessionId, request }) => {
      if (!(await passwords.check(user.email, body.currentPassword, request.ip))) {
        throw invalid({ currentPassword: 'This is not your current password' });
      }
      const passwordHash = await hashPassword(body.password);
      await database.transaction(async () => {
        await db.updateTable('users').set({ passwordHash }).where('id', '=', user.id).execute();
        await db.deleteFrom('accountLinks').where('userId', '=', user.id).execute();
        await sessions.revoke(user.id, { except: sessionId });
      });
    },
    hashing,
  );

  return {
    /** The link for the first account, while there is none. */
    setupUrl: async () =>
      (await needsSetup()) ? `${platform.publicUrl()}/setup?code=${setupCode}` : undefined,
  };
}
