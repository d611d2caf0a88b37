import { ApiError } from '@pennant/shared';

import { getModel, SAMPLE_SLASH_COMMANDS } from '../data/models';
import { createTimestamp } from '../demo-clock';
import { createSchedule, updateSchedule } from '../demo-schedules';
import type { DemoServer } from '../demo-server';
import type { DemoHandlers } from './handler-types';

function listNewestFirst({ agents }: DemoServer) {
  return agents.map(({ session }) => session.toSession()).reverse();
}

export const sessionHandlers = {
  listSessions: (server) => listNewestFirst(server).filter((session) => session.archivedAt === null),
  searchSessions: (server, { query }) =>
    listNewestFirst(server).filter(({ id, title, repo, branch }) => {
      const prompt = server.getAgent(id).session.events[0]?.text;
      return [title, repo, branch, prompt].join('\n').toLowerCase().includes(query.q.trim().toLowerCase());
    }),
  getSession: (server, { params }) => server.getAgent(params.id).session.toSession(),
  launchSession: (server, { body }) =>
    body.runAt
      ? createSchedule(server.state, { ...body, runAt: body.runAt })
      : server.launchSession(body, 'app'),
  updateSession: (server, { params, body }) => {
    const { session } = server.getAgent(params.id);
    if (body.model === undefined) {
      return session.update(body);
    }
    const modelName = getModel(body.model).name;
    session.appendSystemEvent(`The model is now ${modelName}.`, { code: 'model_changed', detail: modelName });
    return session.update({ ...body, modelName });
  },
  setSessionGate: (server, { params, body }) =>
    server.getAgent(params.id).session.update({ gateEnabled: body.enabled }),
  stopSession: (server, { params }) => {
    const agent = server.getAgent(params.id);
    if (agent.session.isActive || agent.session.fields.status === 'idle') {
      agent.stop();
    }
    return agent.session.update();
  },
  interruptSession: (server, { params }) => {
    const agent = server.getAgent(params.id);
    if (agent.session.isActive) {
      agent.interruptTurn();
    }
    return agent.session.update();
  },
  markSessionRead: (server, { params }) => server.getAgent(params.id).session.update({ isUnread: false }),
  archiveSession: (server, { params }) => {
    const { session } = server.getAgent(params.id);
    if (session.isActive) {
      throw new ApiError('session_active', `session ${params.id} is ${session.fields.status}; stop it first`);
    }
    return session.update({ archivedAt: createTimestamp() });
  },
  releaseSession: (server, { params }) => {
    const agent = server.getAgent(params.id);
    const { agentType, worktree } = agent.session.fields;
    agent.stop('session_released');
    return {
      resumeCommand: `cd ${worktree} && ${agentType === 'claude' ? 'claude --resume' : 'codex resume'} ${params.id}`,
    };
  },
  listSlashCommands: (server, { params }) =>
    server.getAgent(params.id).session.fields.agentType === 'claude' ? SAMPLE_SLASH_COMMANDS : [],
  listRecentPrompts: ({ state }) => state.recentPrompts,

  listSchedules: ({ state }) => state.schedules,
  updateSchedule: ({ state }, { params, body }) => updateSchedule(state, params.id, body),
  cancelSchedule: ({ state }, { params }) => updateSchedule(state, params.id, { status: 'cancelled' }),
} satisfies Partial<DemoHandlers>;
