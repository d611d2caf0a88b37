import type { Question } from '@pennant/shared';
import { useTranslation } from 'react-i18next';
import Animated from 'react-native-reanimated';

import { useQuestionAnswer } from '../../hooks/use-question-answer';
import { getErrorMessage } from '../../services/error-message';
import { Banner } from '../ui/Banner';
import { BracketCard } from '../ui/BracketCard';
import { Button } from '../ui/Button';
import { Text } from '../ui/Text';
import type { PendingQuestion } from './pending-requests';
import { SummaryRequestHeader, type RequestPosition } from './RequestHeaders';
import { RequestOutcome } from './RequestOutcome';
import { useCardLifecycle, type CardLifecycle } from './use-card-lifecycle';

const MAX_OPTION_COUNT = 3;
const MAX_OPTION_LENGTH = 40;
const MAX_QUESTION_LENGTH = 160;

interface QuestionSummaryCardProps {
  request: PendingQuestion;
  position: RequestPosition;
  lifecycle: CardLifecycle;
  onOpen: () => void;
}

function canAnswerInSummary({ text, options, multiSelect }: Question): boolean {
  return (
    !multiSelect &&
    text.length <= MAX_QUESTION_LENGTH &&
    options.length > 0 &&
    options.length <= MAX_OPTION_COUNT &&
    options.every((option) => option.length <= MAX_OPTION_LENGTH)
  );
}

/** Answers a short single-choice question in one tap, and opens any other. */
export function QuestionSummaryCard({ request, position, lifecycle, onOpen }: QuestionSummaryCardProps) {
  const { t } = useTranslation('requests');
  const { question } = request;
  const answerState = useQuestionAnswer(request.serverId, question.id);
  const { isLocked, fadeStyle } = useCardLifecycle(lifecycle, answerState);
  const isWhole = canAnswerInSummary(question);

  function renderActions() {
    if (answerState.outcome) return <RequestOutcome {...answerState.outcome} />;
    if (!isWhole) return <Button label={t('question.answer')} disabled={isLocked} onPress={onOpen} />;
    return question.options.map((option, index) => (
      <Button
        key={index}
        variant="secondary"
        label={option}
        disabled={isLocked}
        isPending={answerState.isSending && answerState.sentAnswer === option}
        onPress={() => answerState.sendAnswer(option)}
      />
    ));
  }

  return (
    <Animated.View style={fadeStyle}>
      <BracketCard tone="warning">
        <SummaryRequestHeader
          request={request}
          position={position}
          reason={t('question.label')}
          reasonColor="textTertiary"
          onOpen={onOpen}
        />
        <Text color="textSecondary" numberOfLines={isWhole ? undefined : 3}>
          {question.text}
        </Text>
        {answerState.error && (
          <Banner
            tone="danger"
            title={t('question.sendFailed')}
            message={getErrorMessage(answerState.error)}
          />
        )}
        {renderActions()}
      </BracketCard>
    </Animated.View>
  );
}
