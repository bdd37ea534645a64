// Messages on the live connection, a WebSocket at `/api/live`.
import { z } from 'zod';
import type { Resource } from './route';

export const LIVE_PATH = '/api/live';

/** The close code for a token that is wrong or has been revoked. */
export const LIVE_SIGNED_OUT = 4401;

/** The client's first message. A token in the URL would end up in proxies' logs. */
export const liveHelloSchema = z.object({ token: z.string().max(200) });

/** Hints only: the client refetches, so a lost message costs time and never data. */
export type LiveMessage = { type: 'ready' } | { type: 'changed'; resources: Resource[] };
