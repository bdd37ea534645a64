// The rest of this store is tested against SeaweedFS, with several servers.
import { once } from 'node:events';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import { expect, onTestFinished, test } from 'vitest';
import { s3Store } from './s3';

test('a bucket that does not exist is named as the cause', async () => {
  const service = createServer((_, response) =>
    response.writeHead(404).end('<Error><Code>NoSuchBucket</Code></Error>'),
  );
  await once(service.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void service.close());
  const url = `http://127.0.0.1:${service.address().port}/missing`;
  const store = s3Store({ url, region: 'x', accessKeyId: 'x', secretAccessKey: 'x' }, tmpdir());
  await expect(store.list('').next()).rejects.toThrow('bucket in FLEET_S3_URL does not exist');
});
