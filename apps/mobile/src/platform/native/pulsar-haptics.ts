import { Presets } from 'react-native-pulsar';

import type { HapticFeedback, Haptics } from '../device';

const PRESET_BY_FEEDBACK: Record<HapticFeedback, () => void> = {
  selection: Presets.System.selection,
  impact: Presets.System.impactMedium,
  success: Presets.System.notificationSuccess,
  warning: Presets.System.notificationWarning,
  error: Presets.System.notificationError,
};

export const pulsarHaptics: Haptics = {
  playFeedback: (feedback) => PRESET_BY_FEEDBACK[feedback](),
};
