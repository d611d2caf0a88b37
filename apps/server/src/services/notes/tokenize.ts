export interface Token {
  term: string;
  /** UTF-16 offsets in the source text, with an exclusive `end`. */
  start: number;
  end: number;
}

// In scripts that are written without spaces, each character is a token, so a phrase matches any substring.
const UNSPACED_CHARACTER = String.raw`[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}\p{sc=Hangul}\p{sc=Thai}\p{sc=Lao}\p{sc=Khmer}\p{sc=Myanmar}\p{Extended_Pictographic}\u30FC\uFF70]`;
const COMBINING_MARK = String.raw`[\p{M}\uFF9E\uFF9F]`;
const WORD = String.raw`(?:[a-zA-Z0-9]|(?!${UNSPACED_CHARACTER})[\p{L}\p{N}\p{M}])+`;
// Keeps C++ and C# distinct from C.
const LANGUAGE_SUFFIX = String.raw`\+\+|#(?![\p{L}\p{N}])`;
const TOKEN_PATTERN = new RegExp(
  `${WORD}(?:${LANGUAGE_SUFFIX})?|${UNSPACED_CHARACTER}${COMBINING_MARK}*`,
  'gu',
);

/** Removes differences of case, accents and character width. */
function normalizeTerm(text: string): string {
  if (/^[ -~]*$/.test(text)) {
    return text.toLowerCase();
  }
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]|\ufe0f/g, '')
    .normalize('NFC')
    .toLowerCase();
}

/** The index, the queries and the highlights all use these tokens, so they agree on what matches. */
export function* tokenize(text: string): Generator<Token> {
  for (const { 0: source, index } of text.matchAll(TOKEN_PATTERN)) {
    const term = normalizeTerm(source);
    if (term) {
      yield { term, start: index, end: index + source.length };
    }
  }
}

export function listTerms(text: string): string[] {
  return Array.from(tokenize(text.normalize('NFKC')), (token) => token.term);
}

/** Consecutive terms. The last one matches as a prefix. */
export type Phrase = string[];

/** Each whitespace-separated part of `query` is one phrase. No character is an operator. */
export function parseQuery(query: string): Phrase[] {
  return [...new Set(query.split(/\s+/))].map(listTerms).filter((phrase) => phrase.length > 0);
}
