/** Splits a space-separated table cell. */
export function splitNames(names = ''): string[] {
  return names.split(/\s+/).filter(Boolean);
}

/** Splits `name=value` at the first `=`. Without one, `value` is undefined. */
export function splitAssignment(text: string): { name: string; value?: string } {
  const index = text.indexOf('=');
  return index === -1 ? { name: text } : { name: text.slice(0, index), value: text.slice(index + 1) };
}
