import { checkEscalations, checkUnknownCommand, defineCommand, defineExternal } from './define-rule';
import type { Invocation, RuleTable } from './rule';
import { checkEmbeddedCommand } from './wrappers';

/** Pennant's `token` and `pair` commands give out access to the server, and so to approvals. */
export function checkPennantCommand(invocation: Invocation): void {
  checkEscalations(invocation, [[/ (token|pair) /, 'credential', 'Create or change access to Pennant']]);
}

export const SECRET_RULES: RuleTable = {
  pennant(invocation) {
    checkPennantCommand(invocation);
    checkUnknownCommand(invocation);
  },
  'security secret-tool keyring keyctl kwallet-query': defineCommand('credential', 'Use the keychain'),
  'op bw lpass pass gopass vault doppler infisical sops ansible-vault aws-vault chamber git-crypt dotenvx':
    defineCommand('credential', 'Use a secret manager'),
  'ssh-add ssh-keygen ssh-copy-id age-keygen': defineCommand('credential', 'Create or use a private key'),
  'passwd chpasswd htpasswd': defineCommand('credential', 'Change a password'),
  async dotenv(invocation) {
    invocation.scope.report(
      invocation.scope.isProjectScript ? 'other' : 'credential',
      'Use the secrets in .env',
    );
    await checkEmbeddedCommand(invocation);
  },
  'gpg gpg2 age': defineExternal('Use encryption keys', [
    / (--export-secret|--decrypt|-d |--delete-secret)/,
    'credential',
    'Use a private key',
  ]),
  openssl: defineExternal('Run openssl', [
    /^ (genrsa|genpkey|rsa|pkey|pkcs12|ec) /,
    'credential',
    'Create or use a private key',
  ]),
  'claude codex': defineExternal('Run another agent', [
    /^ (login|logout|auth|setup-token) /,
    'credential',
    'Use an agent login',
  ]),
  launchctl: defineExternal('Manage services', [/ (getenv|export) /, 'credential', 'Print the environment']),
  systemctl: defineExternal('Manage services', [/ show-environment /, 'credential', 'Print the environment']),
  'curl wget http https xh': defineExternal('Use the network', [
    / (-\w*X ?|--request[ =]|--method[ =])DELETE |^ DELETE /i,
    'irreversible',
    'Delete a remote resource',
  ]),
  'sftp nc ncat telnet ping dig nslookup': defineExternal('Use the network'),
};
