import type { ActionCategory } from '@pennant/shared';

const BLUE = '\x1b[34m';
const GREEN = '\x1b[32m';
const YELLOW = '\x1b[33m';
const RED = '\x1b[31m';
const RESET = '\x1b[0m';

const OUTPUT_BY_COMMAND = new Map([
  ['ls', `README.md  ${BLUE}docs${RESET}  package.json  ${BLUE}src${RESET}  ${BLUE}test${RESET}`],
  [
    'git status',
    `Changes not staged for commit:\n  ${RED}modified:   src/order.ts${RESET}\n  ${RED}modified:   src/refund.ts${RESET}`,
  ],
  [
    'git log',
    `${YELLOW}b87a310${RESET} Round the order total once\n${YELLOW}4c1d9e2${RESET} Add the Money type\n${YELLOW}91f0c55${RESET} Hold stock during checkout`,
  ],
  [
    'npm test',
    `${GREEN}✓${RESET} test/cart.test.ts (41)\n${GREEN}✓${RESET} test/tax.test.ts (27)\n\nTests  ${GREEN}68 passed${RESET} (68)`,
  ],
  ['uptime', 'up 12 days, 4:07, load average: 1.42 1.18 0.97'],
  ['whoami', 'demo'],
]);

/** Returns the output, with ANSI colors, of a command typed in the demo. Nothing runs. */
export function simulateCommand(
  commandLine: string,
  directory: string,
): { output: string; exitCode: number } {
  const command = commandLine.trim();
  if (command === 'pwd') {
    return { output: directory, exitCode: 0 };
  }
  if (command.startsWith('echo ')) {
    return { output: command.slice('echo '.length), exitCode: 0 };
  }
  const output = [...OUTPUT_BY_COMMAND].find(([name]) => `${command} `.startsWith(`${name} `))?.[1];
  const knownCommands = [...OUTPUT_BY_COMMAND.keys(), 'pwd', 'echo'].join(', ');
  return output === undefined
    ? { output: `The demo knows only these commands: ${knownCommands}`, exitCode: 127 }
    : { output, exitCode: 0 };
}

/** Strictest first. A real server parses the command and resolves its paths, which needs a file system. */
const CATEGORY_PATTERNS: [ActionCategory, string, RegExp][] = [
  [
    'credential',
    'Read credentials',
    /\.env(?!\.example)\b|\.ssh\b|\.aws\b|\.npmrc\b|\bprintenv\b|TOKEN|SECRET/,
  ],
  ['force_push', 'Overwrite a remote branch', /\bgit\b.*\bpush\b.*(\s--force|\s-\w*f|\s\+|\s--mirror)/],
  [
    'irreversible',
    'Delete data',
    /\b(rm|publish|destroy|delete|drop)\b|\bgit (clean|reset --hard|branch -D)/i,
  ],
  ['other', 'Run a command', /[;&|`$<>]/],
  ['git', 'Run a git command', /^git (add|commit|switch|fetch|pull|merge|rebase|push|stash)\b/],
  [
    'build',
    'Build or test the project',
    /^((npm|pnpm|yarn)( run)? (ci|test|build|lint)|pytest|make|(cargo|go) (build|test))\b/,
  ],
  ['edit', 'Change files', /^(mkdir|touch|cp|sed -i)\b/],
  ['read', 'Read the project', /^(ls|cat|head|tail|wc|pwd|echo|rg|grep|git (status|log|diff|show|branch))\b/],
];

export function estimateCommandCategory(command: string): { category: ActionCategory; description: string } {
  const match = CATEGORY_PATTERNS.find(([, , pattern]) => pattern.test(command.trim()));
  return { category: match?.[0] ?? 'other', description: match?.[1] ?? 'Run a command' };
}
