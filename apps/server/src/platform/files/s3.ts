// The file store on any S3-compatible service.
import { randomUUID } from 'node:crypto';
import { openAsBlob } from 'node:fs';
import { rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { Readable } from 'node:stream';
import { setTimeout as sleep } from 'node:timers/promises';
import { SECOND } from '@fleet/core/common';
import { AwsClient } from 'aws4fetch';
import { XMLParser } from 'fast-xml-parser';
import { z } from 'zod';
import { ApiError, notFound, OperatorError } from '../errors';
import { checkedKey, type FileStore } from './file-store';

const ANSWER_WITHIN_MS = 10 * SECOND;
const SLOWEST_BYTES_PER_MS = 250;

const MAX_TRIES = 3;

const listing = z.object({
  ListBucketResult: z.object({
    Contents: z.array(z.object({ Key: z.string(), Size: z.coerce.number() })).default([]),
    NextContinuationToken: z.string().optional(),
  }),
});
const xml = new XMLParser({ parseTagValue: false, isArray: (name) => name === 'Contents' });

interface S3Settings {
  /** The bucket's address, in path or virtual-host style. */
  url: string;
  region: string;
  accessKeyId: string;
  secretAccessKey: string;
}

export function s3Store({ url, ...credentials }: S3Settings, scratchDir: string): FileStore {
  const client = new AwsClient({ ...credentials, service: 's3' });

  /** Not `client.fetch`: its signal stops working once the signed request is garbage collected. */
  async function send(path: string, init: RequestInit, signal: AbortSignal): Promise<Response> {
    for (let tries = 1; ; tries++) {
      const signed = await client.sign(`${url}/${path}`, init);
      const response = await fetch(signed, { redirect: 'error', signal });
      if (tries === MAX_TRIES || (response.status < 500 && response.status !== 429))
        return response;
      await response.body?.cancel();
      await sleep(50 * tries);
    }
  }

  async function request(path: string, init: RequestInit = {}): Promise<Response> {
    // Only until the answer begins: a slow viewer may take any time over its body.
    const silence = new AbortController();
    const sendingMs = init.body instanceof Blob ? init.body.size / SLOWEST_BYTES_PER_MS : 0;
    const timer = setTimeout(() => silence.abort(), ANSWER_WITHIN_MS + sendingMs);
    const response = await send(path, init, silence.signal)
      .catch((cause: unknown) => new Error('No answer', { cause }))
      .finally(() => clearTimeout(timer));
    if (response instanceof Response) {
      if (response.ok || (response.status === 404 && init.method !== 'PUT')) return response;
    }
    const failure = new ApiError(
      503,
      'unavailable',
      'The file store cannot be used. Try again shortly.',
    );
    failure.cause =
      response instanceof Response
        ? new Error(`${response.status} ${await response.text()}`)
        : response;
    throw failure;
  }

  return {
    async put(key, content) {
      // S3 wants the length first, so the content waits on disk and not in memory.
      const draft = join(scratchDir, randomUUID());
      try {
        await writeFile(draft, content);
        const body = await openAsBlob(draft);
        await (await request(checkedKey(key), { method: 'PUT', body })).body?.cancel();
        return { size: body.size };
      } finally {
        await rm(draft, { force: true });
      }
    },
    async get(key, range) {
      const headers = range && { range: `bytes=${range.start}-${range.end}` };
      const { ok, body } = await request(checkedKey(key), { headers });
      if (!ok || !body) throw notFound('File');
      return Readable.from(body, { objectMode: false });
    },
    async size(key) {
      const { ok, headers } = await request(checkedKey(key), { method: 'HEAD' });
      return ok ? Number(headers.get('content-length')) : undefined;
    },
    async remove(key) {
      await (await request(checkedKey(key), { method: 'DELETE' })).body?.cancel();
    },
    async *list(folder) {
      const query = new URLSearchParams({ 'list-type': '2', prefix: folder });
      for (;;) {
        const response = await request(`?${query}`);
        if (!response.ok) throw new OperatorError('The bucket in FLEET_S3_URL does not exist.');
        const page = listing.parse(xml.parse(await response.text())).ListBucketResult;
        yield* page.Contents.map(({ Key, Size }) => ({ key: Key, size: Size }));
        if (!page.NextContinuationToken) return;
        query.set('continuation-token', page.NextContinuationToken);
      }
    },
  };
}
