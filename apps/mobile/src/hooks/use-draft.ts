import { useCallback } from 'react';
import { useStore } from 'zustand';

import { saveDraft, selectDraft } from '../stores/draft-store';
import { useAppServices } from './use-app-services';

/** Text that survives leaving the screen and a restart. With a server id as `scope`, it goes with the server. */
export function useDraft(scope: string, key: string): [string, (text: string) => void] {
  const { draftStore } = useAppServices();
  const text = useStore(draftStore, (state) => selectDraft(state, scope, key));
  const setText = useCallback(
    (nextText: string) => saveDraft(draftStore, scope, key, nextText),
    [draftStore, scope, key],
  );
  return [text, setText];
}
