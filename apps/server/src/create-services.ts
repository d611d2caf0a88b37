import { basename } from 'node:path';

import type { AgentAdapter } from './services/agents/agent-adapter';
import { AuthService } from './services/auth/auth-service';
import { DeviceService } from './services/auth/device-service';
import { ExternalService } from './services/external/external-service';
import { createGitServices } from './services/git/create-git-services';
import { IdempotencyStore } from './services/idempotency-store';
import { MachineService, type WakeDestination } from './services/machines/machine-service';
import { SleepInhibitor, type SleepInhibitorCommand } from './services/machines/sleep-inhibitor';
import { NoteService } from './services/notes/note-service';
import { createNoteTools, NOTE_INSTRUCTIONS } from './services/notes/note-tools';
import { PushService } from './services/push/push-service';
import { createResultServices } from './services/results/create-result-services';
import { createFindingTool, FINDING_INSTRUCTIONS } from './services/results/finding-tool';
import { ScheduleService } from './services/schedules/schedule-service';
import type { ServiceContext } from './services/service-context';
import { createSessionServices } from './services/sessions/create-session-services';
import { TerminalService } from './services/terminal/terminal-service';

/** What the entry point chooses. */
export interface ServiceAdapters {
  agentAdapters: AgentAdapter[];
  wakeDestination: WakeDestination;
  /** Without it, the machine may sleep while an agent works. */
  sleepInhibitorCommand?: SleepInhibitorCommand;
}

export type Services = ReturnType<typeof createServices>;

/** The composition root. Constructors start no timer and no process: that happens in `start`. */
export function createServices(
  context: ServiceContext,
  { agentAdapters, wakeDestination, sleepInhibitorCommand }: ServiceAdapters,
) {
  const devices = new DeviceService(context);
  const notes = new NoteService(context.database);
  const gitServices = createGitServices(context);
  const resultServices = createResultServices(context, gitServices.git);
  const sessionServices = createSessionServices(context, {
    ...gitServices,
    agentAdapters,
    changeTracker: resultServices.changeTracker,
    toolProviders: [
      ({ id }) => ({
        tools: [createFindingTool(resultServices.findings, id)],
        instructions: FINDING_INSTRUCTIONS,
      }),
      ({ repo }) => ({ tools: createNoteTools(notes, basename(repo)), instructions: NOTE_INSTRUCTIONS }),
    ],
  });
  const { launcher, sessions, views } = sessionServices;
  const schedules = new ScheduleService(context, {
    validateLaunch: (options) => launcher.validateLaunch(options),
    launchSession: (options, sessionId) =>
      launcher.launchSession(options, { launchSource: 'schedule', sessionId }),
    hasSession: (sessionId) => sessions.findRow(sessionId) !== undefined,
  });
  const external = new ExternalService({ ...context, ...gitServices, ...resultServices, ...sessionServices });
  const push = new PushService(context, sessionServices);
  const terminals = new TerminalService(context.config, (sessionId) => views.getSession(sessionId).worktree);
  const sleepInhibitor = sleepInhibitorCommand && new SleepInhibitor(context, sleepInhibitorCommand);

  return {
    ...context,
    ...gitServices,
    ...resultServices,
    ...sessionServices,
    auth: new AuthService(context, devices),
    devices,
    idempotency: new IdempotencyStore(context.database),
    machines: new MachineService(context, wakeDestination),
    notes,
    push,
    schedules,
    terminals,

    /** Runs once the port is bound. Its synchronous part precedes the first request. */
    async start(): Promise<void> {
      sleepInhibitor?.start();
      void gitServices.repoCatalog.refresh();
      push.start();
      await sessionServices.startSessions();
      await external.start();
      schedules.start();
    },

    /** Runs after the last request, while the database is still open. */
    async stop(): Promise<void> {
      terminals.stop();
      await schedules.stop();
      await external.stop();
      await sessionServices.stopSessions();
      await push.stop();
      await resultServices.changeTracker.waitUntilIdle();
      sleepInhibitor?.stop();
    },
  };
}
