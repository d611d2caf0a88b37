import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAppServices } from '../../hooks/use-app-services';
import type { PairingLink } from '../../services/pairing-link';
import { formatServerAddress } from '../../services/server-address';
import { SPACING } from '../../theme/metrics';
import { Banner } from '../ui/Banner';
import { BracketCard } from '../ui/BracketCard';
import { MachineIdenticon } from '../ui/MachineIdenticon';
import { SectionLabel } from '../ui/SectionLabel';
import { Text } from '../ui/Text';

/** Any web page can open a pairing link, so the card says what confirming it does. */
export function PairingCard({ pairingLink: { name, machineId } }: { pairingLink: PairingLink }) {
  const { t } = useTranslation('onboarding');
  const savedServer = useAppServices().serverRegistry.findServerByMachineId(machineId);
  return (
    <BracketCard tone="primary">
      <SectionLabel>{t('pairing.label')}</SectionLabel>
      <View style={styles.titleRow}>
        <MachineIdenticon machineId={machineId} size={32} />
        <Text variant="title" numberOfLines={3} style={styles.title}>
          {t('pairing.title', { name: name || t('pairing.unnamed') })}
        </Text>
      </View>
      <Text color="textSecondary">{t('pairing.message')}</Text>
      {savedServer && (
        <Banner
          message={t('pairing.replaces', {
            name: savedServer.name,
            address: formatServerAddress(savedServer.baseUrl),
          })}
        />
      )}
    </BracketCard>
  );
}

const styles = StyleSheet.create({
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  title: { flex: 1 },
});
