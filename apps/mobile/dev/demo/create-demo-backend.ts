import { ENDPOINTS } from '@pennant/shared';
import { type AxiosAdapter, AxiosError } from 'axios';

import type { DemoBackend } from '../../src/services/demo-backend';
import { SAMPLE_MACHINES } from './data/machines';
import { DemoClock } from './demo-clock';
import { DemoServer } from './demo-server';
import { DemoSocket } from './demo-socket';
import { handleRequest } from './handle-request';

/** A sleeping machine answers the fleet poll, which stands in for the app's saved copy of its last fleet. */
const PATHS_ANSWERED_WHILE_ASLEEP: string[] = [ENDPOINTS.listMachines.path, ENDPOINTS.listSessions.path];

export function createDemoBackend(): DemoBackend {
  const clock = new DemoClock();
  const fleet = SAMPLE_MACHINES.map((sample) => new DemoServer(sample, clock));

  function getServer(baseUrl: string | undefined): DemoServer {
    const server = fleet.find((candidate) => candidate.baseUrl === baseUrl);
    if (!server) {
      throw new Error(`baseUrl ${baseUrl} is not a demo server`);
    }
    return server;
  }

  const httpAdapter: AxiosAdapter = async (config) => {
    const server = getServer(config.baseURL);
    const method = config.method?.toUpperCase() ?? 'GET';
    const path = config.url ?? '/';
    if (!server.state.machine.online && !(method === 'GET' && PATHS_ANSWERED_WHILE_ASLEEP.includes(path))) {
      throw new AxiosError(`${server.baseUrl} is asleep`, AxiosError.ERR_NETWORK, config);
    }
    const body: unknown = typeof config.data === 'string' ? JSON.parse(config.data) : undefined;
    const { status, data } = handleRequest(server, fleet, { method, path, query: config.params, body });
    // axios parses the text, so the app holds no reference to the server's own objects.
    return { status, statusText: '', headers: {}, config, data: JSON.stringify(data ?? null) };
  };

  return {
    servers: fleet.map(({ baseUrl, state: { machine } }) => {
      return { id: machine.id, machineId: machine.id, name: machine.hostname, baseUrl };
    }),
    httpAdapter,
    createSocket: (baseUrl) => new DemoSocket(getServer(baseUrl)),
    dispose: () => clock.dispose(),
  };
}
