// Settings: read from the environment, checked once, and held to the transport rule.
import { resolve } from 'node:path';
import { z } from 'zod';
import { OperatorError } from './errors';

const port = (max: number) =>
  z.coerce.number('Use a port number').int().min(0).max(max, `Use a port up to ${max}`);
const url = (protocol: RegExp, example: string) =>
  z.url({ protocol, error: `Use an address such as ${example}` });
const webUrl = url(/^https?$/, 'https://fleet.example.com').overwrite((text) =>
  text.replace(/\/+$/, ''),
);
const flag = z.stringbool('Use true or false').default(false);

export const settingsSchema = z.object({
  FLEET_DATA_DIR: z.string().default('./fleet-data'),
  FLEET_HOST: z.string().default('127.0.0.1'),
  FLEET_PORT: port(65535).default(8080),
  FLEET_PUBLIC_URL: webUrl.optional(),
  FLEET_SIGNUP: z.enum(['invite', 'open']).default('invite'),
  FLEET_TLS_CERT: z.string().optional(),
  FLEET_TLS_KEY: z.string().optional(),
  FLEET_BEHIND_TLS_PROXY: flag,
  FLEET_JT808_PORT: port(65532).optional(),
  FLEET_TELTONIKA_PORT: port(65535).optional(),
  FLEET_PLAIN_DEVICE_PORTS: flag,
  FLEET_DATABASE_URL: url(/^postgres(ql)?$/, 'postgres://user:password@host/fleet').optional(),
  FLEET_S3_URL: webUrl.optional(),
  FLEET_S3_REGION: z.string().default('us-east-1'),
  FLEET_S3_ACCESS_KEY_ID: z.string().optional(),
  FLEET_S3_SECRET_ACCESS_KEY: z.string().optional(),
  FLEET_PEER_URL: webUrl.optional(),
  FLEET_PRIVATE_BACKEND: flag,
  FLEET_SMTP_URL: url(/^smtps?$/, 'smtps://user:password@mail.example.com').optional(),
  FLEET_MAIL_FROM: z.string().optional(),
  FLEET_METRICS_TOKEN: z.string().min(16, 'Use at least 16 characters').optional(),
  FLEET_LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
});
type Settings = z.output<typeof settingsSchema>;
export type Environment = Record<string, string | undefined>;

export const isLoopback = (host: string) => /^(localhost|127(\.\d+){3}|\[?::1\]?)$/i.test(host);

function transportFaults(set: Settings): string[] {
  const exposed = !isLoopback(set.FLEET_HOST);
  const hasTls = set.FLEET_TLS_CERT !== undefined;
  const hasDevicePorts = (set.FLEET_JT808_PORT ?? set.FLEET_TELTONIKA_PORT) !== undefined;
  const isPlainRemote = (address?: string) =>
    address?.startsWith('http:') && !isLoopback(new URL(address).hostname);
  return [
    exposed &&
      !hasTls &&
      !set.FLEET_BEHIND_TLS_PROXY &&
      `FLEET_HOST=${set.FLEET_HOST} would send passwords and positions unencrypted. Set FLEET_TLS_CERT and FLEET_TLS_KEY, or FLEET_BEHIND_TLS_PROXY=true if a proxy does TLS for this server.`,
    set.FLEET_BEHIND_TLS_PROXY &&
      !set.FLEET_PUBLIC_URL?.startsWith('https:') &&
      "FLEET_BEHIND_TLS_PROXY needs FLEET_PUBLIC_URL set to the proxy's https address.",
    exposed &&
      hasDevicePorts &&
      !hasTls &&
      !set.FLEET_PLAIN_DEVICE_PORTS &&
      'The device ports would be unencrypted. Set FLEET_TLS_CERT and FLEET_TLS_KEY, or FLEET_PLAIN_DEVICE_PORTS=true if devices reach them over a private APN or VPN.',
    ...(['FLEET_S3_URL', 'FLEET_PEER_URL'] as const).map(
      (name) =>
        isPlainRemote(set[name]) &&
        !set.FLEET_PRIVATE_BACKEND &&
        `${name} is unencrypted. Use https, or set FLEET_PRIVATE_BACKEND=true on a network that only your servers can reach.`,
    ),
  ].filter((fault) => typeof fault === 'string');
}

const settingsThatGoTogether = [
  ['FLEET_TLS_CERT', 'FLEET_TLS_KEY'],
  ['FLEET_S3_URL', 'FLEET_S3_ACCESS_KEY_ID', 'FLEET_S3_SECRET_ACCESS_KEY'],
  ['FLEET_SMTP_URL', 'FLEET_MAIL_FROM'],
] as const;

function refuse(faults: string[]): never {
  throw new OperatorError(['The settings need a change:', ...faults].join('\n  '));
}

/** `plainOnLan` is for the demo alone, whose data is invented. */
export function readConfig(env: Environment, { plainOnLan = false } = {}) {
  const parsed = settingsSchema.safeParse(
    Object.fromEntries(Object.entries(env).filter(([, value]) => value !== '')),
  );
  if (!parsed.success) refuse(parsed.error.issues.map((i) => `${i.path.join()}: ${i.message}`));
  const set = parsed.data;
  const faults = [
    ...settingsThatGoTogether
      .filter((names) => new Set(names.map((name) => set[name] === undefined)).size > 1)
      .map((names) => `Set all of ${names.join(', ')}, or none.`),
    ...(plainOnLan ? [] : transportFaults(set)),
  ];
  if (faults.length > 0) refuse(faults);

  const { FLEET_TLS_CERT: certFile, FLEET_TLS_KEY: keyFile } = set;
  return {
    dataDir: resolve(set.FLEET_DATA_DIR),
    host: set.FLEET_HOST,
    port: set.FLEET_PORT,
    publicUrl: set.FLEET_PUBLIC_URL,
    peerUrl: set.FLEET_PEER_URL,
    signup: set.FLEET_SIGNUP,
    tls: certFile && keyFile ? { certFile, keyFile } : undefined,
    behindProxy: set.FLEET_BEHIND_TLS_PROXY,
    jt808Port: set.FLEET_JT808_PORT,
    teltonikaPort: set.FLEET_TELTONIKA_PORT,
    deviceTls: certFile !== undefined && !set.FLEET_PLAIN_DEVICE_PORTS,
    databaseUrl: set.FLEET_DATABASE_URL,
    privateBackend: set.FLEET_PRIVATE_BACKEND,
    s3: set.FLEET_S3_URL && {
      url: set.FLEET_S3_URL,
      region: set.FLEET_S3_REGION,
      accessKeyId: set.FLEET_S3_ACCESS_KEY_ID ?? '',
      secretAccessKey: set.FLEET_S3_SECRET_ACCESS_KEY ?? '',
    },
    smtp: set.FLEET_SMTP_URL && { url: set.FLEET_SMTP_URL, from: set.FLEET_MAIL_FROM ?? '' },
    metricsToken: set.FLEET_METRICS_TOKEN,
    logLevel: set.FLEET_LOG_LEVEL,
  };
}
export type Config = ReturnType<typeof readConfig>;
