import { useTranslation } from 'react-i18next';

import { BracketCard } from '../ui/BracketCard';
import { Button } from '../ui/Button';
import { Text } from '../ui/Text';
import type { PendingQuestion } from './pending-requests';
import { SummaryRequestHeader, type RequestPosition } from './RequestHeaders';
import { useCardLifecycle, type CardLifecycle } from './use-card-lifecycle';

interface QuestionSummaryCardProps {
  request: PendingQuestion;
  position: RequestPosition;
  lifecycle: CardLifecycle;
  onOpen: () => void;
}

export function QuestionSummaryCard({ request, position, lifecycle, onOpen }: QuestionSummaryCardProps) {
  const { t } = useTranslation('requests');
  const { isLocked } = useCardLifecycle(lifecycle, { outcome: undefined, isSending: false });
  return (
    <BracketCard tone="warning">
      <SummaryRequestHeader
        request={request}
        position={position}
        reason={t('question.label')}
        reasonColor="textTertiary"
        onOpen={onOpen}
      />
      <Text color="textSecondary" numberOfLines={3}>
        {request.question.text}
      </Text>
      <Button label={t('question.answer')} disabled={isLocked} onPress={onOpen} />
    </BracketCard>
  );
}
