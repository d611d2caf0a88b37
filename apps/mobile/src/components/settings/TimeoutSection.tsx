import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAppServices } from '../../hooks/use-app-services';
import { useSettings } from '../../hooks/use-settings';
import { MAX_REQUEST_TIMEOUT_SEC, MIN_REQUEST_TIMEOUT_SEC } from '../../stores/settings-store';
import { SPACING } from '../../theme/metrics';
import { IconButton } from '../ui/IconButton';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { Section } from '../ui/Section';
import { Text } from '../ui/Text';

const STEP_SEC = 5;

export function TimeoutSection() {
  const { t } = useTranslation('settings');
  const { settingsStore } = useAppServices();
  const timeoutSec = useSettings((settings) => settings.requestTimeoutSec);

  return (
    <Section label={t('timeout.section')} hint={t('timeout.hint')}>
      <ListGroup>
        <ListRow
          title={t('timeout.title')}
          value={
            <View style={styles.stepper}>
              <IconButton
                icon={Minus}
                iconSize={18}
                label={t('timeout.decrease')}
                disabled={timeoutSec <= MIN_REQUEST_TIMEOUT_SEC}
                onPress={() => settingsStore.setState({ requestTimeoutSec: timeoutSec - STEP_SEC })}
              />
              <Text aria-live="polite" variant="bodyStrong" style={styles.value}>
                {t('timeout.value', { seconds: timeoutSec })}
              </Text>
              <IconButton
                icon={Plus}
                iconSize={18}
                label={t('timeout.increase')}
                disabled={timeoutSec >= MAX_REQUEST_TIMEOUT_SEC}
                onPress={() => settingsStore.setState({ requestTimeoutSec: timeoutSec + STEP_SEC })}
              />
            </View>
          }
        />
      </ListGroup>
    </Section>
  );
}

const styles = StyleSheet.create({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    marginVertical: -SPACING.sm,
    marginRight: -SPACING.md,
  },
  value: { minWidth: 40, textAlign: 'center', fontVariant: ['tabular-nums'] },
});
