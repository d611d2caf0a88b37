import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { type ReactNode, useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../theme/metrics';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';
import { DetailPaneContext } from './SplitView';

interface CompactHeaderProps {
  title: string;
  subtitle?: string;
  actions?: ReactNode;
}

/** The header of a pushed screen. It has no back button in the detail pane of a SplitView. */
export function CompactHeader({ title, subtitle, actions }: CompactHeaderProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isInDetailPane = useContext(DetailPaneContext);

  return (
    <View style={[styles.header, isInDetailPane && styles.withoutBackButton]}>
      {!isInDetailPane && (
        <IconButton icon={ChevronLeft} iconSize={24} label={t('back')} onPress={() => navigation.goBack()} />
      )}
      <View style={styles.titles}>
        <Text role="heading" variant="title" numberOfLines={1}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="secondary" color="textTertiary" numberOfLines={1} maxFontSizeMultiplier={1.5}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    minHeight: 56,
    paddingHorizontal: SPACING.sm,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.xs,
  },
  withoutBackButton: { paddingLeft: SPACING.lg },
  titles: { flex: 1 },
});
