const MASK = '\u2022\u2022\u2022';
const MIN_KNOWN_SECRET_LENGTH = 8;

const SECRET_NAME = String.raw`(?:pass(?:word|wd|phrase)?|pwd|secret|token|key|auth|credential|cookie|session|signature|otp|dsn)s?`;
/** One shell word. A quote that is never closed extends to the end. */
const WORD = String.raw`(?:"(?:\\.|[^"\\])*"?|'[^']*'?|\\.|[^\s"';&|\\])+`;
/** The rest of a simple command. */
const ARGUMENTS = String.raw`${WORD}(?:\s+${WORD})*`;

/**
 * Each rule keeps what its `prefix` group matches and masks the rest. Masking too much only makes Approve open
 * the request, so the rules prefer that to a leak.
 */
const MASKING_RULES = [
  // The text that echo or printf writes to a file or a pipe. After an ellipsis, either may follow.
  String.raw`(?<prefix>\b(?:echo|printf)\s+).*[^\s>|&](?=\s*&?[>|\u2026])`,
  // Inline programs, sed's replacement text and prompts for another agent.
  String.raw`(?<prefix>\b(?:python[\d.]*|node|ruby|perl|php)\s+(?:-\w+\s+)*?(?:-\w*[cepr]|--eval)\s+)${WORD}`,
  String.raw`(?<prefix>\b(?:sed\s+(?:-\w*i\S*|--in-place\S*)|claude|codex)\s+)${ARGUMENTS}`,
  // The user information of a URL, and the secret path of a webhook.
  String.raw`(?<prefix>:\/\/)[^\s"']+(?=@)`,
  String.raw`(?<prefix>(?:\/\/hooks\.[^\s/]+|\/webhooks?)\/)[^\s"']+`,
  // Headers, request bodies and basic authentication.
  String.raw`(?<prefix>\s(?:-H|--header)[\s=]*["']?[\w-]+:\s*)[^"']+`,
  String.raw`(?<prefix>\b(?:bearer|basic)\s+)[^\s"']+`,
  String.raw`(?<prefix>\s--(?:data[\w-]*|json|form|body|post-data|value|from-literal|user|proxy-user)[\s=]+)${WORD}`,
  String.raw`(?<prefix>(?<=\b(?:curl|https?)\s[^;|]*)(?<!\S)-[a-z]*?[abdu]\s*)(?!-)${WORD}`,
  // Short password options, which only some programs have.
  String.raw`(?<prefix>(?<=\b(?:mysql\w*|mariadb\w*|mongo\w*|redis-cli|sshpass|login|security|secret|ssh-keygen|sqlcmd|ldap\w+|openssl|(?:un)?zip|7z)\s[^;|]*)(?<!\S)-[abknpw]\s*)(?!-)${WORD}`,
  String.raw`(?<prefix>\b(?:htpasswd|vault\s+login|(?:secrets?|config|env|variables?)[\s:](?:set|put|add))\s+)${ARGUMENTS}`,
  // NAME=value, "name": "value", --name value and SQL's PASSWORD 'value'.
  String.raw`(?<prefix>${SECRET_NAME}[\w.-]*\\?["']?\s*[=:]\s*)${WORD}`,
  String.raw`(?<prefix>(?:${SECRET_NAME}|--[\w-]*?${SECRET_NAME}[\w-]*|-pass(?:in|out)|\bidentified\s+by)\s+)(?!-)${WORD}`,
  // Any other variable: its name does not tell whether its value is secret.
  String.raw`(?<prefix>(?<![^\s"';&|(])(?!(?:NODE_ENV|CI|DEBUG|PORT)=)[a-z_]\w*=)${WORD}`,
  // Tokens with a well-known prefix, and private keys.
  String.raw`(?<prefix>)\b(?:gh[pousr]_|github_pat_|glpat-|sk-|[spr]k_(?:live|test)_|xox[a-z]-|npm_|pnt_|pypi-|hf_|hvs\.|AKIA|ASIA|AIza|eyJ)[\w.+/=-]{8,}`,
  String.raw`(?<prefix>)-----BEGIN.*`,
].map((source) => new RegExp(source, 'gi'));

const LONG_WORD_PATTERN = /[\w+=-]{16,}/g;

/** Names such as `payments-retry-v2` change between letters, digits and cases far less often than keys do. */
function isRandomText(text: string): boolean {
  const transitionCount = text.match(/[a-z](?=[A-Z\d])|[A-Z](?=\d)|\d(?=[a-zA-Z])/g)?.length ?? 0;
  return transitionCount >= 5;
}

/** Returns the values of the variables whose names suggest a secret. */
export function listSecretValues(environment: Record<string, string>): string[] {
  const namePattern = new RegExp(`${SECRET_NAME}$`, 'i');
  return Object.entries(environment)
    .filter(([name]) => namePattern.test(name) && !/^(OLD)?PWD$/.test(name))
    .map(([, value]) => value)
    .filter((value) => value.length >= MIN_KNOWN_SECRET_LENGTH);
}

/** Masks `knownSecrets`, and whatever is secret by its position or its form, in one line of text. */
export function maskSecrets(text: string, knownSecrets: string[]): string {
  let maskedText = text;
  for (const secret of knownSecrets) {
    maskedText = maskedText.replaceAll(secret, MASK);
  }
  for (const rule of MASKING_RULES) {
    maskedText = maskedText.replace(rule, `$<prefix>${MASK}`);
  }
  return maskedText.replace(LONG_WORD_PATTERN, (word) => (isRandomText(word) ? MASK : word));
}
