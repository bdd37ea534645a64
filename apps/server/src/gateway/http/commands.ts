// The long poll by which an HTTP device gets its commands.
import { defineRoute, SECOND } from '@fleet/core/common';
import { deviceCommandSchema } from '@fleet/core/devices';
import { z } from 'zod';
import type { GatewayFeatures } from '../features';

/** Within the idle limit of common proxies. A longer wait is cut to this. */
const LONGEST_WAIT_S = 55;

const pollCommands = defineRoute({
  method: 'GET',
  path: '/ingest/commands',
  summary: 'Wait up to `wait` seconds for commands',
  access: 'device',
  query: z.object({
    wait: z.coerce.number().min(0).default(0),
    ack: z
      .string()
      .transform((ids) => (ids === 'none' ? [] : ids.split(',')))
      .pipe(z.array(z.uuid('Give the ids of the last answer, or "none"')))
      .optional()
      .describe(
        'The ids of the last answer, joined by commas, or `none`. With it, a command is handed over until it is acknowledged; without it, once.',
      ),
  }),
  response: z.object({
    items: z.array(z.intersection(z.object({ id: z.string() }), deviceCommandSchema)),
  }),
});

export function serveCommandPolls({
  platform,
  fleet: { commands, devices },
}: GatewayFeatures): void {
  const { stopping } = platform.lifecycle;

  platform.http.route(pollCommands, async ({ device, query, reply }) => {
    const { ack } = query;
    if (ack?.length) {
      const own = (await commands.pending(device)).map(({ id }) => id);
      await commands.markDelivered(
        device,
        own.filter((id) => ack.includes(id)),
      );
    }
    let isOver = query.wait === 0 || stopping.aborted;
    let hasHungUp = false;
    let wake = () => {};
    const end = () => {
      isOver = true;
      wake();
    };
    const timer = setTimeout(end, Math.min(query.wait, LONGEST_WAIT_S) * SECOND);
    const stopListening = commands.listen(device, () => wake());
    stopping.addEventListener('abort', end);
    reply.raw.once('close', () => {
      hasHungUp = true;
      end();
    });

    try {
      for (;;) {
        const woken = new Promise<void>((resolve) => (wake = resolve));
        const pending = await commands.pending(device);
        // Commands are kept from a caller who has gone, or whose key was replaced while it waited.
        if (hasHungUp || (await devices.byId(device.id))?.keyHash !== device.keyHash)
          return { items: [] };
        if (pending.length > 0 && !ack)
          await commands.markDelivered(
            device,
            pending.map(({ id }) => id),
          );
        if (pending.length > 0 || isOver)
          return { items: pending.map(({ id, command }) => ({ id, ...command })) };
        await woken;
      }
    } finally {
      clearTimeout(timer);
      stopListening();
      stopping.removeEventListener('abort', end);
    }
  });
}
