import { useState } from 'react';

/** Tracks a refresh that the user asked for, apart from the polls that run by themselves. */
export function usePendingAction(action: () => Promise<unknown>): [boolean, () => void] {
  const [isPending, setIsPending] = useState(false);

  function runAction(): void {
    setIsPending(true);
    void action().finally(() => setIsPending(false));
  }

  return [isPending, runAction];
}
