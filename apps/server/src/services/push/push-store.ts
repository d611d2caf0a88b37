import type { PushRegistration, PushStatus } from '@pennant/shared';
import { and, eq, isNotNull } from 'drizzle-orm';

import type { Database } from '../../db/database';
import { pushDevices, vapidKeys } from '../../db/schema/push';

export interface VapidKeys {
  publicKey: string;
  privateKey: string;
}

export class PushStore {
  constructor(private readonly database: Database) {}

  findRegistration(deviceId: string): PushRegistration | null {
    return this.findRow(deviceId)?.registration ?? null;
  }

  findLastDelivery(deviceId: string): PushStatus['lastDelivery'] {
    return this.findRow(deviceId)?.lastDelivery ?? null;
  }

  listRegisteredDeviceIds(): string[] {
    const rows = this.database.select().from(pushDevices).where(isNotNull(pushDevices.registration)).all();
    return rows.map(({ deviceId }) => deviceId);
  }

  saveRegistration(deviceId: string, registration: PushRegistration): void {
    this.database
      .insert(pushDevices)
      .values({ deviceId, registration })
      .onConflictDoUpdate({ target: pushDevices.deviceId, set: { registration } })
      .run();
  }

  deleteDevice(deviceId: string): void {
    this.database.delete(pushDevices).where(eq(pushDevices.deviceId, deviceId)).run();
  }

  /** A registration that has replaced `deadRegistration` in the meantime is kept. */
  dropRegistration(deviceId: string, deadRegistration: PushRegistration): void {
    this.database
      .update(pushDevices)
      .set({ registration: null })
      .where(and(eq(pushDevices.deviceId, deviceId), eq(pushDevices.registration, deadRegistration)))
      .run();
  }

  recordDelivery(deviceId: string, error: string | null): void {
    this.database
      .update(pushDevices)
      .set({ lastDelivery: { at: new Date().toISOString(), error } })
      .where(eq(pushDevices.deviceId, deviceId))
      .run();
  }

  async getOrCreateVapidKeys(): Promise<VapidKeys> {
    const { generateVAPIDKeys } = await import('web-push');
    return (
      this.database.select().from(vapidKeys).get() ??
      this.database.insert(vapidKeys).values(generateVAPIDKeys()).returning().get()
    );
  }

  private findRow(deviceId: string) {
    return this.database.select().from(pushDevices).where(eq(pushDevices.deviceId, deviceId)).get();
  }
}
