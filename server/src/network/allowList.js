import { BlockList, isIP, isIPv6 } from 'node:net';
import { z } from 'zod';

const entrySchema = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6(), z.hostname()]);

const getFamily = (address) => (isIPv6(address) ? 'ipv6' : 'ipv4');

export function isAllowListEntry(entry) {
  return entrySchema.safeParse(entry).success;
}

/** Returns `isListed({address, host})` for a list of host names, IP addresses and CIDR ranges. */
export function createAllowListMatcher(entries) {
  const addresses = new BlockList();
  const hosts = new Set();
  for (const entry of entries) {
    const [address, prefixLength] = entry.split('/');
    if (!isIP(address)) hosts.add(entry.toLowerCase());
    else if (prefixLength) addresses.addSubnet(address, Number(prefixLength), getFamily(address));
    else addresses.addAddress(address, getFamily(address));
  }
  return ({ address, host }) => hosts.has(host) || addresses.check(address, getFamily(address));
}
