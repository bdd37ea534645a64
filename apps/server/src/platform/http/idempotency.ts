// Makes a POST with an Idempotency-Key happen once, and gives each repeat the first answer.
import { createCipheriv, createDecipheriv, randomBytes } from 'node:crypto';
import { DAY, HOUR, MINUTE } from '@fleet/core/common';
import type { FastifyRequest } from 'fastify';
import type { Clock } from '../clock';
import type { Db } from '../database/database';
import { conflict, invalid } from '../errors';
import type { Jobs } from '../jobs';
import type { Signer } from '../signer';

const KEPT_MS = 7 * DAY;
/** A request that has had no answer for this long died with its server. */
const ABANDONED_MS = 2 * MINUTE;

// Answers can hold tokens and device keys, so only the caller's own key unlocks them.
function encrypt(key: Buffer, answer: unknown): Buffer {
  const nonce = randomBytes(12);
  const cipher = createCipheriv('aes-256-gcm', key, nonce);
  const text = Buffer.concat([cipher.update(JSON.stringify({ answer })), cipher.final()]);
  return Buffer.concat([nonce, cipher.getAuthTag(), text]);
}

function decrypt(key: Buffer, sealed: Buffer): unknown {
  const cipher = createDecipheriv('aes-256-gcm', key, sealed.subarray(0, 12));
  cipher.setAuthTag(sealed.subarray(12, 28));
  const text = Buffer.concat([cipher.update(sealed.subarray(28)), cipher.final()]);
  return (JSON.parse(text.toString()) as { answer: unknown }).answer;
}

export function createIdempotency(parts: { db: Db; clock: Clock; signer: Signer; jobs: Jobs }) {
  const { db, clock, signer, jobs } = parts;
  jobs.every('idempotency-expiry', HOUR, () =>
    db.deleteFrom('idempotentAnswers').where('createdAt', '<', clock.iso(-KEPT_MS)).execute(),
  );

  return async function once(
    request: FastifyRequest,
    callerId: string | undefined,
    work: () => Promise<unknown>,
  ): Promise<unknown> {
    const key = request.headers['idempotency-key'];
    if (request.method !== 'POST' || !key) return work();
    const content = JSON.stringify(request.body ?? null);
    // With nobody signed in, only the same content proves that it is the same caller.
    const scope = JSON.stringify([callerId ?? content, request.url, key]);
    const id = signer.digest('idempotency-id', scope);
    const secret = signer.digest('idempotency-secret', scope);
    const requestHash = signer.digest('idempotency-request', scope + content);

    const claimed = await db
      .insertInto('idempotentAnswers')
      .values({ id, requestHash, createdAt: clock.iso() })
      .onConflict((taken) =>
        taken
          .column('id')
          .doUpdateSet({ requestHash, createdAt: clock.iso() })
          .where('idempotentAnswers.answer', 'is', null)
          .where('idempotentAnswers.createdAt', '<', clock.iso(-ABANDONED_MS)),
      )
      .returning('id')
      .executeTakeFirst();
    if (!claimed) {
      const first = await db
        .selectFrom('idempotentAnswers')
        .selectAll()
        .where('id', '=', id)
        .executeTakeFirst();
      if (!first?.answer)
        throw conflict('The first request with this key is still running', 'in_progress');
      if (first.requestHash.equals(requestHash)) return decrypt(secret, first.answer);
      throw invalid({ 'Idempotency-Key': 'This key was already used with a different body' });
    }

    const answer = await work().catch(async (error: unknown) => {
      // In a failed transaction this delete fails too, and the rollback frees the key.
      await db
        .deleteFrom('idempotentAnswers')
        .where('id', '=', id)
        .execute()
        .catch(() => {});
      throw error;
    });
    await db
      .updateTable('idempotentAnswers')
      .set({ answer: encrypt(secret, answer) })
      .where('id', '=', id)
      .execute();
    return answer;
  };
}
export type Idempotency = ReturnType<typeof createIdempotency>;
