import { questionSchema, type Question } from '@pennant/shared';
import { useEffect, useState } from 'react';

import { RequestError } from '../services/request-error';
import { useAppServices } from './use-app-services';
import { useServerMutation } from './use-server-mutation';

/** The final question that the server sends with a 409. */
function getConflictingQuestion(error: Error | null): Question | undefined {
  return error instanceof RequestError ? questionSchema.safeParse(error.details.question).data : undefined;
}

/** Answers one question. `outcome` is set only by what the server reports. */
export function useQuestionAnswer(serverId: string, questionId: string, onAnswered?: () => void) {
  const services = useAppServices();
  const { haptics } = services.platformAdapters;
  const [broadcastQuestion, setBroadcastQuestion] = useState<Question>();

  const mutation = useServerMutation(serverId, 'answerQuestion', {
    onSuccess: (question) => {
      services.sessionCache.applyQuestion(serverId, question);
      haptics.playFeedback('success');
      onAnswered?.();
    },
    onError: (error) => {
      const question = getConflictingQuestion(error);
      if (question) {
        services.sessionCache.applyQuestion(serverId, question);
      }
      haptics.playFeedback(question ? 'warning' : 'error');
    },
  });

  useEffect(
    () =>
      services.getRealtimeChannel(serverId).subscribe('question', (question) => {
        if (question.id === questionId) {
          setBroadcastQuestion(question);
        }
      }),
    [questionId, serverId, services],
  );

  const conflictingQuestion = getConflictingQuestion(mutation.error);
  const finalStatus = [mutation.data, conflictingQuestion, broadcastQuestion].find(
    (question) => question && question.status !== 'pending',
  )?.status;

  return {
    sendAnswer: (answer: string) => mutation.mutate({ params: { id: questionId }, body: { answer } }),
    sentAnswer: mutation.variables?.body.answer,
    isSending: mutation.isPending,
    error: conflictingQuestion ? null : mutation.error,
    outcome:
      finalStatus && finalStatus !== 'pending' && !mutation.isPending
        ? { status: finalStatus, isAlreadyHandled: !mutation.isSuccess }
        : undefined,
  };
}
