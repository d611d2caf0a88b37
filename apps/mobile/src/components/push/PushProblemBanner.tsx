import { useTranslation } from 'react-i18next';

import type { PushSettings } from '../../hooks/use-push-settings';
import { usePlatformAdapters } from '../../platform/platform-adapters';
import { PushSetupError } from '../../platform/push-gateway';
import { getErrorMessage } from '../../services/error-message';
import { Banner } from '../ui/Banner';

interface PushProblemBannerProps {
  settings: PushSettings;
  /** The failure of the latest attempt to turn push on or off. */
  error: Error | null;
  onRegister: () => void;
}

/** Names the first thing that keeps notifications from arriving, with its remedy. */
export function PushProblemBanner({ settings, error, onRegister }: PushProblemBannerProps) {
  const { t } = useTranslation('push');
  const { pushGateway } = usePlatformAdapters();
  const { transport, isAllowlisted, isRegistered, hasPermission } = settings;
  const failure = error instanceof PushSetupError ? error.failure : null;

  /** After a reinstall the system has not asked yet, and its settings have no switch for the app. */
  async function restorePermission() {
    if (await pushGateway.requestPermission()) onRegister();
    else await pushGateway.openSystemSettings();
  }

  if (!hasPermission && (isAllowlisted || failure === 'permission_denied')) {
    const action = { label: t('openSettings'), onPress: restorePermission };
    return <Banner message={t('problems.permission_denied')} action={action} />;
  }
  if (failure === 'no_distributor' || failure === 'registration_failed') {
    return <Banner message={t(`problems.${failure}`)} />;
  }
  if (error && !failure) {
    return <Banner tone="danger" message={t('problems.unconfirmed', { reason: getErrorMessage(error) })} />;
  }
  if (transport === null) {
    return <Banner tone="info" message={t('problems.notConfigured')} />;
  }
  if (isAllowlisted && !isRegistered) {
    return (
      <Banner message={t('problems.notRegistered')} action={{ label: t('register'), onPress: onRegister }} />
    );
  }
  return null;
}
