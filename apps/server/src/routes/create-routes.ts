import type { Services } from '../create-services';
import type { Route } from '../http/route';
import { createDeviceRoutes } from './device-routes';

const ROUTE_FACTORIES = [createDeviceRoutes];

export function createRoutes(services: Services): Route[] {
  return ROUTE_FACTORIES.flatMap((createResourceRoutes) => createResourceRoutes(services));
}
