import { API_VERSION, ApiError } from '@pennant/shared';

import { createSampleRateLimits, SAMPLE_MODELS } from '../data/models';
import { getRepo, removeById } from '../demo-state';
import type { DemoHandlers } from './handler-types';

function rejectPushRequest(): never {
  throw new ApiError(
    'push_not_configured',
    'The demo makes no network call, so it sends no push notification',
  );
}

export const machineHandlers = {
  getIdentity: ({ state }) => ({ service: 'pennant', machineId: state.machine.id }),
  getHealth: ({ state }) => ({
    service: 'pennant',
    machineId: state.machine.id,
    version: 'demo',
    apiVersion: API_VERSION,
  }),
  pairDevice: () => {
    throw new ApiError('invalid_pairing_code', 'pairingCode is not valid: the demo issues none');
  },
  listDevices: ({ state }) => state.devices,
  revokeDevice: ({ state }, { params }) => removeById(state.devices, params.id),

  listMachines: ({ state }) => [state.machine],
  wakeMachine: (_server, { body, fleet }) => {
    for (const server of fleet) {
      if (
        server.state.machine.networkInterfaces.some(({ macAddress }) =>
          body.macAddresses.includes(macAddress),
        )
      ) {
        void server.wake();
      }
    }
  },

  listRepos: ({ state }) => state.repos,
  listBranches: ({ state }, { query }) =>
    getRepo(state, query.repo).worktrees.flatMap(({ branch }) => branch ?? []),
  getRepoSettings: ({ state }, { query }) => {
    const repo = getRepo(state, query.repo).path;
    return state.repoSettings.get(repo) ?? { repo, copyPaths: [], setupCommand: null };
  },
  saveRepoSettings: ({ state }, { body }) => {
    state.repoSettings.set(getRepo(state, body.repo).path, body);
    return body;
  },

  listModels: () => SAMPLE_MODELS.map(({ id, name, agentType }) => ({ id, name, agentType })),
  listRateLimits: createSampleRateLimits,

  getPushStatus: ({ state }) => state.pushStatus,
  registerPushDevice: rejectPushRequest,
  unregisterPushDevice: () => undefined,
  sendTestPush: rejectPushRequest,
} satisfies Partial<DemoHandlers>;
