import type { FileDiff } from '@pennant/shared';
import { useQueries } from '@tanstack/react-query';

import { useAppServices } from './use-app-services';
import { getServerQueryOptions } from './use-server-query';

export interface FileDiffState {
  diff: FileDiff | undefined;
  error: Error | null;
  retry: () => void;
}

export function useFileDiffs(
  serverId: string,
  sessionId: string,
  paths: readonly string[],
): Map<string, FileDiffState> {
  const services = useAppServices();
  const queries = useQueries({
    queries: paths.map((path) =>
      getServerQueryOptions(
        services,
        serverId,
        'getFileDiff',
        { params: { id: sessionId }, query: { path } },
        {},
      ),
    ),
  });
  return new Map(
    paths.map((path, index) => {
      const query = queries[index];
      return [path, { diff: query?.data, error: query?.error ?? null, retry: () => void query?.refetch() }];
    }),
  );
}
