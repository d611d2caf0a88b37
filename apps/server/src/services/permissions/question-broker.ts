import { randomUUID } from 'node:crypto';

import { ApiError, type Question } from '@pennant/shared';
import { and, eq } from 'drizzle-orm';

import type { Database } from '../../db/database';
import { questions } from '../../db/schema/requests';
import type { AgentQuestion } from '../agents/agent-adapter';
import type { ChangePublisher } from '../sessions/change-publisher';
import type { SessionStore } from '../sessions/session-store';
import type { TranscriptStore } from '../transcripts/transcript-store';
import { createRequestTimes, PendingResponses } from './pending-responses';

interface QuestionBrokerDependencies {
  database: Database;
  publisher: ChangePublisher;
  sessions: SessionStore;
  transcripts: TranscriptStore;
}

/** Stores questions and hands the answers to the caller that waits for them. */
export class QuestionBroker {
  private readonly responses = new PendingResponses<string | null>((questionId) =>
    this.resolveQuestion(this.getQuestion(questionId), null),
  );

  constructor(private readonly dependencies: QuestionBrokerDependencies) {}

  /** Resolves with one answer per question, or null when any expired. They expire when `signal` aborts. */
  async askQuestions(
    sessionId: string,
    agentQuestions: AgentQuestion[],
    signal?: AbortSignal,
  ): Promise<string[] | null> {
    const { database, publisher, sessions } = this.dependencies;
    const times = createRequestTimes(sessions.getRow(sessionId));
    const pendingQuestions = agentQuestions.map((question): Question => ({
      ...question,
      ...times,
      id: randomUUID(),
      sessionId,
      answer: null,
      status: 'pending',
    }));
    publisher.runTransaction(() => {
      for (const question of pendingQuestions) {
        database.insert(questions).values(question).run();
        publisher.publishQuestion(question);
      }
      sessions.markSessionUpdated(sessionId);
    });
    const answers = await Promise.all(
      pendingQuestions.map((question) => this.responses.waitForResponse(question, signal)),
    );
    return answers.every((answer) => answer !== null) ? answers : null;
  }

  answerQuestion(questionId: string, answer: string): Question {
    const question = this.getQuestion(questionId);
    if (question.status !== 'pending') {
      throw new ApiError(
        'already_answered',
        `question ${questionId} accepts no answer; status is ${question.status}`,
        {
          question,
        },
      );
    }
    return this.resolveQuestion(question, answer);
  }

  /** Stores the answer that an agent in a terminal received. It replaces one that arrived too late. */
  recordAnswer(questionId: string, answer: string | null): void {
    const question = this.getQuestion(questionId);
    if (question.status === 'pending' || question.answer !== answer) {
      this.resolveQuestion(question, answer);
    }
  }

  expireQuestions(sessionId: string): void {
    const pendingQuestions = this.dependencies.database
      .select()
      .from(questions)
      .where(and(eq(questions.sessionId, sessionId), eq(questions.status, 'pending')))
      .all();
    pendingQuestions.forEach((question) => this.resolveQuestion(question, null));
  }

  private getQuestion(questionId: string): Question {
    const question = this.dependencies.database
      .select()
      .from(questions)
      .where(eq(questions.id, questionId))
      .get();
    if (!question) {
      throw new ApiError('not_found', `question ${questionId} does not exist`);
    }
    return question;
  }

  /** A null `answer` expires the question. */
  private resolveQuestion(question: Question, answer: string | null): Question {
    const { database, publisher, sessions, transcripts } = this.dependencies;
    const status = answer === null ? 'expired' : 'answered';
    const resolvedQuestion: Question = { ...question, status, answer };
    publisher.runTransaction(() => {
      database.update(questions).set({ status, answer }).where(eq(questions.id, question.id)).run();
      publisher.publishQuestion(resolvedQuestion);
      transcripts.appendSystemEvent(question.sessionId, {
        code: `question_${status}`,
        detail: question.text,
        message: answer ?? undefined,
        requestId: question.id,
      });
      sessions.markSessionUpdated(question.sessionId);
      publisher.runAfterCommit(() => this.responses.resolveRequest(question.id, answer));
    });
    return resolvedQuestion;
  }
}
