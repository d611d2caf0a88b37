import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppServices } from '../../hooks/use-app-services';
import { useSettings } from '../../hooks/use-settings';
import { ListGroup } from '../ui/ListGroup';
import { Section } from '../ui/Section';
import { SwitchRow } from '../ui/SwitchRow';

export function AppLockSection() {
  const { t } = useTranslation('settings');
  const { settingsStore, platformAdapters } = useAppServices();
  const isEnabled = useSettings((settings) => settings.isAppLockEnabled);
  const [error, setError] = useState<string>();

  /** Authenticating before enabling proves that the user will be able to unlock. */
  async function changeAppLock(isAppLockEnabled: boolean) {
    const { appLock } = platformAdapters;
    setError(undefined);
    if (isAppLockEnabled && !(await appLock.isAvailable())) {
      setError(t('lock.unavailable'));
    } else if (isAppLockEnabled && !(await appLock.authenticateUser(t('lock.prompt')))) {
      setError(t('lock.notVerified'));
    } else {
      settingsStore.setState({ isAppLockEnabled });
    }
  }

  return (
    <Section label={t('lock.section')} error={error}>
      <ListGroup>
        <SwitchRow
          title={t('lock.title')}
          subtitle={t('lock.subtitle')}
          value={isEnabled}
          onValueChange={changeAppLock}
        />
      </ListGroup>
    </Section>
  );
}
