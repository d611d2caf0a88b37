import { createTestServices, type TestServicesOptions } from './create-test-services';

const stopFunctions = [];

beforeEach(() => jest.useFakeTimers());
afterEach(() => {
  stopFunctions.splice(0).forEach((stopServices) => stopServices());
  jest.useRealTimers();
});

/** Starts the services on fake timers, with no UI, and completes the first poll. */
export async function startTestServices(options: TestServicesOptions) {
  const services = await createTestServices(options);
  const stopServices = services.start();
  stopFunctions.push(stopServices);
  await jest.advanceTimersByTimeAsync(0);

  const getCachedSessions = (serverId: string) =>
    services.queryClient.getQueryData(services.getFleetQueryOptions(serverId).queryKey)?.sessions;
  return { services, stopServices, getCachedSessions };
}
