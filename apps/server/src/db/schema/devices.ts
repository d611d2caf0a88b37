import { sqliteTable, text } from 'drizzle-orm/sqlite-core';

export const devices = sqliteTable('devices', {
  id: text().primaryKey(),
  name: text().notNull(),
  tokenHash: text().notNull().unique('devices_token_hash_unique'),
  createdAt: text().notNull(),
  lastSeenAt: text(),
});

export const pairingCodes = sqliteTable('pairing_codes', {
  codeHash: text().primaryKey(),
  expiresAt: text().notNull(),
});
