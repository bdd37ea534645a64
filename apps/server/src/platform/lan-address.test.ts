// Which of a machine's addresses is printed when it listens on all of them.
import { expect, test } from 'vitest';
import { lanAddress } from './lan-address';

const at = (address, internal = false) => ({
  address,
  internal,
  family: address.includes(':') ? 'IPv6' : 'IPv4',
});
const lo = [at('127.0.0.1', true)];

test.each([
  [{ lo, docker0: [at('172.17.0.1')], wlan0: [at('fe80::1'), at('192.168.1.20')] }, '192.168.1.20'],
  [{ eth0: [at('169.254.3.4')], utun3: [at('100.64.0.2')], en0: [at('10.0.0.5')] }, '10.0.0.5'],
  [{ lo, tun0: [at('10.8.0.2')] }, '10.8.0.2'],
  [{ lo }, '127.0.0.1'],
])('a real network comes before a virtual one: %#', (interfaces, address) => {
  expect(lanAddress(interfaces)).toBe(address);
});
