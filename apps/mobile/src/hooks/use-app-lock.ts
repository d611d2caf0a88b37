import { useCallback, useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState, type AppStateStatus, Keyboard } from 'react-native';

import { usePlatformAdapters } from '../platform/platform-adapters';
import { useSettings } from './use-settings';

/** Locks at launch and on leaving the foreground, and prompts once on each return. */
export function useAppLock() {
  const { t } = useTranslation();
  const { appLock } = usePlatformAdapters();
  const isEnabled = useSettings((settings) => settings.isAppLockEnabled);
  const [isLocked, setIsLocked] = useState(isEnabled);
  // iOS shows the app switcher while the app is inactive, before it reaches the background.
  const [isInactive, setIsInactive] = useState(false);
  const isPromptDueRef = useRef(isEnabled);
  const isPromptingRef = useRef(false);

  const requestUnlock = useCallback(async () => {
    if (isPromptingRef.current) return;
    isPromptingRef.current = true;
    // Removing the device's passcode takes that passcode, and leaves nothing to authenticate with.
    const isVerified = !(await appLock.isAvailable()) || (await appLock.authenticateUser(t('lock.prompt')));
    isPromptingRef.current = false;
    setIsLocked(!isVerified);
  }, [appLock, t]);

  const handleAppState = useEffectEvent((appState: AppStateStatus) => {
    setIsInactive(isEnabled && appState === 'inactive' && !isPromptingRef.current);
    // Android's passcode prompt is another activity, so it moves this app to the background.
    if (!isEnabled || isPromptingRef.current) return;
    if (appState === 'background') {
      Keyboard.dismiss();
      setIsLocked(true);
      isPromptDueRef.current = true;
    } else if (appState === 'active' && isPromptDueRef.current) {
      isPromptDueRef.current = false;
      void requestUnlock();
    }
  });

  useEffect(() => {
    handleAppState(AppState.currentState);
    const subscription = AppState.addEventListener('change', (appState) => handleAppState(appState));
    return () => subscription.remove();
  }, []);

  return { isLocked: isLocked || isInactive, requestUnlock };
}
