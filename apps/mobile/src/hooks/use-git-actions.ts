import type { RunResult } from '@pennant/shared';

import { i18n } from '../locales/i18n';
import { getQueryKey } from '../services/query-keys';
import { showToast } from '../stores/toast-store';
import { showErrorToast } from './show-error-toast';
import { useAppServices } from './use-app-services';
import { useServerMutation } from './use-server-mutation';

/** Commit, push and pull request. Each answers with the new result, which replaces the cached one. */
export function useGitActions(serverId: string, sessionId: string, onCommitted: () => void) {
  const { queryClient, platformAdapters } = useAppServices();

  function applyResult(result: RunResult, message: string) {
    queryClient.setQueryData(getQueryKey(serverId, 'getResult', { params: { id: sessionId } }), result);
    platformAdapters.haptics.playFeedback('success');
    showToast(message, 'success');
  }

  return {
    commit: useServerMutation(serverId, 'commitChanges', {
      onSuccess: (result) => {
        applyResult(result, i18n.t('result:done.commit'));
        onCommitted();
      },
    }),
    push: useServerMutation(serverId, 'pushBranch', {
      onSuccess: (result) =>
        applyResult(result, i18n.t('result:done.push', { branch: result.worktreeState?.branch })),
      onError: showErrorToast,
    }),
    openPullRequest: useServerMutation(serverId, 'openPullRequest', {
      onSuccess: (result) => applyResult(result, i18n.t('result:done.openPullRequest')),
      onError: showErrorToast,
    }),
  };
}
