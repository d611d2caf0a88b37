import { MAX_TEXT_LENGTH, MULTI_SELECT_SEPARATOR, textSchema } from '@pennant/shared';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';

import { useDraft } from '../../hooks/use-draft';
import { useQuestionAnswer } from '../../hooks/use-question-answer';
import { getErrorMessage } from '../../services/error-message';
import { SIZES } from '../../theme/metrics';
import { Banner } from '../ui/Banner';
import { BracketCard } from '../ui/BracketCard';
import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';
import { TextField } from '../ui/TextField';
import type { PendingQuestion } from './pending-requests';
import { QuestionOption } from './QuestionOption';
import { FullRequestHeader, type RequestPosition } from './RequestHeaders';
import { RequestOutcome } from './RequestOutcome';
import { useCardLifecycle, type CardLifecycle } from './use-card-lifecycle';

interface QuestionCardProps {
  request: PendingQuestion;
  position: RequestPosition;
  lifecycle: CardLifecycle;
  onMinimize?: () => void;
}

export function QuestionCard({ request, position, lifecycle, onMinimize }: QuestionCardProps) {
  const { t } = useTranslation(['requests', 'common']);
  const { question, serverId } = request;
  const { options, multiSelect } = question;
  const [typedAnswer, setTypedAnswer] = useDraft(serverId, `question:${question.id}`);
  const [isTyping, setIsTyping] = useState(options.length === 0 || typedAnswer !== '');
  const [checkedIndexes, setCheckedIndexes] = useState<number[]>([]);
  const answerState = useQuestionAnswer(serverId, question.id, () => setTypedAnswer(''));
  const { isLocked, fadeStyle } = useCardLifecycle(lifecycle, answerState);
  const answer = isTyping
    ? typedAnswer
    : options.filter((_option, index) => checkedIndexes.includes(index)).join(MULTI_SELECT_SEPARATOR);

  function toggleOption(index: number) {
    if (!multiSelect) {
      setCheckedIndexes([index]);
    } else if (checkedIndexes.includes(index)) {
      setCheckedIndexes(checkedIndexes.filter((checkedIndex) => checkedIndex !== index));
    } else {
      setCheckedIndexes([...checkedIndexes, index]);
    }
  }

  return (
    <Animated.View style={fadeStyle}>
      <BracketCard tone="warning">
        <FullRequestHeader
          color="textTertiary"
          label={t('question.label')}
          trailingText={multiSelect && !isTyping ? t('question.chooseSeveral') : request.machineName}
          position={position}
          title={question.text}
          expiresAt={question.expiresAt}
          onMinimize={onMinimize}
        />
        {isTyping ? (
          <TextField
            multiline
            isLabelHidden
            autoFocus={options.length > 0 && typedAnswer === ''}
            label={t('question.answerLabel')}
            placeholder={t('question.answerLabel')}
            value={typedAnswer}
            onChangeText={setTypedAnswer}
            editable={!isLocked}
            characterLimit={typedAnswer.length > MAX_TEXT_LENGTH ? MAX_TEXT_LENGTH : undefined}
            style={styles.input}
          />
        ) : (
          options.map((option, index) => (
            <QuestionOption
              key={index}
              role={multiSelect ? 'checkbox' : 'radio'}
              label={option}
              description={question.optionDescriptions[index]}
              isChecked={checkedIndexes.includes(index)}
              disabled={isLocked}
              onPress={() => toggleOption(index)}
            />
          ))
        )}
        {answerState.error && (
          <Banner
            tone="danger"
            title={t('question.sendFailed')}
            message={getErrorMessage(answerState.error)}
          />
        )}
        {answerState.outcome ? (
          <RequestOutcome {...answerState.outcome} />
        ) : (
          <ButtonRow>
            {options.length > 0 && (
              <Button
                variant="text"
                label={t(isTyping ? 'question.showOptions' : 'question.writeOwn')}
                disabled={isLocked}
                onPress={() => setIsTyping(!isTyping)}
              />
            )}
            <Button
              label={t(answerState.error ? 'common:retry' : 'question.answer')}
              disabled={isLocked || !textSchema.safeParse(answer).success}
              isPending={answerState.isSending}
              onPress={() => answerState.sendAnswer(answer)}
            />
          </ButtonRow>
        )}
      </BracketCard>
    </Animated.View>
  );
}

const styles = StyleSheet.create({ input: { minHeight: SIZES.control * 1.5, maxHeight: SIZES.control * 2 } });
