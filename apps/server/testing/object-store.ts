// A real S3-compatible store (SeaweedFS) on loopback, checking signatures.
import { spawn } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { AwsClient } from 'aws4fetch';
import { freePorts } from './ports';
import { endProcess, eventually, requireProgram } from './programs';

const credentials = { accessKeyId: 'fleet', secretAccessKey: 'fleet-test-secret' };

export async function startObjectStore() {
  requireProgram(
    'weed',
    'micromamba create -p DIR -c conda-forge seaweedfs, and add DIR/bin to PATH',
  );
  const folder = mkdtempSync(join(tmpdir(), 'fleet-s3-'));
  const identity = {
    name: 'fleet',
    credentials: [{ accessKey: credentials.accessKeyId, secretKey: credentials.secretAccessKey }],
    actions: ['Admin', 'Read', 'Write', 'List'],
  };
  writeFileSync(join(folder, 's3.json'), JSON.stringify({ identities: [identity] }));
  const port = await freePorts(8);
  const ports = ['s3', 'master', 'volume', 'filer'].flatMap((part, index) => [
    `-${part}.port=${port + index * 2}`,
    `-${part}.port.grpc=${port + index * 2 + 1}`,
  ]);
  const flags = `-ip=127.0.0.1 -ip.bind=127.0.0.1 -dir=. -s3 -s3.config=s3.json -s3.port.iceberg=0 -volume.max=100 -volume.minFreeSpace=0 -master.volumeSizeLimitMB=64 -master.telemetry=false`;
  const child = spawn('weed', ['server', ...flags.split(' '), ...ports], {
    cwd: folder,
    stdio: 'ignore',
  });

  const url = `http://127.0.0.1:${port}/fleet`;
  const client = new AwsClient({ ...credentials, service: 's3', retries: 0 });
  const probe = async () => {
    await client.fetch(url, { method: 'PUT' });
    const { ok, status } = await client.fetch(`${url}/probe`, { method: 'PUT', body: 'x' });
    if (!ok) throw new Error(`SeaweedFS answered ${status}`);
    await client.fetch(`${url}/probe`, { method: 'DELETE' });
  };
  // The first write makes a volume. A new master that has one then holds writes back for 15 s.
  await eventually(probe);
  await eventually(probe);

  return {
    port,
    env: {
      FLEET_S3_URL: url,
      FLEET_S3_ACCESS_KEY_ID: credentials.accessKeyId,
      FLEET_S3_SECRET_ACCESS_KEY: credentials.secretAccessKey,
    },
    async stop() {
      await endProcess(child, 'SIGKILL');
      rmSync(folder, { recursive: true });
    },
  };
}
