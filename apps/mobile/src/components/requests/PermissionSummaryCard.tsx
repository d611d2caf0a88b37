import { useTranslation } from 'react-i18next';
import Animated from 'react-native-reanimated';

import { usePermissionDecision } from '../../hooks/use-permission-decision';
import { BracketCard } from '../ui/BracketCard';
import { Text } from '../ui/Text';
import { CommandBlock } from './CommandBlock';
import { DecisionButtons } from './DecisionButtons';
import type { PendingPermission } from './pending-requests';
import { canShowInSummary } from './permission-content';
import { PermissionContent } from './PermissionContent';
import { SummaryRequestHeader, type RequestPosition } from './RequestHeaders';
import { useCardLifecycle, type CardLifecycle } from './use-card-lifecycle';

const PREVIEW_LENGTH = 200;

interface PermissionSummaryCardProps {
  request: PendingPermission;
  position: RequestPosition;
  lifecycle: CardLifecycle;
  onOpen: () => void;
}

/** Decides a short request in place, and opens a longer one instead of approving it unread. */
export function PermissionSummaryCard({ request, position, lifecycle, onOpen }: PermissionSummaryCardProps) {
  const { t } = useTranslation('requests');
  const { permission } = request;
  const decisionState = usePermissionDecision(request.serverId, permission.id);
  const { isLocked, fadeStyle } = useCardLifecycle(lifecycle, decisionState);
  const isMandatory = permission.approvalReason === 'mandatory_approval';
  const isPlan = permission.actionKind === 'plan';
  const isWhole = canShowInSummary(permission);

  return (
    <Animated.View style={fadeStyle}>
      <BracketCard tone={isMandatory ? 'danger' : 'warning'}>
        <SummaryRequestHeader
          request={request}
          position={position}
          reason={t(`reason.${isPlan ? 'plan' : permission.approvalReason}`)}
          reasonColor={isMandatory ? 'danger' : 'textTertiary'}
          onOpen={onOpen}
        />
        {isWhole && <PermissionContent permission={permission} />}
        {!isWhole && isPlan && <Text color="textSecondary">{t('permission.planReady')}</Text>}
        {!isWhole && !isPlan && (
          <CommandBlock command={permission.detail.slice(0, PREVIEW_LENGTH)} numberOfLines={2} />
        )}
        <DecisionButtons
          permission={permission}
          decisionState={decisionState}
          isLocked={isLocked}
          canApprove={isWhole}
          onReview={onOpen}
        />
      </BracketCard>
    </Animated.View>
  );
}
