import { useEffect } from 'react';
import { StatusBar } from 'react-native';

import { useSettings } from '../../hooks/use-settings';
import { usePlatformAdapters } from '../../platform/platform-adapters';
import { useTheme } from '../../theme/theme';

/** Applies the appearance setting to what the system draws: the status bar, pickers and the keyboard. */
export function SystemAppearance() {
  const { scheme } = useTheme();
  const platformAdapters = usePlatformAdapters();
  const appearance = useSettings((settings) => settings.appearance);
  useEffect(() => platformAdapters.appearance.setColorScheme(appearance), [appearance, platformAdapters]);

  return <StatusBar barStyle={scheme === 'dark' ? 'light-content' : 'dark-content'} />;
}
