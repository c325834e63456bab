import { lookup } from 'node:dns/promises';
import { isIP, type LookupFunction } from 'node:net';

import { createLinkError } from '@dishvane/menu-extraction';
import ipaddr from 'ipaddr.js';
import { Agent, buildConnector } from 'undici';

/** The only IPv6 block that IANA assigns public addresses from. */
const GLOBAL_UNICAST_RANGE = ipaddr.parseCIDR('2000::/3');

/** Decides where downloads may connect. */
export interface LinkNetwork {
  resolveHost: (hostname: string) => Promise<string[]>;
  isAllowedAddress: (address: string) => boolean;
}

/** Returns false for loopback, private, link-local, multicast, tunnelled and reserved addresses. */
export function isPublicAddress(address: string): boolean {
  if (!isIP(address) || !ipaddr.isValid(address)) return false;
  const parsedAddress = ipaddr.parse(address);
  return (
    parsedAddress.range() === 'unicast' &&
    (parsedAddress.kind() === 'ipv4' || parsedAddress.match(GLOBAL_UNICAST_RANGE))
  );
}

export const PUBLIC_NETWORK: LinkNetwork = {
  resolveHost: async (hostname) =>
    (await lookup(hostname, { all: true })).map(({ address }) => address),
  isAllowedAddress: isPublicAddress,
};

function createAddressError(): Error {
  return createLinkError("This link doesn't lead to a public website.");
}

/**
 * Returns a dispatcher that connects only to addresses that `network` allows. The socket uses the
 * addresses that were checked, so a second DNS answer cannot change its destination.
 */
export function createGuardedAgent({ resolveHost, isAllowedAddress }: LinkNetwork): Agent {
  const lookUpAllowedAddresses: LookupFunction = (hostname, _options, callback) => {
    resolveHost(hostname).then(
      (addresses) => {
        if (addresses.length === 0 || !addresses.every(isAllowedAddress))
          callback(createAddressError(), []);
        else
          callback(
            null,
            addresses.map((address) => ({ address, family: isIP(address) }))
          );
      },
      (error: Error) => callback(error, [])
    );
  };
  // With `autoSelectFamily`, Node.js always asks `lookup` for a list of addresses.
  const connect = buildConnector({ lookup: lookUpAllowedAddresses, autoSelectFamily: true });
  return new Agent({
    connect(options, callback) {
      // Node.js does not call `lookup` for a host that is an address.
      if (isIP(options.hostname) && !isAllowedAddress(options.hostname))
        callback(createAddressError(), null);
      else connect(options, callback);
    },
  });
}
