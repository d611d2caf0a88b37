import { evaluatePolicy } from '@pennant/shared';

import { estimateCommandCategory } from '../data/commands';
import type { DemoServer } from '../demo-server';
import { getById, getRepo, removeById } from '../demo-state';
import type { DemoHandlers } from './handler-types';

function getPermission({ agents }: DemoServer, id: string) {
  return getById(
    agents.flatMap(({ session }) => session.permissions),
    id,
  );
}

export const autonomyHandlers = {
  getAutonomy: ({ state }) => state.policy,
  saveAutonomy: ({ state, agents }, { body }) => {
    state.policy = body;
    agents.forEach(({ session }) => state.eventHub.broadcast('session', session.toSession()));
    return body;
  },
  checkCommand: ({ state }, { body }) => {
    const repo = getRepo(state, body.repo).path;
    const { category, description } = estimateCommandCategory(body.command);
    const hasAllowRule = state.allowRules.some((rule) => rule.repo === repo && rule.value === body.command);
    const decision = evaluatePolicy({
      ...state.policy,
      category,
      hasAllowRule,
      spendUsd: 0,
      gateEnabled: false,
    });
    const approvalReason = decision.requiresApproval ? decision.approvalReason : null;
    return { category, description, requiresApproval: decision.requiresApproval, approvalReason };
  },
  listAllowRules: ({ state }) => state.allowRules,
  deleteAllowRule: ({ state }, { params }) => removeById(state.allowRules, params.id),

  getPermission: (server, { params }) => getPermission(server, params.id),
  decidePermission: (server, { params, body }) =>
    server.getAgent(getPermission(server, params.id).sessionId).requests.decidePermission(params.id, body),
  answerQuestion: (server, { params, body }) => {
    const { sessionId } = getById(
      server.agents.flatMap(({ session }) => session.questions),
      params.id,
    );
    return server.getAgent(sessionId).requests.answerQuestion(params.id, body.answer);
  },
} satisfies Partial<DemoHandlers>;
