import type { AllowRule } from '@pennant/shared';
import Trash from 'lucide-react-native/icons/trash-2';
import { useTranslation } from 'react-i18next';

import { showErrorToast } from '../../hooks/show-error-toast';
import { useServerMutation } from '../../hooks/use-server-mutation';
import { formatTimeAgo } from '../../locales/format';
import { getBaseName } from '../../services/path-name';
import { showToast } from '../../stores/toast-store';
import { IconButton } from '../ui/IconButton';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { Section } from '../ui/Section';
import { Text } from '../ui/Text';

function AllowRuleRow({ serverId, rule }: { serverId: string; rule: AllowRule }) {
  const { t } = useTranslation('autonomy');
  const deleteRule = useServerMutation(serverId, 'deleteAllowRule', {
    invalidates: ['listAllowRules'],
    onSuccess: () => showToast(t('rules.removed')),
    onError: showErrorToast,
  });
  return (
    <ListRow
      title={rule.value}
      titleVariant="codeStrong"
      subtitle={t('rules.added', { kind: t(`rules.kind.${rule.kind}`), time: formatTimeAgo(rule.createdAt) })}
      trailing={
        <IconButton
          icon={Trash}
          iconSize={18}
          color="danger"
          label={t('rules.remove', { value: rule.value })}
          isPending={deleteRule.isPending}
          onPress={() => deleteRule.mutate({ params: { id: rule.id } })}
        />
      }
    />
  );
}

export function AllowRuleList({ serverId, rules }: { serverId: string; rules: AllowRule[] }) {
  const { t } = useTranslation('autonomy');
  const repoPaths = [...new Set(rules.map((rule) => rule.repo))].sort();
  return (
    <>
      <Text color="textSecondary">{t('rules.hint')}</Text>
      {repoPaths.map((repoPath) => (
        <Section key={repoPath} label={getBaseName(repoPath)} hint={repoPath}>
          <ListGroup>
            {rules
              .filter((rule) => rule.repo === repoPath)
              .map((rule) => (
                <AllowRuleRow key={rule.id} serverId={serverId} rule={rule} />
              ))}
          </ListGroup>
        </Section>
      ))}
    </>
  );
}
