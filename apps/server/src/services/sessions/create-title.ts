const MAX_TITLE_LENGTH = 80;
/** Twelve characters or more, then a sentence end. The capital letter rules out most abbreviations. */
const FIRST_SENTENCE_PATTERN = /^(.{12,}?)(?:\.|(?<=[?!])) (?=\p{Lu})/u;

/** Returns the first sentence of the prompt's first line, shortened at a word boundary where it has one. */
export function createTitle(prompt: string): string {
  const firstLine = prompt
    .trim()
    .replace(/[\r\n][^]*/, '')
    .replace(/^#+\s+(?=\S)/, '')
    .replace(/\s+/g, ' ')
    .trim();
  const firstSentence = FIRST_SENTENCE_PATTERN.exec(firstLine)?.[1] ?? firstLine;
  const characters = Array.from(firstSentence);
  if (characters.length <= MAX_TITLE_LENGTH) {
    return firstSentence;
  }
  const prefix = characters.slice(0, MAX_TITLE_LENGTH - 1).join('');
  return `${prefix.replace(/ \S{0,20}$/, '')}…`;
}
