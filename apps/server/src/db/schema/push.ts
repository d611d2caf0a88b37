import type { PushRegistration, PushStatus } from '@pennant/shared';
import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { devices } from './devices';

export const pushDevices = sqliteTable('push_devices', {
  /** The cascade also covers a device that a CLI command revokes, in another process. */
  deviceId: text()
    .primaryKey()
    .references(() => devices.id, { onDelete: 'cascade' }),
  /** Null once the push service has reported it dead. `lastDelivery` keeps the reason. */
  registration: text({ mode: 'json' }).$type<PushRegistration>(),
  lastDelivery: text({ mode: 'json' }).$type<PushStatus['lastDelivery']>(),
});

/** One row: the key pair that identifies this server to Web Push endpoints (RFC 8292). */
export const vapidKeys = sqliteTable('vapid_keys', {
  id: integer().primaryKey(),
  publicKey: text().notNull(),
  privateKey: text().notNull(),
});
