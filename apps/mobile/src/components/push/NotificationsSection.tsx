import Send from 'lucide-react-native/icons/send';
import { useTranslation } from 'react-i18next';

import { showErrorToast } from '../../hooks/show-error-toast';
import { usePushSettings } from '../../hooks/use-push-settings';
import type { Server } from '../../stores/server-store';
import { showToast } from '../../stores/toast-store';
import { Banner } from '../ui/Banner';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { Section } from '../ui/Section';
import { SkeletonList } from '../ui/Skeleton';
import { SwitchRow } from '../ui/SwitchRow';
import { PushProblemBanner } from './PushProblemBanner';
import { PushStatusRow } from './PushStatusRow';

export function NotificationsSection({ server }: { server: Server }) {
  const { t } = useTranslation('push');
  if (server.isDemo) {
    return (
      <Section label={t('section')} hint={t('demoHint')}>
        <ListGroup>
          <SwitchRow disabled title={t('toggle')} value={false} onValueChange={() => undefined} />
        </ListGroup>
      </Section>
    );
  }
  return (
    <Section label={t('section')}>
      <PushControls server={server} />
    </Section>
  );
}

function PushControls({ server }: { server: Server }) {
  const { t } = useTranslation(['push', 'common']);
  const { settingsQuery, enableMutation, testMutation } = usePushSettings(server);
  const { data: settings, error, isFetching, refetch } = settingsQuery;

  if (!settings) {
    const action = { label: t('common:retry'), onPress: () => void refetch(), isPending: isFetching };
    return error ? (
      <Banner tone="info" message={t('loadFailed')} action={action} />
    ) : (
      <SkeletonList rowCount={2} />
    );
  }

  const { deviceId, isAllowlisted, isRegistered, transport } = settings;

  function sendTest() {
    testMutation.mutate(deviceId, {
      onSuccess: () => showToast(t('test.sent'), 'success'),
      onError: showErrorToast,
    });
  }

  return (
    <>
      <ListGroup>
        <SwitchRow
          title={t('toggle')}
          value={isAllowlisted}
          isPending={enableMutation.isPending}
          disabled={transport === null && !isAllowlisted}
          onValueChange={enableMutation.mutate}
        />
        <PushStatusRow settings={settings} />
        {isAllowlisted && isRegistered && (
          <ListRow icon={Send} title={t('test.send')} isPending={testMutation.isPending} onPress={sendTest} />
        )}
      </ListGroup>
      <PushProblemBanner
        settings={settings}
        error={enableMutation.error}
        onRegister={() => enableMutation.mutate(true)}
      />
    </>
  );
}
