import type { IBuffer } from '@xterm/headless';

/** The screen and scrollback as text, with wrapped lines joined. */
export function readTerminalText(buffer: IBuffer): string {
  let text = '';
  for (let lineIndex = 0; lineIndex < buffer.length; lineIndex += 1) {
    const line = buffer.getLine(lineIndex);
    text += `${line?.isWrapped ? '' : '\n'}${line?.translateToString(true) ?? ''}`;
  }
  return text.trim();
}
