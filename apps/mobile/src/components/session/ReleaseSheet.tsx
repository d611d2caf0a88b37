import { useTranslation } from 'react-i18next';

import { useServerMutation } from '../../hooks/use-server-mutation';
import { getErrorMessage } from '../../services/error-message';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { CodeBlock } from '../ui/CodeBlock';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';

interface ReleaseSheetProps {
  serverId: string;
  sessionId: string;
  machineName: string;
  isOpen: boolean;
  onClose: () => void;
}

export function ReleaseSheet({ serverId, sessionId, machineName, ...sheetProps }: ReleaseSheetProps) {
  const { t } = useTranslation('session');
  const release = useServerMutation(serverId, 'releaseSession');
  const resumeCommand = release.data?.resumeCommand;

  return (
    <Sheet {...sheetProps} title={t('menu.release')} onClosed={release.reset}>
      <Text color="textSecondary">
        {resumeCommand ? t('release.instruction', { machineName }) : t('release.description')}
      </Text>
      {release.error && <Banner tone="danger" message={getErrorMessage(release.error)} />}
      {resumeCommand ? (
        <CodeBlock copyText={resumeCommand} copyLabel={t('release.copy')}>
          {resumeCommand}
        </CodeBlock>
      ) : (
        <Button
          label={t('release.confirm')}
          isPending={release.isPending}
          onPress={() => release.mutate({ params: { id: sessionId } })}
        />
      )}
    </Sheet>
  );
}
