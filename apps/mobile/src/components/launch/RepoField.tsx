import type { Repo } from '@pennant/shared';
import FolderGit2 from 'lucide-react-native/icons/folder-git-2';
import { useTranslation } from 'react-i18next';

import { SelectField } from '../ui/SelectField';
import type { LaunchFormState } from './launch-form';

interface RepoFieldProps {
  form: LaunchFormState;
  repos: Repo[] | undefined;
  selectedRepo: Repo | undefined;
  serverName: string;
  isLoading: boolean;
}

export function RepoField({ form, repos, selectedRepo, serverName, isLoading }: RepoFieldProps) {
  const { t } = useTranslation('launch');

  function selectRepo(path: string): void {
    if (path === selectedRepo?.path) return;
    form.setValue('repo', path, { shouldDirty: true });
    form.setValue('worktree', null);
    form.setValue('baseBranch', null);
  }

  return (
    <SelectField
      label={t('repo.label')}
      placeholder={t('repo.placeholder')}
      icon={FolderGit2}
      options={(repos ?? []).map(({ path, name, branch }) => ({
        value: path,
        label: name,
        detail: branch ?? undefined,
        description: path,
      }))}
      value={selectedRepo?.path}
      onChange={selectRepo}
      isLoading={isLoading}
      error={repos?.length === 0 ? t('repo.none', { name: serverName }) : undefined}
    />
  );
}
