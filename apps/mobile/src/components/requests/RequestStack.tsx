import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View, type StyleProp, type ViewStyle } from 'react-native';

import type { PendingRequest } from './pending-requests';
import { PermissionCard } from './PermissionCard';
import { PermissionSummaryCard } from './PermissionSummaryCard';
import { QuestionCard } from './QuestionCard';
import { QuestionSummaryCard } from './QuestionSummaryCard';

interface RequestStackProps {
  requests: readonly PendingRequest[];
  /** The request to show first. */
  initialRequestId?: string;
  /** Selects the summary cards, which open what they cannot show whole. */
  onOpenRequest?: (request: PendingRequest) => void;
  /** Adds a button to the full cards, for a card that covers what the user needs to read. */
  onMinimize?: () => void;
  style?: StyleProp<ViewStyle>;
}

/** Shows one pending request at a time. A card stays until it is resolved or skipped, whatever else arrives. */
export function RequestStack({
  requests,
  initialRequestId,
  onOpenRequest,
  onMinimize,
  style,
}: RequestStackProps) {
  const { t } = useTranslation('requests');
  const [selection, setSelection] = useState<{ request: PendingRequest; isReplacement: boolean }>();
  const firstRequest = requests.find(({ id }) => id === initialRequestId) ?? requests[0];
  if (!selection && firstRequest) {
    setSelection({ request: firstRequest, isReplacement: false });
  }

  const index = requests.findIndex(({ id }) => id === selection?.request.id);
  const request = requests[index] ?? selection?.request;

  const announceRequest = useEffectEvent(() => {
    if (request) {
      const summary = request.type === 'permission' ? request.permission.action : request.question.text;
      AccessibilityInfo.announceForAccessibility(
        t('announcement', { machineName: request.machineName, summary }),
      );
    }
  });
  useEffect(() => announceRequest(), [request?.id]);

  if (!selection || !request) {
    return null;
  }

  function showNextRequest() {
    const nextRequest = requests[index + 1] ?? requests[0];
    setSelection(nextRequest && { request: nextRequest, isReplacement: true });
  }

  const isListed = index !== -1;
  const cardProps = {
    position: { position: index + 1, count: isListed ? requests.length : 0, onNext: showNextRequest },
    lifecycle: { isListed, isReplacement: selection.isReplacement, onDismiss: showNextRequest },
  };

  function renderCard(shownRequest: PendingRequest) {
    if (!onOpenRequest) {
      return shownRequest.type === 'permission' ? (
        <PermissionCard request={shownRequest} onMinimize={onMinimize} {...cardProps} />
      ) : (
        <QuestionCard request={shownRequest} onMinimize={onMinimize} {...cardProps} />
      );
    }
    const openRequest = () => onOpenRequest(shownRequest);
    return shownRequest.type === 'permission' ? (
      <PermissionSummaryCard request={shownRequest} onOpen={openRequest} {...cardProps} />
    ) : (
      <QuestionSummaryCard request={shownRequest} onOpen={openRequest} {...cardProps} />
    );
  }

  return (
    <View key={request.id} style={style}>
      {renderCard(request)}
    </View>
  );
}
