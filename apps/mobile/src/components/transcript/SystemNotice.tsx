import type { SystemEventCode } from '@pennant/shared';
import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import Gauge from 'lucide-react-native/icons/gauge';
import GitBranch from 'lucide-react-native/icons/git-branch';
import Info from 'lucide-react-native/icons/info';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ColorName } from '../../theme/colors';
import { SPACING } from '../../theme/metrics';
import { Banner } from '../ui/Banner';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import type { EventOfKind } from './transcript-rows';

const FAILURE_CODES: readonly SystemEventCode[] = ['agent_failed', 'agent_unauthenticated', 'setup_failed'];

const ICON_PROPS_BY_CODE: Partial<Record<SystemEventCode, { icon: LucideIcon; color?: ColorName }>> = {
  worktree_created: { icon: GitBranch },
  copy_path_missing: { icon: TriangleAlert, color: 'warningText' },
  permission_approved: { icon: Check, color: 'success' },
  permission_denied: { icon: X, color: 'danger' },
  permission_expired: { icon: Clock },
  question_answered: { icon: Check, color: 'success' },
  question_expired: { icon: Clock },
  spend_cap_reached: { icon: Gauge, color: 'warningText' },
  model_retrying: { icon: RotateCw, color: 'warningText' },
  server_restarted: { icon: TriangleAlert, color: 'warningText' },
};

export function SystemNotice({ event: { payload, text } }: { event: EventOfKind<'system'> }) {
  const { t } = useTranslation('transcript');
  const summary = payload ? t(`system.${payload.code}`, { detail: payload.detail ?? '' }) : text;

  if (payload && FAILURE_CODES.includes(payload.code)) {
    return <Banner tone="danger" title={`${summary}.`} message={payload.message ?? ''} />;
  }
  return (
    <View style={styles.notice}>
      <View style={styles.icon}>
        <Icon size={14} icon={Info} color="textTertiary" {...(payload && ICON_PROPS_BY_CODE[payload.code])} />
      </View>
      <View style={styles.text}>
        <Text variant="secondary" color="textTertiary">
          {summary}
        </Text>
        {payload?.message ? (
          <Text selectable variant="secondaryMedium">
            {payload.message}
          </Text>
        ) : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: SPACING.sm },
  icon: { paddingTop: 2 },
  text: { flex: 1 },
});
