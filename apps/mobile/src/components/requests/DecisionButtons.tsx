import type { PermissionRequest } from '@pennant/shared';
import { useTranslation } from 'react-i18next';

import type { PermissionDecisionState } from '../../hooks/use-permission-decision';
import { getErrorMessage } from '../../services/error-message';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';
import { RequestOutcome } from './RequestOutcome';

interface DecisionButtonsProps {
  permission: PermissionRequest;
  decisionState: PermissionDecisionState;
  isLocked: boolean;
  /** False while the user cannot have read the whole request. */
  canApprove: boolean;
  /** Replaces Approve while `canApprove` is false. */
  onReview?: () => void;
}

export function DecisionButtons({
  permission,
  decisionState,
  isLocked,
  canApprove,
  onReview,
}: DecisionButtonsProps) {
  const { t } = useTranslation(['requests', 'common']);
  const { decide, sentRequest, isSending, error, outcome } = decisionState;

  if (outcome) {
    return <RequestOutcome {...outcome} />;
  }
  if (permission.unconfirmedDecision !== null) {
    return <Banner tone="info" message={t(`permission.unconfirmed.${permission.unconfirmedDecision}`)} />;
  }
  return (
    <>
      {error && sentRequest && (
        <Banner
          tone="danger"
          title={t(`permission.sendFailed.${sentRequest.decision}`)}
          message={getErrorMessage(error)}
          action={{ label: t('common:retry'), onPress: () => decide(sentRequest) }}
        />
      )}
      <ButtonRow>
        <Button
          variant="secondary"
          label={t('permission.deny')}
          disabled={isLocked}
          isPending={isSending && sentRequest?.decision === 'deny'}
          onPress={() => decide({ decision: 'deny' })}
        />
        {!canApprove && onReview ? (
          <Button label={t('permission.review')} disabled={isLocked} onPress={onReview} />
        ) : (
          <Button
            label={t('permission.approve')}
            disabled={isLocked || !canApprove}
            isPending={isSending && sentRequest?.decision === 'approve'}
            onPress={() => decide({ decision: 'approve' })}
          />
        )}
      </ButtonRow>
    </>
  );
}
