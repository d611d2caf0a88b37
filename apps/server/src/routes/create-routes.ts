import type { Services } from '../create-services';
import type { Route } from '../http/route';
import { createDeviceRoutes } from './device-routes';
import { createMachineRoutes } from './machine-routes';
import { createNoteRoutes } from './note-routes';
import { createPermissionRoutes } from './permission-routes';
import { createPushRoutes } from './push-routes';
import { createRepoRoutes } from './repo-routes';
import { createResultRoutes } from './result-routes';
import { createScheduleRoutes } from './schedule-routes';
import { createSessionRoutes } from './session-routes';
import { createTranscriptRoutes } from './transcript-routes';
import { createUsageRoutes } from './usage-routes';

const ROUTE_FACTORIES = [
  createDeviceRoutes,
  createMachineRoutes,
  createNoteRoutes,
  createPermissionRoutes,
  createPushRoutes,
  createRepoRoutes,
  createResultRoutes,
  createScheduleRoutes,
  createSessionRoutes,
  createTranscriptRoutes,
  createUsageRoutes,
];

export function createRoutes(services: Services): Route[] {
  return ROUTE_FACTORIES.flatMap((createResourceRoutes) => createResourceRoutes(services));
}
