import { ApiError, type PairRequest } from '@pennant/shared';
import { eq, sql } from 'drizzle-orm';
import { LRUCache } from 'lru-cache';

import { devices } from '../../db/schema/devices';
import type { ServiceContext } from '../service-context';
import type { DeviceService } from './device-service';
import { hashSecret } from './secret';

export const MAX_FAILED_ATTEMPTS = 10;
export const FAILED_ATTEMPT_WINDOW_SECONDS = 60;
const LAST_SEEN_RESOLUTION_MS = 60_000;

/** Checks the credentials that clients present. The rate limit applies only to invalid ones. */
export class AuthService {
  private readonly failedHashesByAddress = new LRUCache<string, Set<string>>({
    max: 1000,
    ttl: FAILED_ATTEMPT_WINDOW_SECONDS * 1000,
  });
  private readonly deviceByTokenHash;

  constructor(
    private readonly context: Pick<ServiceContext, 'database' | 'logger'>,
    private readonly deviceService: DeviceService,
  ) {
    this.deviceByTokenHash = context.database
      .select({ id: devices.id, lastSeenAt: devices.lastSeenAt })
      .from(devices)
      .where(eq(devices.tokenHash, sql.placeholder('tokenHash')))
      .prepare();
  }

  /** Reads the database on every call, because another process can revoke a token. */
  isTokenValid(token: string): boolean {
    return this.deviceByTokenHash.get({ tokenHash: hashSecret(token) }) !== undefined;
  }

  /** Returns the id of the device that holds `token`. */
  authenticate(token: string, remoteAddress: string): string {
    if (!token) {
      throw new ApiError('unauthorized', 'An access token is required');
    }
    const device = this.deviceByTokenHash.get({ tokenHash: hashSecret(token) });
    if (!device) {
      this.recordFailedAttempt(token, remoteAddress);
      throw new ApiError('unauthorized', 'The access token is invalid or revoked');
    }
    if (!device.lastSeenAt || Date.now() - Date.parse(device.lastSeenAt) > LAST_SEEN_RESOLUTION_MS) {
      this.updateLastSeenAt(device.id);
    }
    return device.id;
  }

  pairDevice(request: PairRequest, remoteAddress: string): { token: string } {
    const token = this.deviceService.redeemPairingCode(request);
    if (!token) {
      this.recordFailedAttempt(request.pairingCode, remoteAddress);
      throw new ApiError('invalid_pairing_code', 'pairingCode is invalid, already used or expired');
    }
    this.context.logger.info({ deviceId: request.deviceId, deviceName: request.deviceName }, 'Device paired');
    return { token };
  }

  /** Counts distinct secrets, so a phone that polls with one revoked token keeps receiving 401. */
  private recordFailedAttempt(secret: string, remoteAddress: string): void {
    const failedHashes = this.failedHashesByAddress.get(remoteAddress) ?? new Set();
    const secretHash = hashSecret(secret);
    if (failedHashes.has(secretHash)) {
      return;
    }
    if (failedHashes.size >= MAX_FAILED_ATTEMPTS) {
      throw new ApiError(
        'rate_limited',
        `More than ${MAX_FAILED_ATTEMPTS} failed attempts; retry in ${FAILED_ATTEMPT_WINDOW_SECONDS} seconds`,
      );
    }
    this.failedHashesByAddress.set(remoteAddress, failedHashes.add(secretHash));
    this.context.logger.warn({ remoteAddress }, 'Rejected an invalid credential');
  }

  private updateLastSeenAt(deviceId: string): void {
    const lastSeenAt = new Date().toISOString();
    try {
      this.context.database.update(devices).set({ lastSeenAt }).where(eq(devices.id, deviceId)).run();
    } catch (error) {
      // Reads and Stop must keep working on a full disk.
      this.context.logger.debug({ err: error, deviceId }, 'Failed to store lastSeenAt');
    }
  }
}
