import { replaceEqualDeep } from '@tanstack/react-query';
import { useRef } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { type Reachability, selectReachability } from '../stores/reachability-store';
import type { Server } from '../stores/server-store';
import { useAppServices } from './use-app-services';

export function useReachability(serverId: string): Reachability {
  return useStore(
    useAppServices().reachabilityStore,
    useShallow((state) => selectReachability(state, serverId)),
  );
}

/** Parallel to `servers`. The array keeps its identity until an element changes. */
export function useReachabilities(servers: Server[]): Reachability[] {
  const previous = useRef<Reachability[]>([]);
  return useStore(useAppServices().reachabilityStore, (state) => {
    const reachabilities = servers.map(({ id }) => selectReachability(state, id));
    previous.current = replaceEqualDeep(previous.current, reachabilities);
    return previous.current;
  });
}
