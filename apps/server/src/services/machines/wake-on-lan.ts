import { createSocket } from 'node:dgram';
import { once } from 'node:events';

export const WAKE_ON_LAN_PORT = 9;

export interface UdpDestination {
  address: string;
  port: number;
}

/** Six 0xFF bytes, then the MAC address 16 times. */
function createMagicPacket(macAddress: string): Buffer {
  return Buffer.from('ff'.repeat(6) + macAddress.replaceAll(':', '').repeat(16), 'hex');
}

export async function sendMagicPacket(macAddress: string, { address, port }: UdpDestination): Promise<void> {
  const socket = createSocket('udp4');
  try {
    await once(socket.bind(), 'listening');
    socket.setBroadcast(true);
    await new Promise<void>((resolve, reject) => {
      socket.send(createMagicPacket(macAddress), port, address, (error) =>
        error ? reject(error) : resolve(),
      );
    });
  } finally {
    socket.close();
  }
}
