import { networkInterfaces } from 'node:os';

/** Returns this computer's address on the local network, which a phone can reach. */
export function findLanAddress() {
  const addresses = Object.values(networkInterfaces())
    .flat()
    .filter(({ family, internal }) => family === 'IPv4' && !internal)
    .map(({ address }) => address);
  // Container bridges and VPNs mostly use other ranges than a home or office network.
  return addresses.find((address) => address.startsWith('192.168.')) ?? addresses[0] ?? 'localhost';
}
