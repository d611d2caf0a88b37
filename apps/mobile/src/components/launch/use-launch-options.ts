import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';

import { useServerQuery } from '../../hooks/use-server-query';
import type { LaunchFormState } from './launch-form';

/** Loads the server's repos and models, and selects the first of each while the form has none. */
export function useLaunchOptions(form: LaunchFormState, isServerOffline: boolean) {
  const [serverId, repoPath, modelId, agentType] = useWatch({
    control: form.control,
    name: ['serverId', 'repo', 'model', 'agentType'],
  });
  const reposQuery = useServerQuery(serverId, 'listRepos', {}, { enabled: !isServerOffline });
  const modelsQuery = useServerQuery(serverId, 'listModels', {}, { enabled: !isServerOffline });
  const firstRepo = reposQuery.data?.[0];
  const firstModel = modelsQuery.data?.[0];

  // A remembered choice that no longer exists is not replaced: the user picks again.
  useEffect(() => {
    if (repoPath === '' && firstRepo) form.setValue('repo', firstRepo.path);
  }, [form, repoPath, firstRepo]);
  useEffect(() => {
    if (modelId !== '' || !firstModel) return;
    form.setValue('agentType', firstModel.agentType);
    form.setValue('model', firstModel.id);
  }, [form, modelId, firstModel]);

  return {
    reposQuery,
    modelsQuery,
    selectedRepo: reposQuery.data?.find(({ path }) => path === repoPath),
    selectedModel: modelsQuery.data?.find(
      (model) => model.id === modelId && (agentType === undefined || model.agentType === agentType),
    ),
  };
}
