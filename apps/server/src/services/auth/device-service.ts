import { randomUUID } from 'node:crypto';

import { ApiError, type Device, type PairRequest } from '@pennant/shared';
import { and, eq, gt, lte } from 'drizzle-orm';

import { devices, pairingCodes } from '../../db/schema/devices';
import type { ServiceContext } from '../service-context';
import { generatePairingCode, generateToken, hashSecret } from './secret';

export const PAIRING_CODE_LIFETIME_MINUTES = 10;

/** Issues and revokes the credentials of devices. Only their hashes are stored. */
export class DeviceService {
  constructor(private readonly context: Pick<ServiceContext, 'database' | 'eventBus'>) {}

  listDevices(currentDeviceId?: string): Device[] {
    const rows = this.context.database.select().from(devices).orderBy(devices.createdAt).all();
    return rows.map(({ tokenHash, ...device }) => ({ ...device, isCurrent: device.id === currentDeviceId }));
  }

  /** Returns the device's new token, which replaces the one that it had. */
  createToken(name: string, deviceId: string = randomUUID(), token = generateToken()): string {
    const values = { name, tokenHash: hashSecret(token) };
    this.context.database
      .insert(devices)
      .values({ ...values, id: deviceId, createdAt: new Date().toISOString() })
      .onConflictDoUpdate({ target: devices.id, set: values })
      .run();
    return token;
  }

  revokeDevice(deviceId: string): void {
    const { changes } = this.context.database.delete(devices).where(eq(devices.id, deviceId)).run();
    if (changes === 0) {
      throw new ApiError('not_found', `No device has id ${JSON.stringify(deviceId)}`);
    }
    this.context.eventBus.emit('tokenRevoked', deviceId);
  }

  createPairingCode(): string {
    const { database } = this.context;
    const pairingCode = generatePairingCode();
    const expiresAt = new Date(Date.now() + PAIRING_CODE_LIFETIME_MINUTES * 60_000).toISOString();
    database.delete(pairingCodes).where(lte(pairingCodes.expiresAt, new Date().toISOString())).run();
    database
      .insert(pairingCodes)
      .values({ codeHash: hashSecret(pairingCode), expiresAt })
      .run();
    return pairingCode;
  }

  /** Exchanges the code for a token. Returns null when the code is unknown, used or expired. */
  redeemPairingCode({ pairingCode, deviceId, deviceName }: PairRequest): string | null {
    const isRedeemable = and(
      eq(pairingCodes.codeHash, hashSecret(pairingCode.trim().toLowerCase())),
      gt(pairingCodes.expiresAt, new Date().toISOString()),
    );
    const token = this.context.database.transaction((transaction) => {
      const { changes } = transaction.delete(pairingCodes).where(isRedeemable).run();
      return changes > 0 ? this.createToken(deviceName, deviceId) : null;
    });
    if (token) {
      this.context.eventBus.emit('tokenRevoked', deviceId);
    }
    return token;
  }
}
