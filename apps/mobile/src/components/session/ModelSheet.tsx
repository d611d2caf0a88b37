import type { Session } from '@pennant/shared';
import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';

import { useServerMutation } from '../../hooks/use-server-mutation';
import { useServerQuery } from '../../hooks/use-server-query';
import { getErrorMessage } from '../../services/error-message';
import { Banner } from '../ui/Banner';
import { Icon } from '../ui/Icon';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { Sheet } from '../ui/Sheet';
import { SkeletonList } from '../ui/Skeleton';

interface ModelSheetProps {
  serverId: string;
  session: Session;
  isOpen: boolean;
  onClose: () => void;
}

export function ModelSheet({ serverId, session, isOpen, onClose }: ModelSheetProps) {
  const { t } = useTranslation(['session', 'common']);
  const modelsQuery = useServerQuery(serverId, 'listModels', {}, { enabled: isOpen });
  const modelUpdate = useServerMutation(serverId, 'updateSession', { onSuccess: onClose });
  const models = modelsQuery.data?.filter(({ agentType }) => agentType === session.agentType);

  return (
    <Sheet isOpen={isOpen} onClose={onClose} onClosed={modelUpdate.reset} title={t('menu.model')}>
      {modelsQuery.isPending && <SkeletonList rowCount={3} />}
      {modelsQuery.error && (
        <Banner
          tone="danger"
          message={getErrorMessage(modelsQuery.error)}
          action={{ label: t('common:retry'), onPress: () => void modelsQuery.refetch() }}
        />
      )}
      {modelUpdate.error && <Banner tone="danger" message={getErrorMessage(modelUpdate.error)} />}
      {models && (
        <ListGroup>
          {models.map(({ id, name }) => (
            <ListRow
              key={id}
              role="radio"
              title={name}
              isChecked={id === session.model}
              isPending={modelUpdate.isPending && modelUpdate.variables.body.model === id}
              trailing={id === session.model && <Icon icon={Check} color="primary" />}
              onPress={() => modelUpdate.mutate({ params: { id: session.id }, body: { model: id } })}
            />
          ))}
        </ListGroup>
      )}
    </Sheet>
  );
}
