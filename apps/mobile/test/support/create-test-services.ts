import { createFakeAdapters } from '../../dev/fakes/create-fake-adapters';
import { createAppServices } from '../../src/services/app-services';
import { createCredentialStorage } from '../../src/services/credentials';
import type { DemoBackendFactory } from '../../src/services/demo-backend';
import { FakeBackend } from './fake-backend';

export interface TestServicesOptions {
  backend?: FakeBackend;
  /** Pass the adapters of an earlier call to simulate a cold start. */
  platformAdapters?: ReturnType<typeof createFakeAdapters>;
  createDemoBackend?: DemoBackendFactory;
}

/** Creates the services on `backend`, with its servers saved under their names as ids. */
export async function createTestServices({
  backend = new FakeBackend(),
  platformAdapters = createFakeAdapters(),
  createDemoBackend = () => new FakeBackend(),
}: TestServicesOptions = {}) {
  const services = createAppServices({ platformAdapters, createDemoBackend, networkTransport: backend });
  // Garbage collection timers would keep Jest from exiting.
  const { queries, mutations } = services.queryClient.getDefaultOptions();
  services.queryClient.setDefaultOptions({
    queries: { ...queries, gcTime: Infinity },
    mutations: { ...mutations, gcTime: Infinity },
  });

  const credentialStorage = createCredentialStorage(platformAdapters.secureStorage);
  for (const { id, name, baseUrl, machineId, token, isSaved } of backend.fakeServers) {
    if (!isSaved || services.serverRegistry.findServerByMachineId(machineId)) continue;
    await credentialStorage.writeCredentials(id, { token, headers: {} });
    services.serverStore.setState(({ savedServers }) => ({
      savedServers: [...savedServers, { id, name, baseUrl, machineId, isDemo: false }],
    }));
  }
  return services;
}
