import { isIPv6 } from 'node:net';

const IPV6_GROUP_COUNT = 8;
const IPV6_NETWORK_GROUP_COUNT = 4;

/** One subscriber controls a whole /64, so its addresses count as one. */
function toIpv6Network(address: string): string {
  const [head = [], tail = []] = address
    .split('::')
    .map(groups => groups.split(':').filter(group => group !== ''));
  const zeros = Array<string>(IPV6_GROUP_COUNT - head.length - tail.length);
  const networkGroups = [...head, ...zeros.fill('0'), ...tail];
  return `${networkGroups.slice(0, IPV6_NETWORK_GROUP_COUNT).join(':')}::/64`;
}

/**
 * The last entry of `X-Forwarded-For`, which Google's front end appends. A
 * client can send the earlier entries, and Express's `request.ip` is the first.
 * Null without a front end, as in the emulator.
 */
export function getClientAddress(
  forwardedFor: string | undefined,
): string | null {
  const address = forwardedFor?.split(',').at(-1)?.trim();
  if (!address) {
    return null;
  }
  return isIPv6(address) ? toIpv6Network(address) : address;
}
