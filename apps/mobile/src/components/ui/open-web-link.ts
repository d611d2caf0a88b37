import { Linking } from 'react-native';

import { i18n } from '../../locales/i18n';
import { showToast } from '../../stores/toast-store';

/** Opens only `http` and `https`, because the URL comes from an agent or a server. */
export function openWebLink(url: string): void {
  if (/^https?:\/\//i.test(url)) {
    Linking.openURL(url).catch(() => showToast(i18n.t('linkFailed'), 'error'));
  }
}
