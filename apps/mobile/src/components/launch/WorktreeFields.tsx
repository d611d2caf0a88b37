import type { Repo } from '@pennant/shared';
import { useNavigation } from '@react-navigation/native';
import GitBranch from 'lucide-react-native/icons/git-branch';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useServerQuery } from '../../hooks/use-server-query';
import { getErrorMessage } from '../../services/error-message';
import { getBaseName } from '../../services/path-name';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { Section } from '../ui/Section';
import { SegmentedControl } from '../ui/SegmentedControl';
import { SelectField } from '../ui/SelectField';
import { SelectSheet } from '../ui/SelectSheet';
import type { LaunchFormState } from './launch-form';

interface WorktreeFieldsProps {
  form: LaunchFormState;
  serverId: string;
  repo: Repo | undefined;
}

function NewWorktreeRows({ form, serverId, repo }: WorktreeFieldsProps & { repo: Repo }) {
  const { t } = useTranslation('launch');
  const navigation = useNavigation();
  const baseBranch = useWatch({ control: form.control, name: 'baseBranch' }) ?? repo.branch;
  const branchesQuery = useServerQuery(serverId, 'listBranches', { query: { repo: repo.path } });
  const branches = branchesQuery.data ?? [];
  const [isBranchSheetOpen, setIsBranchSheetOpen] = useState(false);

  return (
    <>
      <ListGroup>
        <ListRow
          title={t('worktree.baseBranch')}
          titleVariant="bodyStrong"
          subtitle={branchesQuery.error ? getErrorMessage(branchesQuery.error) : undefined}
          value={baseBranch ?? t('worktree.detached')}
          hasChevron={branches.length > 0}
          isPending={branchesQuery.isLoading}
          onPress={() => (branches.length > 0 ? setIsBranchSheetOpen(true) : void branchesQuery.refetch())}
        />
        <ListRow
          hasChevron
          title={t('worktree.setup')}
          titleVariant="bodyStrong"
          subtitle={t('worktree.setupHint')}
          onPress={() => navigation.navigate('RepoSettings', { serverId, repo: repo.path })}
        />
      </ListGroup>
      <SelectSheet
        isOpen={isBranchSheetOpen}
        onClose={() => setIsBranchSheetOpen(false)}
        title={t('worktree.baseBranch')}
        options={branches.map((branch) => ({ value: branch, label: branch }))}
        value={baseBranch}
        onChange={(branch) => form.setValue('baseBranch', branch, { shouldDirty: true })}
      />
    </>
  );
}

export function WorktreeFields({ form, serverId, repo }: WorktreeFieldsProps) {
  const { t } = useTranslation('launch');
  const worktree = useWatch({ control: form.control, name: 'worktree' });
  const setWorktree = (path: string | null) => form.setValue('worktree', path, { shouldDirty: true });

  return (
    <Section label={t('worktree.label')}>
      <SegmentedControl
        label={t('worktree.label')}
        options={[
          { value: 'new', label: t('worktree.new') },
          { value: 'existing', label: t('worktree.existing') },
        ]}
        value={worktree === null ? 'new' : 'existing'}
        onChange={(mode) =>
          setWorktree(mode === 'new' ? null : (worktree ?? repo?.worktrees[0]?.path ?? null))
        }
        disabled={!repo}
      />
      {repo && worktree === null && <NewWorktreeRows form={form} serverId={serverId} repo={repo} />}
      {repo && worktree !== null && (
        <SelectField
          label={t('worktree.select')}
          placeholder={t('worktree.placeholder')}
          icon={GitBranch}
          options={repo.worktrees.map(({ path, branch }) => ({
            value: path,
            label: branch ?? t('worktree.detached'),
            detail: path === repo.path ? t('worktree.mainCheckout') : getBaseName(path),
            description: path,
          }))}
          value={worktree}
          onChange={setWorktree}
        />
      )}
    </Section>
  );
}
