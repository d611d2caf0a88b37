import i18next from 'i18next';

import { RequestError } from './request-error';

/** A code from a newer server has no translation, so its English `serverMessage` is shown. */
export function getErrorCodeMessage(code: string, serverMessage: string): string {
  return i18next.t(`errors:codes.${code}`, {
    serverMessage,
    defaultValue: i18next.t('errors:unknownCode', { serverMessage }),
  });
}

export function getErrorMessage(error: unknown): string {
  if (!(error instanceof RequestError)) return i18next.t('errors:unexpected');
  if (error.kind === 'api') return getErrorCodeMessage(error.code ?? 'internal_error', error.message);
  return i18next.t(`errors:kinds.${error.kind}`);
}
