const DISPLAYABLE_NAME = /^[\p{L}\p{M}\p{N}_./@+~*\u2026 ()[\]-]{1,80}$/u;
const TOKEN_LIKE_TEXT = /(?=[a-z_-]*\d)[\w-]{24,}|[a-z0-9]{20,}|\b(?:sk|gh[pousr]|xox.|glpat)[_-]/i;

/** Returns `name` for a description, or `fallback` when `name` could hold a secret, as a URL or a token can. */
export function formatName(name: string | undefined, fallback: string): string {
  return name !== undefined && DISPLAYABLE_NAME.test(name) && !TOKEN_LIKE_TEXT.test(name) ? name : fallback;
}
