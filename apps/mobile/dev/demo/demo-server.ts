import type { LaunchOptions, Session } from '@pennant/shared';

import { createLaunchScript } from './data/launch-scripts';
import type { SampleMachine } from './data/machines';
import { createSampleState } from './create-sample-state';
import { createTimestamp, type DemoClock } from './demo-clock';
import { startDueSchedules } from './demo-schedules';
import { type DemoState, getById } from './demo-state';
import { DemoTerminal } from './demo-terminal';
import { createSession } from './sessions/create-session';
import { DemoAgent } from './sessions/demo-agent';
import { startSampleSession } from './sessions/start-sample-session';

const WAKE_DURATION_MS = 4000;
const SCHEDULE_CHECK_INTERVAL_MS = 1000;

/** One machine of the demo fleet. */
export class DemoServer {
  readonly state: DemoState;
  readonly agents: DemoAgent[];
  readonly baseUrl: string;
  private readonly terminalsByDirectory = new Map<string, DemoTerminal>();

  constructor(sample: SampleMachine, clock: DemoClock) {
    this.baseUrl = `https://${sample.hostname}.demo.invalid`;
    this.state = createSampleState(sample, clock);
    this.agents = sample.sessions.map((session) => startSampleSession(this.state, session));
    void this.runScheduleLoop();
  }

  getAgent(sessionId: string): DemoAgent {
    return getById(this.agents, sessionId);
  }

  launchSession(options: LaunchOptions, launchSource: Session['launchSource']): Session {
    const agent = new DemoAgent(createSession(this.state, options, { launchSource }));
    this.agents.push(agent);
    void agent.startTurn(createLaunchScript(options));
    return agent.session.update();
  }

  getTerminal(sessionId: string | undefined): DemoTerminal {
    const directory = sessionId ? this.getAgent(sessionId).session.fields.worktree : this.state.homeDirectory;
    const terminal = this.terminalsByDirectory.get(directory) ?? new DemoTerminal(this.state, directory);
    this.terminalsByDirectory.set(directory, terminal);
    return terminal;
  }

  async wake(): Promise<void> {
    await this.state.clock.wait(WAKE_DURATION_MS);
    Object.assign(this.state.machine, { online: true, lastSeenAt: createTimestamp() });
  }

  private async runScheduleLoop(): Promise<void> {
    for (;;) {
      await this.state.clock.wait(SCHEDULE_CHECK_INTERVAL_MS);
      startDueSchedules(this.state, (schedule) => this.launchSession(schedule, 'schedule'));
    }
  }
}
