import type { AgentAdapter } from './services/agents/agent-adapter';
import { AuthService } from './services/auth/auth-service';
import { DeviceService } from './services/auth/device-service';
import { IdempotencyStore } from './services/idempotency-store';
import type { ServiceContext } from './services/service-context';

/** What the entry point chooses. */
export interface ServiceAdapters {
  agentAdapters: AgentAdapter[];
}

export type Services = ReturnType<typeof createServices>;

/** The composition root. Constructors start no timer and no process: that happens in `start`. */
export function createServices(context: ServiceContext, adapters: ServiceAdapters) {
  const devices = new DeviceService(context);
  const auth = new AuthService(context, devices);
  const idempotency = new IdempotencyStore(context.database);

  return {
    ...context,
    ...adapters,
    auth,
    devices,
    idempotency,

    /** Runs once the port is bound. Its synchronous part precedes the first request. */
    async start(): Promise<void> {},

    /** Runs after the last request, while the database is still open. */
    async stop(): Promise<void> {},
  };
}
