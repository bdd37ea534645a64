// Random tokens, and signed ones for links that work without signing in.
import { createHmac, hash, randomBytes, timingSafeEqual } from 'node:crypto';
import type { Clock } from './clock';
import type { Db } from './database/database';

export const randomToken = () => randomBytes(24).toString('hex');

/** Tokens are stored hashed, so a copy of the database signs nobody in. */
export const hashToken = (token: string) => hash('sha256', token, 'buffer');

export const sameSecret = (a: string, b: string) => timingSafeEqual(hashToken(a), hashToken(b));

export async function createSigner(db: Db, clock: Clock) {
  await db
    .insertInto('secrets')
    .values({ name: 'signing', value: randomBytes(32) })
    .onConflict((taken) => taken.doNothing())
    .execute();
  const { value: key } = await db
    .selectFrom('secrets')
    .select('value')
    .where('name', '=', 'signing')
    .executeTakeFirstOrThrow();

  /** The same on every server, and different for every purpose. */
  const digest = (purpose: string, text: string) =>
    createHmac('sha256', key).update(`${purpose}\n${text}`).digest();
  const seal = (purpose: string, body: string) =>
    `${body}.${digest(purpose, body).toString('base64url', 0, 18)}`;

  /** A token safe in a URL's path or query. Its holder can read `claims`, but not change them. */
  const sign = (purpose: string, claims: unknown, expiresAt: number) =>
    seal(purpose, Buffer.from(JSON.stringify([expiresAt, claims])).toString('base64url'));

  return {
    digest,
    sign,
    /** Stays the same for a period, so that what it names can be cached, and lasts one more. */
    signForCaching: (purpose: string, claims: unknown, periodMs: number) =>
      sign(purpose, claims, (Math.floor(clock.now() / periodMs) + 2) * periodMs),
    /** The claims, unless the token is altered, expired or for another purpose. */
    verify<Claims>(purpose: string, token: string): Claims | undefined {
      const [body = ''] = token.split('.', 1);
      if (!sameSecret(token, seal(purpose, body))) return undefined;
      const text = Buffer.from(body, 'base64url').toString();
      const [expiresAt, claims] = JSON.parse(text) as [number, Claims];
      return clock.now() < expiresAt ? claims : undefined;
    },
  };
}
export type Signer = Awaited<ReturnType<typeof createSigner>>;
