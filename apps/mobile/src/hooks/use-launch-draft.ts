import { agentTypeSchema } from '@pennant/shared';
import * as z from 'zod';

import { createRequestDraft } from '../services/request-draft';
import { DEMO_DRAFT_SCOPE, DEVICE_DRAFT_SCOPE, saveDraft, selectDraft } from '../stores/draft-store';
import { useAppServices } from './use-app-services';
import { useAttachmentDrafts } from './use-attachment-drafts';
import { useIsDemoActive } from './use-servers';

const PROMPT_KEY = 'launch:prompt';
const SERVER_KEY = 'launch:server';
const CHOICES_KEY = 'launch:choices';

const launchChoicesSchema = z.object({
  repo: z.string(),
  model: z.string(),
  agentType: agentTypeSchema.optional(),
  autonomous: z.boolean(),
  expireUnansweredRequests: z.boolean(),
});
type LaunchChoices = z.infer<typeof launchChoicesSchema>;

function useLaunchScope(): string {
  return useIsDemoActive() ? DEMO_DRAFT_SCOPE : DEVICE_DRAFT_SCOPE;
}

export function useLaunchAttachments() {
  return useAttachmentDrafts(useLaunchScope(), PROMPT_KEY);
}

/** The unsent prompt, the last server, and the last choices on each server. It causes no render. */
export function useLaunchDraft() {
  const { draftStore } = useAppServices();
  const scope = useLaunchScope();

  return {
    prompt: createRequestDraft(draftStore, scope, PROMPT_KEY),
    readLastServerId: () => selectDraft(draftStore.getState(), scope, SERVER_KEY),

    readChoices(serverId: string): LaunchChoices | undefined {
      const json = selectDraft(draftStore.getState(), serverId, CHOICES_KEY);
      return json === '' ? undefined : launchChoicesSchema.safeParse(JSON.parse(json)).data;
    },

    saveChoices(serverId: string, choices: LaunchChoices): void {
      saveDraft(draftStore, scope, SERVER_KEY, serverId);
      saveDraft(draftStore, serverId, CHOICES_KEY, JSON.stringify(launchChoicesSchema.parse(choices)));
    },
  };
}
