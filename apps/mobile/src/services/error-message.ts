import errors from '../locales/en/errors.json';
import { i18n } from '../locales/i18n';
import { RequestError } from './request-error';

function isTranslatedCode(code: string): code is keyof typeof errors.codes {
  return code in errors.codes;
}

/** A code from a newer server has no translation, so its English `serverMessage` is shown. */
export function getErrorCodeMessage(code: string, serverMessage: string): string {
  return i18n.t(isTranslatedCode(code) ? `errors:codes.${code}` : 'errors:unknownCode', { serverMessage });
}

export function getErrorMessage(error: unknown): string {
  if (!(error instanceof RequestError)) return i18n.t('errors:unexpected');
  if (error.kind === 'api') return getErrorCodeMessage(error.code ?? 'internal_error', error.message);
  return i18n.t(`errors:kinds.${error.kind}`);
}
