import * as z from 'zod';

import type { SecureStorage } from '../platform/storage';

const credentialsSchema = z.object({
  token: z.string().nullable(),
  /** Extra headers for an access proxy. */
  headers: z.record(z.string(), z.string()),
});
export type Credentials = z.infer<typeof credentialsSchema>;

const getStorageKey = (serverId: string) => `server.${serverId}`;

export function createCredentialStorage(secureStorage: SecureStorage) {
  return {
    async readCredentials(serverId: string): Promise<Credentials> {
      const json = await secureStorage.getItem(getStorageKey(serverId));
      return json === null ? { token: null, headers: {} } : credentialsSchema.parse(JSON.parse(json));
    },
    writeCredentials: (serverId: string, credentials: Credentials) =>
      secureStorage.setItem(getStorageKey(serverId), JSON.stringify(credentials)),
    deleteCredentials: (serverId: string) => secureStorage.removeItem(getStorageKey(serverId)),
  };
}

export type CredentialStorage = ReturnType<typeof createCredentialStorage>;
