import { AxiosError, CanceledError } from 'axios';

import { FakeServer, type FakeServerOptions } from './fake-server';

const NATIVE_FAILURE_MESSAGES = {
  refused: 'Could not connect to the server.',
  tls_failure:
    'java.security.cert.CertPathValidatorException: Trust anchor for certification path not found.',
};

/** Stands in for the network. It also satisfies `DemoBackend`. An unknown address refuses connections. */
export class FakeBackend {
  readonly fakeServers: FakeServer[] = [];

  get servers() {
    return this.fakeServers.map(({ id, name, baseUrl, machineId }) => ({ id, name, baseUrl, machineId }));
  }

  addServer(options: FakeServerOptions = {}) {
    const server = new FakeServer(options);
    this.fakeServers.push(server);
    return server;
  }

  readonly httpAdapter = (config) =>
    new Promise((resolve, reject) => {
      config.signal?.addEventListener('abort', () => reject(new CanceledError()));
      const server = this.findServer(config.baseURL);
      const request = server?.recordRequest(config);
      const availability = server?.availability ?? 'refused';

      if (availability === 'online') {
        server.createResponse(request).then((response) => resolve({ ...response, config }), reject);
      } else if (availability !== 'unresponsive') {
        const xhr = { responseText: NATIVE_FAILURE_MESSAGES[availability] };
        reject(new AxiosError('Network Error', AxiosError.ERR_NETWORK, config, xhr));
      }
    });

  createSocket(baseUrl) {
    return this.findServer(baseUrl).createSocket();
  }

  dispose() {
    this.fakeServers.forEach((server) => server.disconnectSockets());
  }

  private findServer(baseUrl) {
    return this.fakeServers.find((server) => server.baseUrl === baseUrl);
  }
}
