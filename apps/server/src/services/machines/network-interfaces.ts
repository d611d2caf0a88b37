import { networkInterfaces, type NetworkInterfaceInfo } from 'node:os';

import { getIpRange, type NetworkInterface } from '@pennant/shared';
import ipaddr from 'ipaddr.js';

type InterfaceTable = NodeJS.Dict<NetworkInterfaceInfo[]>;

export interface LanInterface extends NetworkInterface {
  address: string;
  broadcastAddress: string;
}

/** Container and VM networks have the same subnet on every machine, and no other machine can reach them. */
const VIRTUAL_INTERFACE_PATTERN =
  /^(docker|podman|cni|flannel|veth|virbr|lx[cd]br|br-[0-9a-f]{12}|vmnet|vboxnet|bridge1\d\d)/;
/** What Node reports for a tunnel. */
const NO_MAC_ADDRESS = '00:00:00:00:00:00';

function listExternalAddresses(interfaces: InterfaceTable): NetworkInterfaceInfo[] {
  return Object.entries(interfaces)
    .filter(([name]) => !VIRTUAL_INTERFACE_PATTERN.test(name))
    .flatMap(([, addresses = []]) => addresses)
    .filter(({ family, internal }) => family === 'IPv4' && !internal);
}

/** Lists the Ethernet and Wi-Fi interfaces that have an IPv4 address. */
export function listLanInterfaces(interfaces: InterfaceTable = networkInterfaces()): LanInterface[] {
  return listExternalAddresses(interfaces).flatMap(({ address, cidr, mac }) => {
    if (!cidr || mac === NO_MAC_ADDRESS) {
      return [];
    }
    const [, prefixLength] = ipaddr.IPv4.parseCIDR(cidr);
    return {
      address,
      macAddress: mac,
      subnet: `${ipaddr.IPv4.networkAddressFromCIDR(cidr)}/${prefixLength}`,
      broadcastAddress: ipaddr.IPv4.broadcastAddressFromCIDR(cidr).toString(),
    };
  });
}

/** Returns the address that a phone is most likely to reach: the Tailscale one, else a private one. */
export function findReachableAddress(interfaces: InterfaceTable = networkInterfaces()): string | undefined {
  const addresses = [...listLanInterfaces(interfaces), ...listExternalAddresses(interfaces)]
    .map(({ address }) => address)
    // An interface assigns itself such an address when it is not on a network.
    .filter((address) => !address.startsWith('169.254.'));
  return (
    addresses.find((address) => getIpRange(address) === 'tailscale') ??
    addresses.find((address) => getIpRange(address) === 'lan')
  );
}
