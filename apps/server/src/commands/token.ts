import { stripVTControlCharacters } from 'node:util';

import { nameSchema } from '@pennant/shared';

import type { Config } from '../config';
import { parseInput } from '../validation';
import { withDeviceStore } from './device-store';

export function createToken(config: Config, name: string): void {
  const deviceName = parseInput(nameSchema, name, '--name');
  console.log(withDeviceStore(config, (devices) => devices.createToken(deviceName)));
}

export function listTokens(config: Config): void {
  const rows = withDeviceStore(config, (devices) => devices.listDevices()).map((device) => [
    device.id,
    device.createdAt,
    device.lastSeenAt ?? 'never',
    device.name,
  ]);
  for (const row of [['ID', 'CREATED', 'LAST SEEN', 'NAME'], ...rows]) {
    const line = row.map((cell, index) => cell.padEnd(index === 0 ? 36 : 24)).join('  ');
    // Devices choose their own id and name.
    console.log(
      stripVTControlCharacters(line)
        .replace(/\p{Cc}/gu, ' ')
        .trimEnd(),
    );
  }
}

export function revokeToken(config: Config, deviceId: string): void {
  withDeviceStore(config, (devices) => devices.revokeDevice(deviceId.trim()));
  console.log(`Revoked ${deviceId}`);
}
