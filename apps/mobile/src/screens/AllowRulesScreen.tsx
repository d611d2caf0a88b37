import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useTranslation } from 'react-i18next';

import { AllowRuleList } from '../components/autonomy/AllowRuleList';
import { CompactHeader } from '../components/layout/CompactHeader';
import { QueryContent } from '../components/layout/QueryContent';
import { ScrollScreen } from '../components/layout/ScrollScreen';
import { EmptyState } from '../components/ui/EmptyState';
import { useServerQuery } from '../hooks/use-server-query';
import { useServer } from '../hooks/use-servers';
import type { RootStackParamList } from '../navigation/routes';

export function AllowRulesScreen({ route }: NativeStackScreenProps<RootStackParamList, 'AllowRules'>) {
  const { t } = useTranslation('autonomy');
  const { serverId } = route.params;
  const server = useServer(serverId);
  const rulesQuery = useServerQuery(serverId, 'listAllowRules', {});

  return (
    <ScrollScreen header={<CompactHeader title={t('rules.title')} subtitle={server?.name} />}>
      <QueryContent query={rulesQuery}>
        {(rules) =>
          rules.length > 0 ? (
            <AllowRuleList serverId={serverId} rules={rules} />
          ) : (
            <EmptyState artwork="lock" title={t('rules.emptyTitle')} message={t('rules.emptyMessage')} />
          )
        }
      </QueryContent>
    </ScrollScreen>
  );
}
