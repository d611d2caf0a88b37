import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Layers from 'lucide-react-native/icons/layers';
import Settings from 'lucide-react-native/icons/settings';
import Waypoints from 'lucide-react-native/icons/waypoints';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from 'react-native-paper';

import { Icon } from '../components/ui/Icon';
import { PennantMark } from '../components/ui/PennantMark';
import { Text } from '../components/ui/Text';
import { Touchable } from '../components/ui/Touchable';
import { useIsWideLayout } from '../hooks/use-is-wide-layout';
import { usePendingRequestCount } from '../hooks/use-pending-request-count';
import { RADIUS, SIZES, SPACING } from '../theme/metrics';
import { createThemedStyles } from '../theme/theme';
import { FONTS } from '../theme/typography';
import type { TabParamList } from './routes';

const MAX_BADGE_COUNT = 99;

const ICON_BY_TAB: Record<keyof TabParamList, LucideIcon> = {
  SessionList: Layers,
  Notes: Waypoints,
  Usage: ChartColumn,
  Settings,
};

/** A bottom bar on a phone, and a sidebar on a tablet. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isSidebar = useIsWideLayout();
  const pendingRequestCount = usePendingRequestCount();
  const safeAreaStyle = isSidebar
    ? { paddingTop: insets.top + SPACING.lg, marginLeft: insets.left }
    : { paddingBottom: insets.bottom, paddingLeft: insets.left, paddingRight: insets.right };

  return (
    <View role="tablist" style={[isSidebar ? styles.sidebar : styles.bottomBar, safeAreaStyle]}>
      {isSidebar && (
        <View style={styles.mark}>
          <PennantMark height={36} />
        </View>
      )}
      {state.routes.map((route, index) => {
        const tabName = route.name as keyof TabParamList;
        const label = t(`tabs.${tabName}`);
        const isSelected = index === state.index;
        const color = isSelected ? 'primary' : 'textTertiary';
        const badgeCount = tabName === 'SessionList' ? pendingRequestCount : 0;

        function selectTab() {
          // Lists listen to this event to scroll to the top.
          navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
          navigation.navigate(route.name, route.params);
        }

        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-selected={isSelected}
            aria-label={badgeCount > 0 ? t('tabs.waiting', { label, count: badgeCount }) : label}
            accessibilityShowsLargeContentViewer
            accessibilityLargeContentTitle={label}
            onPress={selectTab}
            style={[
              styles.tab,
              isSidebar ? styles.sidebarTab : styles.bottomTab,
              isSidebar && isSelected && styles.selected,
            ]}
          >
            <View>
              <Icon icon={ICON_BY_TAB[tabName]} size={22} color={color} />
              {badgeCount > 0 && (
                <Badge size={18} allowFontScaling={false} style={styles.badge}>
                  {badgeCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : badgeCount}
                </Badge>
              )}
            </View>
            <Text variant="label" color={color} numberOfLines={1} maxFontSizeMultiplier={1.1}>
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bottomBar: {
    flexDirection: 'row',
    borderTopWidth: SIZES.outline,
    borderTopColor: colors.outline,
    backgroundColor: colors.surface,
  },
  sidebar: {
    width: 100,
    gap: SPACING.sm,
    paddingHorizontal: SPACING.sm,
    borderRightWidth: SIZES.outline,
    borderRightColor: colors.outline,
    backgroundColor: colors.surface,
  },
  mark: { alignItems: 'center', marginBottom: SPACING.lg },
  tab: { alignItems: 'center', justifyContent: 'center', gap: 2 },
  bottomTab: { flex: 1, paddingTop: SPACING.sm + 2, paddingBottom: SPACING.xs },
  sidebarTab: { paddingVertical: SPACING.md, borderRadius: RADIUS.control },
  selected: { backgroundColor: colors.primaryMuted },
  badge: {
    position: 'absolute',
    top: -6,
    left: 16,
    maxWidth: 36,
    fontFamily: FONTS.semiBold,
    fontSize: 11,
    lineHeight: 18,
  },
}));
