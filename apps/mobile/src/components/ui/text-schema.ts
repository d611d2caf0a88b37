import { MAX_TEXT_LENGTH } from '@pennant/shared';
import * as z from 'zod';

import { formatCount } from '../../locales/format';
import { i18n } from '../../locales/i18n';

/** Text that is not blank, with messages for a form. */
export function createTextSchema(maxLength = MAX_TEXT_LENGTH) {
  return z
    .string()
    .trim()
    .min(1, i18n.t('session:validation.required'))
    .max(maxLength, i18n.t('session:validation.tooLong', { limit: formatCount(maxLength) }));
}
