import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';

import type { Credentials } from '../services/credentials';
import type { PairingLink } from '../services/pairing-link';
import { verifyConnection } from '../services/verify-connection';
import type { Server } from '../stores/server-store';
import { useAppServices } from './use-app-services';

export interface ServerInput extends Credentials {
  name: string;
  baseUrl: string;
}

/** Returns a function that gives each attempt a signal. Leaving the screen aborts it, so nothing is saved. */
function useAttemptSignal(): () => AbortSignal {
  const controllerRef = useRef<AbortController>(null);
  useEffect(() => () => controllerRef.current?.abort(), []);
  return () => {
    controllerRef.current = new AbortController();
    return controllerRef.current.signal;
  };
}

/** Tests the connection, and saves the server only if the test passes. */
export function useAddServer(pairingLink: PairingLink | null) {
  const services = useAppServices();
  const createSignal = useAttemptSignal();
  // A pairing code works once, so a retry reuses the token that it produced.
  const tokenByPairingCode = useRef(new Map<string, string>()).current;

  async function redeemPairingCode({ baseUrl, headers }: ServerInput, pairingCode: string): Promise<string> {
    const knownToken = tokenByPairingCode.get(pairingCode);
    if (knownToken) return knownToken;

    const { deviceInfo } = services.platformAdapters;
    const body = { pairingCode, deviceId: deviceInfo.getDeviceId(), deviceName: deviceInfo.getDeviceName() };
    const { token } = await services.requestUnsavedServer({ baseUrl, headers }, 'pairDevice', { body });
    tokenByPairingCode.set(pairingCode, token);
    return token;
  }

  return useMutation({
    gcTime: 0,
    async mutationFn(input: ServerInput) {
      const { name, baseUrl, headers } = input;
      const getToken = async () => (pairingLink ? redeemPairingCode(input, pairingLink.code) : input.token);
      const candidate = { baseUrl, headers, getToken, expectedMachineId: pairingLink?.machineId };
      const { machineId, credentials } = await verifyConnection(services, candidate, createSignal());
      await services.serverRegistry.addServer({ name, baseUrl, machineId }, credentials);
    },
  });
}

/** Tests the connection only if it changed, so that a server can be renamed while it is off. */
export function useUpdateServer(server: Server, savedCredentials: Credentials) {
  const services = useAppServices();
  const createSignal = useAttemptSignal();

  return useMutation({
    gcTime: 0,
    async mutationFn({ name, baseUrl, token, headers }: ServerInput) {
      const isConnectionChanged =
        baseUrl !== server.baseUrl ||
        token !== savedCredentials.token ||
        JSON.stringify(headers) !== JSON.stringify(savedCredentials.headers);
      if (isConnectionChanged) {
        const candidate = {
          baseUrl,
          headers,
          getToken: async () => token,
          expectedMachineId: server.machineId,
        };
        await verifyConnection(services, candidate, createSignal());
      }
      await services.serverRegistry.updateServer(server.id, { name, baseUrl }, { token, headers });
    },
  });
}
