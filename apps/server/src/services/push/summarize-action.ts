import type { PermissionRequest } from '@pennant/shared';

import { maskSecrets } from './mask-secrets';

/** What an expanded notification shows in full on a small phone. */
const MAX_SUMMARY_LENGTH = 120;
/** Bounds the time that masking takes. */
const MAX_MASKED_LENGTH = 1000;
const ELLIPSIS = '\u2026';

/** Control, bidirectional and invisible characters, which could disguise a command. */
const HIDDEN_CHARACTER_PATTERN = /(?! )[\p{C}\p{Z}\p{Default_Ignorable_Code_Point}]/gu;
/** Later lines, here-documents and here-strings are where a command holds the content of a file. */
const INLINE_CONTENT_PATTERN = /\s*(?:[\r\n]|<<)/;

function getCommandStart(command: string): string {
  const [firstLine = ''] = command.slice(0, MAX_MASKED_LENGTH).trimStart().split(INLINE_CONTENT_PATTERN, 1);
  // A secret that is cut in half would no longer match its pattern.
  const commandStart = command.length > MAX_MASKED_LENGTH ? firstLine.replace(/\S+$/, '') : firstLine;
  return commandStart === command.trimStart() ? commandStart : `${commandStart} ${ELLIPSIS}`;
}

function truncateText(text: string): string {
  const characters = [...text];
  return characters.length > MAX_SUMMARY_LENGTH
    ? characters.slice(0, MAX_SUMMARY_LENGTH - 1).join('') + ELLIPSIS
    : text;
}

/** Returns the command or the file paths. A plan and a tool's input are free text, and have no summary. */
export function summarizeAction(
  { actionKind, detail, isTruncated }: PermissionRequest,
  knownSecrets: string[],
): { text: string; isWhole: boolean } | null {
  if (actionKind === 'plan' || actionKind === 'tool') {
    return null;
  }
  const source =
    actionKind === 'shell'
      ? getCommandStart(detail)
      : detail.slice(0, MAX_MASKED_LENGTH).replaceAll('\n', ', ');
  const text = truncateText(maskSecrets(source, knownSecrets).replace(HIDDEN_CHARACTER_PATTERN, '\uFFFD'));
  // An edit is decided on its diff, which a notification never holds.
  return { text, isWhole: text === detail && !isTruncated && actionKind !== 'file_edit' };
}
