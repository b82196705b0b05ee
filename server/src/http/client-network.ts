import { isIPv6 } from 'node:net';
import type { Request } from 'express';

const IPV6_GROUP_COUNT = 8;
const PREFIX_GROUP_COUNT = 4;

/**
 * The subject of a signed-out caller's rates: the IPv4 address, or the /64 prefix of an IPv6 one,
 * because a single subscriber can use any address within that prefix.
 */
export function getClientNetwork({ ip = '' }: Pick<Request, 'ip'>): string {
  const [address = ''] = ip.split('%');
  const isMappedIPv4 = address.includes('.');
  if (!isIPv6(address) || isMappedIPv4) return address;

  const [head = [], tail = []] = address.split('::').map((half) => half.split(':').filter(Boolean));
  const zeros = Array<string>(IPV6_GROUP_COUNT - head.length - tail.length).fill('0');
  const prefix = [...head, ...zeros, ...tail].slice(0, PREFIX_GROUP_COUNT);
  return prefix.map((group) => group.toLowerCase().padStart(4, '0')).join(':');
}
