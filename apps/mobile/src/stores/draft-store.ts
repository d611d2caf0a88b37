import type { PickedImage } from '../platform/pickers';
import type { KeyValueStorage } from '../platform/storage';
import { createPersistedStore, omitKey } from './create-persisted-store';

/** Scopes for the drafts that belong to no one server. Every other scope is a server id. */
export const DEVICE_DRAFT_SCOPE = 'device';
export const DEMO_DRAFT_SCOPE = 'demo';

export interface DraftImage extends PickedImage {
  key: string;
  /** Filled by uploads, so that a retry sends the same ids. */
  attachmentIdByServerId: Map<string, string>;
}

interface DraftState {
  draftsByScope: Record<string, Record<string, string>>;
  /** Kept in memory only, because the stored state is written on each keystroke. */
  imagesByScope: Record<string, Record<string, DraftImage[]>>;
}

const NO_IMAGES: DraftImage[] = [];

export function createDraftStore(storage: KeyValueStorage) {
  return createPersistedStore<DraftState>({
    name: 'drafts',
    storage,
    initialState: { draftsByScope: {}, imagesByScope: {} },
    selectStoredState: ({ draftsByScope }) => ({ draftsByScope }),
  });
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

export function selectDraftImages(state: DraftState, scope: string, key: string): DraftImage[] {
  return state.imagesByScope[scope]?.[key] ?? NO_IMAGES;
}

export function updateDraftImages(
  store: DraftStore,
  scope: string,
  key: string,
  update: (images: DraftImage[]) => DraftImage[],
): void {
  store.setState((state) => {
    const images = update(selectDraftImages(state, scope, key));
    const { imagesByScope } = state;
    return { imagesByScope: { ...imagesByScope, [scope]: { ...imagesByScope[scope], [key]: images } } };
  });
}

export function deleteDrafts(store: DraftStore, scope: string): void {
  store.setState(({ draftsByScope, imagesByScope }) => ({
    draftsByScope: omitKey(draftsByScope, scope),
    imagesByScope: omitKey(imagesByScope, scope),
  }));
}
