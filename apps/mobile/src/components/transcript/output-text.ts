// eslint-disable-next-line no-control-regex -- matches the CSI and OSC sequences of terminal output
const ESCAPE_SEQUENCE_PATTERN = /\u001B(?:\[[0-?]*[ -/]*[@-~]|\][^\u0007\u001B]*(?:\u0007|\u001B\\))/g;

const PREVIEW_LINE_COUNT = 12;
const PREVIEW_LENGTH = 1200;
const MAX_AVERAGE_LINE_LENGTH = 100;

/** Removes colors, and keeps only the last state of a line that a progress bar rewrote. */
export function cleanTerminalOutput(output: string): string {
  return output
    .replace(ESCAPE_SEQUENCE_PATTERN, '')
    .split('\n')
    .map((line) => line.split('\r').filter(Boolean).pop() ?? '')
    .join('\n')
    .trimEnd();
}

/** The number of leading characters to show before the user asks for more. */
export function getPreviewLength(text: string): number {
  return text.slice(0, PREVIEW_LENGTH).split('\n', PREVIEW_LINE_COUNT).join('\n').length;
}

/** The last `lineCount` lines. Long lines count as several, so that the length stays bounded. */
export function getTail(text: string, lineCount: number): string {
  return text
    .slice(-lineCount * MAX_AVERAGE_LINE_LENGTH)
    .split('\n')
    .slice(-lineCount)
    .join('\n');
}
