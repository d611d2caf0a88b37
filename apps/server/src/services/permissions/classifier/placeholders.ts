/** Replaces text that is unknown until run time. No real argument or path can contain NUL. */
export const UNKNOWN = '\0';

/** A file name that represents every file of a listing that is neither a credential nor protected. */
export const NON_SENSITIVE_FILES = '\u2026';

export function isUnknown(text: string): boolean {
  return text.includes(UNKNOWN);
}
