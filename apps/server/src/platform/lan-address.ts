// The address at which other machines on the local network reach this one.
import { networkInterfaces } from 'node:os';

/** Containers' bridges and VPN tunnels, which a phone on the Wi-Fi cannot reach. */
const VIRTUAL = /^(docker|br-|veth|virbr|vmnet|vboxnet|u?tun|tap|wg|tailscale|zt)/i;

export function lanAddress(interfaces = networkInterfaces()): string {
  const candidates = Object.entries(interfaces).flatMap(([name, addresses = []]) =>
    addresses
      .filter(({ family, internal }) => family === 'IPv4' && !internal)
      .map(({ address }) => ({
        address,
        isReal: !VIRTUAL.test(name) && !address.startsWith('169.254.'),
      })),
  );
  return (candidates.find(({ isReal }) => isReal) ?? candidates[0])?.address ?? '127.0.0.1';
}
