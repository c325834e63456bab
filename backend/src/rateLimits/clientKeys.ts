import ipaddr from 'ipaddr.js';

const IPV6_GROUP_BIT_COUNT = 16;

function getAddressKey(ipAddress: string, ipv6PrefixLength: number): string {
  if (!ipaddr.isValid(ipAddress)) return 'unknown';
  const address = ipaddr.process(ipAddress);
  return address instanceof ipaddr.IPv6
    ? address.parts.slice(0, ipv6PrefixLength / IPV6_GROUP_BIT_COUNT).join(':')
    : address.toString();
}

/** Returns the IPv4 address, or the /64 prefix that one IPv6 device or Wi-Fi network uses. */
export function getClientKey(ipAddress: string): string {
  return getAddressKey(ipAddress, 64);
}

/** Returns the IPv4 address, or the /48 prefix, which is the most that one IPv6 subscriber gets. */
export function getNetworkKey(ipAddress: string): string {
  return getAddressKey(ipAddress, 48);
}
