import { expect, test } from 'vitest';

import { findReachableAddress, listLanInterfaces } from './network-interfaces';

function createInterface(cidr: string, mac: string, internal = false) {
  return [{ family: 'IPv4', address: cidr.split('/')[0], cidr, mac, internal }];
}

const LAN_INTERFACES = {
  lo: createInterface('127.0.0.1/8', '00:00:00:00:00:00', true),
  docker0: createInterface('172.17.0.1/16', '02:42:00:00:00:01'),
  wg0: createInterface('10.8.0.2/32', '00:00:00:00:00:00'),
  eth0: createInterface('192.168.5.20/22', '02:1a:2b:3c:4d:5e'),
};

test('lists only the physical interfaces, with their subnet and broadcast address', () => {
  expect(listLanInterfaces(LAN_INTERFACES)).toEqual([
    {
      address: '192.168.5.20',
      macAddress: '02:1a:2b:3c:4d:5e',
      subnet: '192.168.4.0/22',
      broadcastAddress: '192.168.7.255',
    },
  ]);
});

test('the reachable address is the Tailscale one when there is one', () => {
  const tailscale0 = createInterface('100.101.102.103/32', '00:00:00:00:00:00');

  expect(findReachableAddress({ ...LAN_INTERFACES, tailscale0 })).toBe('100.101.102.103');
});

test('the reachable address is otherwise the LAN one', () => {
  expect(findReachableAddress(LAN_INTERFACES)).toBe('192.168.5.20');
});
