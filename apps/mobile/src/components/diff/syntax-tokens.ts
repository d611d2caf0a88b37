import Prism from 'prismjs';
// Each grammar registers itself on Prism, and comes after the grammars that it extends.
import 'prismjs/components/prism-bash';
import 'prismjs/components/prism-c';
import 'prismjs/components/prism-cpp';
import 'prismjs/components/prism-csharp';
import 'prismjs/components/prism-go';
import 'prismjs/components/prism-java';
import 'prismjs/components/prism-json';
import 'prismjs/components/prism-kotlin';
import 'prismjs/components/prism-python';
import 'prismjs/components/prism-ruby';
import 'prismjs/components/prism-rust';
import 'prismjs/components/prism-sql';
import 'prismjs/components/prism-swift';
import 'prismjs/components/prism-toml';
import 'prismjs/components/prism-typescript';
import 'prismjs/components/prism-yaml';

/** Grammars backtrack on minified code, so a longer line stays plain. */
const MAX_TOKENIZED_LINE_LENGTH = 400;

export type SyntaxRole = 'plain' | 'keyword' | 'string' | 'literal' | 'comment';

export interface SyntaxToken {
  role: SyntaxRole;
  text: string;
}

const EXTENSIONS_BY_LANGUAGE = {
  bash: ['sh', 'bash', 'zsh'],
  c: ['c', 'h', 'm'],
  cpp: ['cc', 'cpp', 'cxx', 'hpp'],
  csharp: ['cs'],
  css: ['css', 'scss', 'less'],
  go: ['go'],
  java: ['java'],
  javascript: ['js', 'jsx', 'mjs', 'cjs'],
  json: ['json', 'jsonl'],
  kotlin: ['kt', 'kts'],
  markup: ['html', 'xml', 'svg', 'vue', 'svelte'],
  python: ['py', 'pyi'],
  ruby: ['rb'],
  rust: ['rs'],
  sql: ['sql'],
  swift: ['swift'],
  toml: ['toml'],
  typescript: ['ts', 'tsx', 'mts', 'cts'],
  yaml: ['yml', 'yaml'],
};

const GRAMMAR_BY_EXTENSION = new Map(
  Object.entries(EXTENSIONS_BY_LANGUAGE).flatMap(([language, extensions]) =>
    extensions.map((extension) => [extension, Prism.languages[language]] as const),
  ),
);

const ROLE_BY_TOKEN_TYPE: Partial<Record<string, SyntaxRole>> = {
  keyword: 'keyword',
  tag: 'keyword',
  key: 'keyword',
  selector: 'keyword',
  string: 'string',
  char: 'string',
  regex: 'string',
  'attr-value': 'string',
  number: 'literal',
  boolean: 'literal',
  comment: 'comment',
};

function flattenTokens(stream: Prism.TokenStream, role: SyntaxRole): SyntaxToken[] {
  if (typeof stream === 'string') {
    return [{ role, text: stream }];
  }
  if (Array.isArray(stream)) {
    return stream.flatMap((token) => flattenTokens(token, role));
  }
  return flattenTokens(stream.content, ROLE_BY_TOKEN_TYPE[stream.type] ?? role);
}

/** Each token becomes a native text node, so adjacent tokens of one role are joined. */
function joinAdjacentTokens(tokens: SyntaxToken[]): SyntaxToken[] {
  const joinedTokens: SyntaxToken[] = [];
  for (const token of tokens) {
    const previousToken = joinedTokens[joinedTokens.length - 1];
    if (previousToken?.role === token.role) {
      previousToken.text += token.text;
    } else {
      joinedTokens.push(token);
    }
  }
  return joinedTokens;
}

/** Tokenizes one line on its own, so that the cost follows the visible rows and not the file. */
export function tokenizeLine(line: string, path: string): SyntaxToken[] {
  const grammar = GRAMMAR_BY_EXTENSION.get(path.slice(path.lastIndexOf('.') + 1).toLowerCase());
  if (!grammar || line.length > MAX_TOKENIZED_LINE_LENGTH) {
    return [{ role: 'plain', text: line }];
  }
  return joinAdjacentTokens(flattenTokens(Prism.tokenize(line, grammar), 'plain'));
}
