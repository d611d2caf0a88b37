import type { NoteSearchResult } from '@pennant/shared';

import { type Phrase, type Token, tokenize } from './tokenize';

const SNIPPET_LENGTH = 180;
const LEADING_CONTEXT_LENGTH = 40;

type Highlight = NoteSearchResult['highlights'][number];

/** Removes the Markdown syntax that would be noise in a one-paragraph preview. */
function toPlainText(markdown: string): string {
  return markdown
    .normalize('NFC')
    .replace(/^[ \t]*(?:```.*|#{1,6} |[-*>] )|\[\[(?=\S)|(?<=\S)\]\]|\*\*|`/gm, '')
    .replace(/\s{2,}|[^\S ]/g, ' ')
    .trim();
}

function endsWithPhrase(tokens: Token[], phrase: Phrase): boolean {
  return phrase.every((term, index) => {
    const token = tokens.at(index - phrase.length);
    return index === phrase.length - 1 ? token?.term.startsWith(term) : token?.term === term;
  });
}

/** Returns the matches within one snippet's length of the first, merged where they overlap. */
function findHighlights(text: string, phrases: Phrase[]): Highlight[] {
  const highlights: Highlight[] = [];
  const tokens: Token[] = [];
  for (const token of tokenize(text)) {
    if (highlights[0] && token.start > highlights[0].start + SNIPPET_LENGTH) {
      break;
    }
    tokens.push(token);
    for (const phrase of phrases.filter((candidate) => endsWithPhrase(tokens, candidate))) {
      let start = tokens.at(-phrase.length)?.start ?? token.start;
      while ((highlights.at(-1)?.end ?? -1) >= start) {
        start = Math.min(start, highlights.pop()?.start ?? start);
      }
      highlights.push({ start, end: token.end });
    }
  }
  return highlights;
}

/** Moves `index` back when it is between the halves of a surrogate pair. */
function alignToCodePoint(text: string, index: number): number {
  return (text.codePointAt(index - 1) ?? 0) > 0xffff ? index - 1 : index;
}

function getSnippetStart(text: string, matchStart: number): number {
  if (matchStart <= LEADING_CONTEXT_LENGTH) {
    return 0;
  }
  const contextStart = matchStart - LEADING_CONTEXT_LENGTH;
  const wordOffset = text.slice(contextStart, matchStart).indexOf(' ') + 1;
  return alignToCodePoint(text, contextStart + wordOffset);
}

/** Returns the text around the first match, or the beginning of `body` when it has no match. */
export function createSnippet(
  body: string,
  phrases: Phrase[],
): Pick<NoteSearchResult, 'snippet' | 'highlights'> {
  const text = toPlainText(body);
  const highlights = phrases.length > 0 ? findHighlights(text, phrases) : [];
  const start = getSnippetStart(text, highlights[0]?.start ?? 0);
  const end = alignToCodePoint(text, start + SNIPPET_LENGTH);
  const prefix = start > 0 ? '…' : '';
  const shift = prefix.length - start;
  return {
    snippet: `${prefix}${text.slice(start, end)}${end < text.length ? '…' : ''}`,
    highlights: highlights
      .filter((highlight) => highlight.start < end)
      .map((highlight) => ({ start: highlight.start + shift, end: Math.min(highlight.end, end) + shift })),
  };
}
