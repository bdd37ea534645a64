import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { readConfig, settingsSchema } from './config';
import { packageRoot } from './package-root';

const tls = { FLEET_TLS_CERT: 'cert.pem', FLEET_TLS_KEY: 'key.pem' };
const proxy = { FLEET_BEHIND_TLS_PROXY: 'true', FLEET_PUBLIC_URL: 'https://fleet.example.com' };
const exposed = { FLEET_HOST: '0.0.0.0' };
const s3 = {
  FLEET_S3_URL: 'http://s3.example.com/b',
  FLEET_S3_ACCESS_KEY_ID: 'a',
  FLEET_S3_SECRET_ACCESS_KEY: 'b',
};

test('.env.example lists every setting once, with its real default', () => {
  const lines = [
    ...readFileSync(join(packageRoot, '.env.example'), 'utf8').matchAll(/^#(FLEET_\w+)=(.*)$/gm),
  ];
  expect(lines.map(([, name]) => name).sort()).toEqual(Object.keys(settingsSchema.shape).sort());
  const shown = Object.fromEntries(lines.map(([, name, value]) => [name, value]));
  for (const [name, value] of Object.entries(settingsSchema.parse({})))
    expect(shown[name]).toBe(String(value));
});

test.each([
  [exposed, /unencrypted/],
  [{ FLEET_HOST: '127.0.0.1.example.com' }, /unencrypted/],
  [{ ...exposed, FLEET_BEHIND_TLS_PROXY: 'true' }, /FLEET_PUBLIC_URL/],
  [{ ...exposed, ...proxy, FLEET_JT808_PORT: '6808' }, /device ports/],
  [{ FLEET_TLS_CERT: 'cert.pem' }, /FLEET_TLS_KEY/],
  [s3, /FLEET_S3_URL is unencrypted/],
  [{ FLEET_PEER_URL: 'http://a.example.com' }, /FLEET_PEER_URL is unencrypted/],
  [{ FLEET_PORT: 'eighty' }, /FLEET_PORT: Use a port number/],
  [{ FLEET_DATABASE_URL: 'mysql://x' }, /FLEET_DATABASE_URL/],
])('refuses %o', (env, cause) => expect(() => readConfig(env)).toThrow(cause));

test.each([
  [{ FLEET_PORT: '' }, { port: 8080, deviceTls: false }],
  [{ ...exposed, ...tls, FLEET_JT808_PORT: '6808' }, { deviceTls: true }],
  [{ ...exposed, ...tls, FLEET_PLAIN_DEVICE_PORTS: 'true' }, { deviceTls: false }],
  [{ ...exposed, ...proxy }, { behindProxy: true }],
  [{ ...s3, FLEET_PRIVATE_BACKEND: 'true' }, { privateBackend: true }],
  [{ FLEET_PUBLIC_URL: 'https://fleet.example.com/' }, { publicUrl: 'https://fleet.example.com' }],
])('accepts %o', (env, config) => expect(readConfig(env)).toMatchObject(config));
