// Self-signed certificates for 127.0.0.1. Needs the openssl program.
import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

/** Writes, or replaces, the pair in a folder. */
export function writeCertificate(folder: string, name = 'fleet-test') {
  const env = { FLEET_TLS_CERT: join(folder, 'cert.pem'), FLEET_TLS_KEY: join(folder, 'key.pem') };
  const request = `req -x509 -newkey ec -pkeyopt ec_paramgen_curve:P-256 -nodes -days 2 -subj /CN=${name} -addext subjectAltName=IP:127.0.0.1`;
  execFileSync(
    'openssl',
    [...request.split(' '), '-out', env.FLEET_TLS_CERT, '-keyout', env.FLEET_TLS_KEY],
    { stdio: 'ignore' },
  );
  return { env, ca: readFileSync(env.FLEET_TLS_CERT) };
}
