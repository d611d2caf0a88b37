const MAX_TITLE_LENGTH = 80;

/** Returns the prompt's first line, shortened at a word boundary where it has one. */
export function createTitle(prompt: string): string {
  const firstLine = prompt
    .trim()
    .replace(/[\r\n][^]*/, '')
    .replace(/^#+\s+(?=\S)/, '')
    .replace(/\s+/g, ' ')
    .trim();
  const characters = Array.from(firstLine);
  if (characters.length <= MAX_TITLE_LENGTH) {
    return firstLine;
  }
  const prefix = characters.slice(0, MAX_TITLE_LENGTH - 1).join('');
  return `${prefix.replace(/ \S{0,20}$/, '')}…`;
}
