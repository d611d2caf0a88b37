import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';

import { usePlatformAdapters } from '../../platform/platform-adapters';
import { isPairingLink } from '../../services/pairing-link';
import { SPACING } from '../../theme/metrics';
import { Button } from '../ui/Button';
import { Section } from '../ui/Section';
import { Text } from '../ui/Text';

interface PasteLinkSectionProps {
  hasIncompleteLink: boolean;
  onPaste: (link: string) => void;
}

export function PasteLinkSection({ hasIncompleteLink, onPaste }: PasteLinkSectionProps) {
  const { t } = useTranslation('onboarding');
  const { clipboard } = usePlatformAdapters();
  const [isLinkMissing, setIsLinkMissing] = useState(false);
  const linkError = hasIncompleteLink ? t('add.incompleteLink') : undefined;

  async function pasteLink() {
    const text = await clipboard.getText();
    setIsLinkMissing(!isPairingLink(text));
    if (isPairingLink(text)) onPaste(text);
  }

  return (
    <>
      <Section hint={t('add.pasteHint')} error={isLinkMissing ? t('add.noLink') : linkError}>
        <Button variant="secondary" icon={ClipboardPaste} label={t('add.paste')} onPress={pasteLink} />
      </Section>
      <View style={styles.separator}>
        <Divider bold style={styles.line} />
        <Text variant="secondary" color="textTertiary">
          {t('add.manual')}
        </Text>
        <Divider bold style={styles.line} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  separator: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  line: { flex: 1 },
});
