import { simulateCommand } from './data/commands';
import { createId, type DemoState } from './demo-state';

const CLEAR_SCREEN = '\x1b[2J\x1b[3J\x1b[H';
const MAX_HISTORY_LENGTH = 50_000;
// eslint-disable-next-line no-control-regex -- Arrow keys arrive as escape sequences.
const ESCAPE_SEQUENCE_PATTERN = /\x1b(\[[\d;]*[A-Za-z~]|O[A-Z])?/g;

/** A line-editing shell that answers a few commands with sample output. */
export class DemoTerminal {
  readonly id = createId('terminal');
  readonly listeners = new Set<(data: string) => void>();
  /** Everything written so far, which serves as the snapshot. */
  history = '';
  private inputLine = '';
  private readonly prompt: string;

  constructor(
    state: DemoState,
    private readonly directory: string,
  ) {
    const directoryName = directory === state.homeDirectory ? '~' : directory.split('/').pop();
    this.prompt = `\x1b[32m${state.machine.hostname}\x1b[0m:\x1b[34m${directoryName}\x1b[0m$ `;
    this.writeOutput(`Try ls, git log or npm test.\n${this.prompt}`);
  }

  handleInput(data: string): void {
    for (const character of data.replace(ESCAPE_SEQUENCE_PATTERN, '')) {
      if (character === '\r' || character === '\n') {
        this.endLine(this.runInputLine());
      } else if (character === '\x03') {
        this.endLine('^C\n');
      } else if (character === '\x7f') {
        this.writeOutput(this.inputLine ? '\b \b' : '');
        this.inputLine = this.inputLine.slice(0, -1);
      } else if (character >= ' ') {
        this.inputLine += character;
        this.writeOutput(character);
      }
    }
  }

  private runInputLine(): string {
    const command = this.inputLine.trim();
    if (command === 'clear') {
      return CLEAR_SCREEN;
    }
    return command ? `\n${simulateCommand(command, this.directory).output}\n` : '\n';
  }

  private endLine(output: string): void {
    this.inputLine = '';
    this.writeOutput(output + this.prompt);
  }

  private writeOutput(output: string): void {
    const data = output.replace(/\n/g, '\r\n');
    this.history = (this.history + data).slice(-MAX_HISTORY_LENGTH);
    this.listeners.forEach((listener) => listener(data));
  }
}
