import path from 'node:path';

import type { ClassificationContext } from '../../classification';
import { isInside } from './resolve-path';

// Every pattern is tested against lowercase text, because macOS file systems ignore case.

const PUBLIC_FILE =
  /[._-](example|sample|template|tpl|dist|defaults|schema)(\.\w+)?$|^(example|sample)\.|\.pub$|^(\.xcode\.env|debug\.keystore)$/;
const SOURCE_FILE =
  /\.([cm]?[jt]sx?|py|rb|go|rs|java|kt|swift|cs|php|c|h|cpp|vue|svelte|md|mdx|html|css|snap)$/;
const BACKUP_SUFFIX = /(~|\.(bak|backup|old|orig|save|swp))$/;
const TRANSLATION_DIRECTORY = /\/(locales?|i18n|lang|translations|messages)\//;
const SECRETS_DIRECTORY = /^(\/(config|deploy|docker|infra))?\/(secrets|\.envs)\/./;

const CREDENTIAL_FILE_NAMES = [
  /^\.env([._*-].*)?$|\.env$|^\.envrc$|^\.dev\.vars|^\.flaskenv$/,
  /\.(pem|key|p8|p12|pfx|ppk|jks|keystore|kdbx|keytab|ovpn|keychain(-db)?|tfvars(\.json)?|tfstate)$/,
  /^id_(rsa|dsa|ecdsa|ed25519)|^ssh_host_.*_key$|^deploy[_-]key$/,
  /^\.?((api|private|secret)[_-]?key|(access[_-]|auth[_-])?token|password)\.txt$|^(api|private)[_-]key$/,
  /^[._](netrc|npmrc|pypirc|pgpass|htpasswd|my\.cnf|s3cfg|boto|dockercfg|terraformrc|sentryclirc)$/,
  /^\.(mylogin\.cnf|pg_service\.conf|databrickscfg|authinfo)$|^oauth_creds\.json$/,
  /^\.(git-credentials|vault-token|vault[_-]pass.*|token|secrets?|credentials|claude\.json.*)$/,
  /^\.?([\w-]+[._-])?(credentials?|secrets?)([._-][\w.-]+)?\.(json|ya?ml|toml|ini|txt|xml|csv|properties)(\.enc)?$/,
  /^service[_-]?account.*\.json$|adminsdk.*\.json$|^(auth|token)\.json$|kubeconfig(\.ya?ml)?$/,
  /^(key|keystore|signing)\.properties$|^\.\w+_history$/,
];

const CREDENTIAL_PATHS = [
  /\/\.(ssh|aws|azure|gnupg|kube|oci|password-store|pennant|secrets|terraform\.d|pulumi|fly)(\/|$)/,
  /\/\.config\/(gh|hub|gcloud|glab-cli|op|doctl|rclone|sops|stripe|configstore|github-copilot|netlify|pypoetry)(\/|$)/,
  /\/\.docker\/config\.json$|\/\.(cargo|gem|config\/git)\/credentials|\/\.m2\/settings|\/containers\/auth\.json$/,
  /\/library\/(keychains|cookies)(\/|$)|\/\.local\/share\/keyrings(\/|$)|\/(login data|logins\.json|key4\.db)$/,
];

const SYSTEM_CREDENTIAL_PATH =
  /^(\/private)?\/etc\/(g?shadow|master\.passwd|ssl\/private)|^\/proc\/.*\/(environ|mem)$|\/run\/secrets(\/|$)/;

const HOME_CREDENTIAL_PATH =
  /^(\.(claude|codex|docker)$|\.(yarnrc(\.yml)?|bunfig\.toml|gradle\/gradle\.properties|bundle\/config)$)|^\.(cache\/)?huggingface\/token$/;

/** Git's and agents' own configuration and hooks, and shell start-up files: writing one changes what runs later. */
const PROTECTED_PATHS = [
  /\/\.(git|claude|codex|husky|githooks)(\/|$)/,
  /\/(\.gitconfig|\.gitmodules|\.mcp\.json|\.pre-commit-config\.ya?ml|\.?lefthook(-local)?\.ya?ml)$/,
  /\/\.(bashrc|bash_profile|profile|zshrc|zshenv|zprofile)$|\/\.config\/git\//,
];

/** Directories above the worktree say nothing about a file in it, so they are left out. */
function getComparablePath(context: ClassificationContext, absolutePath: string): string {
  const isInWorktree = isInside(context.worktree, absolutePath);
  return (isInWorktree ? absolutePath.slice(context.worktree.length) : absolutePath).toLowerCase();
}

function isInDataDirectory(
  { dataDirectory, worktree }: ClassificationContext,
  absolutePath: string,
): boolean {
  if (isInside(dataDirectory, worktree) && isInside(worktree, absolutePath)) return false;
  return isInside(dataDirectory.toLowerCase(), absolutePath.toLowerCase());
}

export function isCredentialPath(context: ClassificationContext, absolutePath: string): boolean {
  const comparablePath = getComparablePath(context, absolutePath);
  const fileName = path.basename(comparablePath).replace(BACKUP_SUFFIX, '');
  const homePath = isInside(context.homeDirectory, absolutePath)
    ? absolutePath.slice(context.homeDirectory.length + 1).toLowerCase()
    : '';
  if (
    isInDataDirectory(context, absolutePath) ||
    SYSTEM_CREDENTIAL_PATH.test(absolutePath.toLowerCase()) ||
    HOME_CREDENTIAL_PATH.test(homePath) ||
    CREDENTIAL_PATHS.some((pattern) => pattern.test(comparablePath))
  ) {
    return true;
  }
  if (PUBLIC_FILE.test(fileName) || SOURCE_FILE.test(fileName)) return false;
  if (fileName.endsWith('.json') && TRANSLATION_DIRECTORY.test(comparablePath)) return false;
  return (
    SECRETS_DIRECTORY.test(comparablePath) || CREDENTIAL_FILE_NAMES.some((pattern) => pattern.test(fileName))
  );
}

/** True for a glob such as `*.ts`, which matches source files only. */
export function isSourceGlob(glob: string): boolean {
  return /^(\*\*\/)?\*\.\w+$/.test(glob) && SOURCE_FILE.test(glob);
}

export function isProtectedPath(context: ClassificationContext, absolutePath: string): boolean {
  const comparablePath = getComparablePath(context, absolutePath);
  return PROTECTED_PATHS.some((pattern) => pattern.test(comparablePath));
}
