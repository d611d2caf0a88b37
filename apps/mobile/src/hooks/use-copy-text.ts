import { useTranslation } from 'react-i18next';

import { usePlatformAdapters } from '../platform/platform-adapters';
import { showToast } from '../stores/toast-store';

export function useCopyText(): (text: string) => void {
  const { t } = useTranslation();
  const { clipboard, haptics } = usePlatformAdapters();
  return (text) => {
    clipboard.setText(text);
    haptics.playFeedback('selection');
    showToast(t('copied'));
  };
}
