// Finds out who is calling, and whether they may, before the body is read.
import { can, MINUTE, type RouteDefinition } from '@fleet/core/common';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import type { Database } from '../database/database';
import { forbidden, tooFast, unauthorized } from '../errors';
import type { DeviceCaller } from '../registry';
import type { Member, Session } from './context';

const USER_REQUESTS_PER_MINUTE = 30_000;
const DEVICE_REQUESTS_PER_MINUTE = 12_000;

export interface Authenticators {
  user?: (token: string) => Promise<Session | undefined>;
  device?: (key: string) => Promise<DeviceCaller | undefined>;
}

export type AnyCaller = Partial<Omit<Member, 'org'> & Session & { device: DeviceCaller }>;

export const bearerToken = (request: FastifyRequest) =>
  /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];

export function createCallers(app: FastifyInstance, database: Database) {
  const authenticate: Authenticators = {};
  const callers = new WeakMap<FastifyRequest, AnyCaller>();
  const idOf = (request: FastifyRequest) => {
    const caller = callers.get(request);
    return caller?.user?.id ?? caller?.device?.id;
  };

  function limiter(max: number) {
    const count = app.createRateLimit({
      max,
      timeWindow: MINUTE,
      keyGenerator: (request) => idOf(request) ?? request.ip,
    });
    return async (request: FastifyRequest, reply: FastifyReply) => {
      const use = await count(request);
      if (use.isAllowed || !use.isExceeded) return;
      reply.header('retry-after', use.ttlInSeconds);
      throw tooFast(`Too many requests. Try again in ${use.ttlInSeconds} seconds.`);
    };
  }
  const limitUser = limiter(USER_REQUESTS_PER_MINUTE);
  const limitDevice = limiter(DEVICE_REQUESTS_PER_MINUTE);

  async function identify(access: RouteDefinition['access'], token?: string): Promise<AnyCaller> {
    if (access === 'public') return {};
    if (access === 'device') {
      const device = token && (await authenticate.device?.(token));
      if (!device) throw unauthorized('The device key is missing or wrong');
      return { device, db: database.forOrg(device.orgId) };
    }
    const session = token && (await authenticate.user?.(token));
    if (!session) throw unauthorized('Sign in to continue');
    if (access === 'account') return session;
    if (!session.org) throw forbidden('Create an organization first', 'no_organization');
    if (!can(session.user.role, access)) throw forbidden('Your role does not allow this');
    return { ...session, db: database.forOrg(session.org.id) };
  }

  return {
    authenticate,
    idOf,
    of: (request: FastifyRequest) => callers.get(request) ?? {},
    guard({ access }: RouteDefinition, perMinute?: number) {
      const byAddress = perMinute === undefined ? undefined : limiter(perMinute);
      const limit = access === 'public' ? byAddress : access === 'device' ? limitDevice : limitUser;
      return async (request: FastifyRequest, reply: FastifyReply) => {
        callers.set(request, await identify(access, bearerToken(request)));
        await limit?.(request, reply);
      };
    },
  };
}
