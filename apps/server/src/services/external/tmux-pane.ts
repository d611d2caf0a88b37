import { randomUUID } from 'node:crypto';
import { stripVTControlCharacters } from 'node:util';

import type { ExternalProcess } from '../../db/schema/external-sessions';
import type { HookCall } from './hook-input';
import { runProgram } from './run-program';
import { readTerminalDevice } from './terminal-device';

type PaneAddress = NonNullable<ExternalProcess['tmuxPane']>;

const PROMPT_MARKER = '\u276f';
const BORDER_CHARACTER = '\u2500';
/** Claude Code draws the placeholder and the suggested prompt of an empty input field dim. */
const DIM_TEXT_START = '\u001b[2m';

/** `screenLines` start at the cursor's line. A dialog, a draft or shell mode each show something else there. */
export function isEmptyInputField(screenLines: string[], cursorColumn: number): boolean {
  const [cursorLine = '', nextLine = ''] = screenLines;
  const [typedText = ''] = cursorLine.split(DIM_TEXT_START);
  return (
    cursorColumn === PROMPT_MARKER.length + 1 &&
    stripVTControlCharacters(typedText).trim() === PROMPT_MARKER &&
    stripVTControlCharacters(nextLine).startsWith(BORDER_CHARACTER)
  );
}

/** Returns `text` in a form that Claude Code's input field submits as a plain prompt. */
export function escapePrompt(text: string): string {
  // A control character could end the bracketed paste, and the rest would be read as keys.
  const plainText = text
    .replace(/\r\n?/g, '\n')
    .replace(/(?![\n\t])\p{Cc}/gu, '')
    .trim();
  // A leading `!` runs a shell command, a leading `/` a slash command, and these words exit.
  const isPlainPrompt = /^[\p{L}\p{N}]/u.test(plainText) && !/^(exit|quit)$/i.test(plainText);
  // After a space, Enter neither accepts a completion nor continues a line that ends in a backslash.
  return `${isPlainPrompt ? '' : 'From my phone: '}${plainText} `;
}

/** The tmux pane in which a Claude Code process runs. */
export class TmuxPane {
  constructor(
    private readonly address: PaneAddress,
    private readonly pid: number,
    private readonly environment: Record<string, string>,
  ) {}

  /** Returns null unless the pane is the process's own terminal: an editor passes its variables to children. */
  static async findAddress({ tmuxVariables, pid }: HookCall, environment: Record<string, string>) {
    // The variable is `SOCKET_PATH,SERVER_PID,SESSION_INDEX`.
    const socketPath = /^(\/.*),\d+,\d+$/.exec(tmuxVariables.server ?? '')?.[1];
    const { paneId = '' } = tmuxVariables;
    if (!socketPath || !/^%\d+$/.test(paneId)) {
      return null;
    }
    const address = { socketPath, paneId };
    const isInForeground = await new TmuxPane(address, pid, environment).isInForeground().catch(() => false);
    return isInForeground ? address : null;
  }

  async isReadyForPrompt(): Promise<boolean> {
    if (!(await this.isInForeground())) {
      return false;
    }
    const { paneId } = this.address;
    // In copy mode, or with synchronized panes, Enter would go elsewhere.
    const format = '#{cursor_x} #{cursor_y} #{||:#{pane_in_mode},#{pane_synchronized}}';
    const commands = [
      ['display-message', '-p', '-t', paneId, format, ';'],
      ['capture-pane', '-ep', '-t', paneId],
    ];
    const [state = '', ...screenLines] = (await this.runTmux(commands.flat())).split('\n');
    const [cursorColumn = 0, cursorRow = 0, isInputRedirected] = state.split(' ').map(Number);
    return !isInputRedirected && isEmptyInputField(screenLines.slice(cursorRow), cursorColumn);
  }

  /** The text passes through standard input and a bracketed paste, so that no part is read as a key name. */
  async submitPrompt(escapedText: string): Promise<void> {
    const { paneId } = this.address;
    const bufferName = `pennant-${randomUUID()}`;
    const commands = [
      ['load-buffer', '-b', bufferName, '-', ';'],
      ['paste-buffer', '-dpr', '-b', bufferName, '-t', paneId, ';'],
      ['send-keys', '-t', paneId, 'Enter'],
    ];
    await this.runTmux(commands.flat(), escapedText);
  }

  private async isInForeground(): Promise<boolean> {
    const [paneDevicePath, device] = await Promise.all([
      this.runTmux(['display-message', '-p', '-t', this.address.paneId, '#{pane_tty}']),
      readTerminalDevice(this.pid, this.environment),
    ]);
    return paneDevicePath.trim() === device.path && device.isInForeground;
  }

  private runTmux(tmuxArguments: string[], input?: string): Promise<string> {
    // Without -u, tmux replaces non-ASCII output when the server has no UTF-8 locale.
    return runProgram(
      'tmux',
      ['-u', '-S', this.address.socketPath, ...tmuxArguments],
      this.environment,
      input,
    );
  }
}
