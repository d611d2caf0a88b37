import type { KeyValueStorage } from '../platform/storage';
import { createPersistedStore, omitKey } from './create-persisted-store';

/** Scopes for the drafts that belong to no one server. Every other scope is a server id. */
export const DEVICE_DRAFT_SCOPE = 'device';
export const DEMO_DRAFT_SCOPE = 'demo';

interface DraftState {
  draftsByScope: Record<string, Record<string, string>>;
}

export function createDraftStore(storage: KeyValueStorage) {
  return createPersistedStore<DraftState>({ name: 'drafts', storage, initialState: { draftsByScope: {} } });
}

export type DraftStore = ReturnType<typeof createDraftStore>;

export function selectDraft(state: DraftState, scope: string, key: string): string {
  return state.draftsByScope[scope]?.[key] ?? '';
}

/** An empty `text` deletes the draft. */
export function saveDraft(store: DraftStore, scope: string, key: string, text: string): void {
  store.setState(({ draftsByScope }) => {
    const otherDrafts = omitKey(draftsByScope[scope] ?? {}, key);
    const drafts = text === '' ? otherDrafts : { ...otherDrafts, [key]: text };
    return { draftsByScope: { ...draftsByScope, [scope]: drafts } };
  });
}

export function deleteDrafts(store: DraftStore, scope: string): void {
  store.setState(({ draftsByScope }) => ({ draftsByScope: omitKey(draftsByScope, scope) }));
}
