import Hand from 'lucide-react-native/icons/hand';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';

import { usePermissionDecision } from '../../hooks/use-permission-decision';
import { useServerQuery } from '../../hooks/use-server-query';
import { getErrorMessage } from '../../services/error-message';
import { SPACING } from '../../theme/metrics';
import { revealHiddenCharacters } from '../diff/hidden-characters';
import { Banner } from '../ui/Banner';
import { BracketCard } from '../ui/BracketCard';
import { Button } from '../ui/Button';
import { createTextSchema } from '../ui/text-schema';
import { TextPromptSheet } from '../ui/TextPromptSheet';
import { DecisionButtons } from './DecisionButtons';
import type { PendingPermission } from './pending-requests';
import { PermissionContent } from './PermissionContent';
import { FullRequestHeader, type RequestPosition } from './RequestHeaders';
import { useCardLifecycle, type CardLifecycle } from './use-card-lifecycle';

interface PermissionCardProps {
  request: PendingPermission;
  position: RequestPosition;
  lifecycle: CardLifecycle;
  onMinimize?: () => void;
}

export function PermissionCard({ request, position, lifecycle, onMinimize }: PermissionCardProps) {
  const { t } = useTranslation(['requests', 'common']);
  const { permission, serverId } = request;
  const decisionState = usePermissionDecision(serverId, permission.id);
  const { isLocked, fadeStyle } = useCardLifecycle(lifecycle, decisionState);
  const [isMessageSheetOpen, setIsMessageSheetOpen] = useState(false);
  const wholeQuery = useServerQuery(
    serverId,
    'getPermission',
    { params: { id: permission.id } },
    { enabled: permission.isTruncated, staleTime: Infinity },
  );
  const isWhole = !permission.isTruncated || wholeQuery.data !== undefined;
  const isMandatory = permission.approvalReason === 'mandatory_approval';
  const isPlan = permission.actionKind === 'plan';
  const areOptionsLocked = isLocked || permission.unconfirmedDecision !== null;

  return (
    <Animated.View style={fadeStyle}>
      <BracketCard tone={isMandatory ? 'danger' : 'warning'}>
        <FullRequestHeader
          icon={isMandatory ? ShieldAlert : Hand}
          color={isMandatory ? 'danger' : 'textSecondary'}
          label={t(`category.${isPlan ? 'plan' : permission.category}`)}
          trailingText={`${request.machineName} · ${t(`reason.${isPlan ? 'plan' : permission.approvalReason}`)}`}
          position={position}
          title={t('permission.title', { action: revealHiddenCharacters(permission.action) })}
          expiresAt={permission.expiresAt}
          onMinimize={onMinimize}
        />
        <PermissionContent permission={wholeQuery.data ?? permission} />
        {!isWhole && !wholeQuery.error && <Banner tone="info" message={t('permission.loading')} />}
        {!isWhole && wholeQuery.error && (
          <Banner
            tone="danger"
            title={t('permission.loadFailed')}
            message={getErrorMessage(wholeQuery.error)}
            action={{ label: t('common:retry'), onPress: () => void wholeQuery.refetch() }}
          />
        )}
        <DecisionButtons
          permission={permission}
          decisionState={decisionState}
          isLocked={isLocked}
          canApprove={isWhole}
        />
        <View style={styles.options}>
          <Button
            isCompact
            variant="text"
            label={t('permission.denyWithMessage')}
            disabled={areOptionsLocked}
            onPress={() => setIsMessageSheetOpen(true)}
            style={styles.option}
          />
          {permission.canCreateAllowRule && (
            <Button
              isCompact
              variant="text"
              label={t('permission.alwaysAllow')}
              disabled={areOptionsLocked || !isWhole}
              onPress={() => decisionState.decide({ decision: 'approve', createAllowRule: true })}
              style={styles.option}
            />
          )}
        </View>
      </BracketCard>
      <TextPromptSheet
        isOpen={isMessageSheetOpen}
        onClose={() => setIsMessageSheetOpen(false)}
        title={t('permission.denyWithMessage')}
        submitLabel={t('permission.sendDenial')}
        field={{ label: t('permission.messageLabel'), multiline: true }}
        schema={createTextSchema()}
        onSubmit={(message) => {
          setIsMessageSheetOpen(false);
          decisionState.decide({ decision: 'deny', message });
        }}
      />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  options: { flexDirection: 'row', flexWrap: 'wrap', marginTop: -SPACING.xs, marginBottom: -SPACING.md },
  option: { flexGrow: 1, paddingHorizontal: SPACING.xs },
});
