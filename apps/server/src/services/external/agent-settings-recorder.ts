import type { ExternalDependencies } from './external-dependencies';
import type { HookInput } from './hook-input';

/** Copies the model and the mode that the user chose in the terminal, so that a resumed session keeps them. */
export class AgentSettingsRecorder {
  private pendingLookups: Promise<unknown> = Promise.resolve();

  constructor(private readonly dependencies: ExternalDependencies) {}

  recordSettings(sessionId: string, input: HookInput): void {
    const { sessions } = this.dependencies;
    if (input.agent_id) {
      return;
    }
    const session = sessions.getRow(sessionId);
    const planMode = input.permission_mode ? input.permission_mode === 'plan' : session.planMode;
    const model = input.to_model ?? input.model ?? session.model;
    if (planMode !== session.planMode) {
      sessions.updateSession(sessionId, { planMode });
    }
    if (model !== session.model) {
      sessions.updateSession(sessionId, { model, modelName: model });
      // Listing models can start a process, which the hook should not wait for.
      this.pendingLookups = Promise.allSettled([this.pendingLookups, this.storeModelName(sessionId, model)]);
    }
  }

  async waitForLookups(): Promise<void> {
    await this.pendingLookups;
  }

  /** Rejects for a model that the agent does not list. Its id then remains as its name. */
  private async storeModelName(sessionId: string, model: string): Promise<void> {
    const { sessions, models } = this.dependencies;
    const { name } = await models.getModel(model.replace(/\[1m\]$/, ''), 'claude');
    if (sessions.getRow(sessionId).model === model) {
      sessions.updateSession(sessionId, { modelName: name });
    }
  }
}
