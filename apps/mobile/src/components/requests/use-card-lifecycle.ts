import { useEffect, useEffectEvent, useState } from 'react';
import { useAnimatedStyle, withDelay, withTiming } from 'react-native-reanimated';

const TAP_GUARD_MS = 500;
const OUTCOME_DISPLAY_MS = 1200;
const FADE_OUT_MS = 200;
/** The socket reports a changed session and a request's final status in separate events. */
const OUTCOME_WAIT_MS = 300;

export interface CardLifecycle {
  /** False once the request is no longer among the pending ones. */
  isListed: boolean;
  isReplacement: boolean;
  onDismiss: () => void;
}

/** Guards a card that replaced another against a double tap, and dismisses a card after it showed its outcome. */
export function useCardLifecycle(
  { isListed, isReplacement, onDismiss }: CardLifecycle,
  { outcome, isSending }: { outcome: object | undefined; isSending: boolean },
) {
  const hasOutcome = outcome !== undefined;
  const [isGuarded, setIsGuarded] = useState(isReplacement);
  const dismissCard = useEffectEvent(onDismiss);

  useEffect(() => {
    const timer = setTimeout(() => setIsGuarded(false), TAP_GUARD_MS);
    return () => clearTimeout(timer);
  }, []);

  useEffect(() => {
    if (isListed || isSending) {
      return undefined;
    }
    const timer = setTimeout(() => dismissCard(), hasOutcome ? OUTCOME_DISPLAY_MS : OUTCOME_WAIT_MS);
    return () => clearTimeout(timer);
  }, [hasOutcome, isListed, isSending]);

  const isLeaving = hasOutcome && !isListed;
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: isLeaving
      ? withDelay(OUTCOME_DISPLAY_MS - FADE_OUT_MS, withTiming(0, { duration: FADE_OUT_MS }))
      : 1,
  }));

  return { isLocked: isGuarded || isSending || hasOutcome, fadeStyle };
}
