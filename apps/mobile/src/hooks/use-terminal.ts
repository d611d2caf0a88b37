import type { TerminalSize } from '@pennant/shared';
import { useEffect, useEffectEvent, useMemo, useState } from 'react';
import { useStore } from 'zustand';

import { TerminalClient } from '../services/terminal/terminal-client';
import { useAppServices } from './use-app-services';
import { useIsSocketConnected } from './use-realtime';

interface TerminalOptions {
  serverId: string;
  sessionId: string | undefined;
  /** Null until the view is measured. */
  size: TerminalSize | null;
  isFocused: boolean;
}

/** Stays attached while the view has focus, and attaches again after each reconnect. */
export function useTerminal({ serverId, sessionId, size, isFocused }: TerminalOptions) {
  const services = useAppServices();
  const isConnected = useIsSocketConnected(serverId);
  const client = useMemo(
    () => new TerminalClient(services.getRealtimeChannel(serverId)),
    [services, serverId],
  );
  const connection = useStore(client.store, (state) => state.connection);
  const [attemptCount, setAttemptCount] = useState(0);
  const { cols, rows } = size ?? {};
  const canAttach = isFocused && isConnected && size !== null;

  const attachClient = useEffectEvent(() => {
    const timeoutMs = services.settingsStore.getState().requestTimeoutSec * 1000;
    return size ? client.attach({ sessionId, ...size }, timeoutMs) : undefined;
  });
  useEffect(() => (canAttach ? attachClient() : undefined), [canAttach, client, sessionId, attemptCount]);

  useEffect(() => {
    if (connection.status === 'attached' && cols !== undefined && rows !== undefined) {
      client.requestSize({ cols, rows });
    }
  }, [client, connection, cols, rows]);

  // A poll reconnects a dropped socket at once, instead of at the end of the backoff.
  useEffect(() => {
    if (isFocused && !services.getRealtimeChannel(serverId).isConnected) {
      void services.refreshServer(serverId);
    }
  }, [services, serverId, isFocused, attemptCount]);

  return { client, connection, isConnected, reconnect: () => setAttemptCount((count) => count + 1) };
}
