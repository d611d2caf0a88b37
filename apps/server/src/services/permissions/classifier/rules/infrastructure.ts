import { DESTRUCTIVE_SQL } from './databases';
import { checkEscalations, checkUnknownCommand, defineExternal, type Escalation } from './define-rule';
import type { Rule, RuleTable } from './rule';
import { checkEmbeddedCommand } from './wrappers';

const DELETE_RESOURCES: Escalation = [
  /[ :](delete|destroy|terminate|purge|remove|rm|rb|del|deregister|uninstall|prune|reset|batch-delete)(-[\w-]+)?[ :]| --delete(-[\w-]+)? /,
  'irreversible',
  'Delete cloud resources',
];
const USE_LOGIN: Escalation = [
  /[ :](login|auth|secrets?|secretsmanager|keyvault|credentials?|tokens?|keys|api-keys)[ :/]|-(token|password|credentials?|access-keys?) /,
  'credential',
  'Use cloud logins or secrets',
];
const DEPLOY: Escalation = [/ (deploy|publish|submit|up|--prod) /, 'irreversible', 'Deploy or publish'];
const DELETE_DATA: Escalation = [DESTRUCTIVE_SQL, 'irreversible', 'Delete or overwrite data in a database'];
const READ_VARIABLES: Escalation = [
  /^ (env|variables|config)[ :]/,
  'credential',
  'Use the variables of a deployment',
];

/** A container client. The command that `exec` or `run` starts is checked too. */
function defineContainerClient(description: string, ...escalations: Escalation[]): Rule {
  return async (invocation) => {
    const { args } = invocation;
    checkEscalations(invocation, escalations);
    checkUnknownCommand(invocation, description);
    const commandIndex = args.findIndex((arg) => arg === 'exec' || arg === 'run');
    if (commandIndex !== -1) {
      await checkEmbeddedCommand({ ...invocation, args: args.slice(commandIndex + 1) });
    }
  };
}

export const INFRASTRUCTURE_RULES: RuleTable = {
  'docker podman nerdctl docker-compose podman-compose': defineContainerClient(
    'Use containers',
    [
      / (rm|rmi|prune|remove) |^(?=.* down ).* (-v|--volumes|--rmi)[ =]/s,
      'irreversible',
      'Delete containers, images or volumes',
    ],
    [/ (--)?push /, 'irreversible', 'Publish an image'],
    [/ (login|secret) /, 'credential', 'Use a registry login or secret'],
    [/^( compose)?( -f \S+)* config $/, 'credential', 'Print the Compose settings with their secrets'],
  ),
  'kubectl oc k': defineContainerClient(
    'Use the Kubernetes cluster',
    [/ (delete|drain|--prune) |^(?=.* replace ).* --force/s, 'irreversible', 'Delete Kubernetes resources'],
    [
      /^(?=.* (get|describe|edit|create) ).*[ ,]secrets?[ /,]| config (view|set-credentials) | create token /s,
      'credential',
      'Use Kubernetes secrets',
    ],
  ),
  'helm helmfile kind minikube k3d eksctl vagrant argocd flux': defineExternal(
    'Manage a cluster or machine',
    DELETE_RESOURCES,
    [/ push /, 'irreversible', 'Publish a chart'],
  ),
  'terraform tofu terragrunt': defineExternal(
    'Run Terraform',
    [
      /^(?!.* plan ).* (-?destroy|apply|state (rm|push)|workspace delete) /,
      'irreversible',
      'Change or destroy infrastructure',
    ],
    [/ (login|state pull) |^(?=.* output ).* --?(raw|json)/s, 'credential', 'Use Terraform secrets'],
  ),
  'pulumi cdk cdktf sam serverless sls sst': defineExternal(
    'Manage infrastructure',
    DELETE_RESOURCES,
    DEPLOY,
    [/ --show-secrets /, 'credential', 'Print infrastructure secrets'],
  ),
  aws: defineExternal('Use AWS', DELETE_RESOURCES, USE_LOGIN, [
    / (configure|assume-role|--with-decryption|decrypt) /,
    'credential',
    'Use cloud logins or secrets',
  ]),
  'gcloud gsutil bq az doctl hcloud linode-cli oci s3cmd mc': defineExternal(
    'Use a cloud account',
    DELETE_RESOURCES,
    DELETE_DATA,
    USE_LOGIN,
  ),
  rclone: defineExternal(
    'Use cloud storage',
    DELETE_RESOURCES,
    [/ (sync|move) /, 'irreversible', 'Delete cloud files'],
    [/ config /, 'credential', 'Use cloud logins'],
  ),
  'vercel netlify heroku fly flyctl railway wrangler firebase supabase turso eas': defineExternal(
    'Use a hosting service',
    DELETE_RESOURCES,
    DELETE_DATA,
    USE_LOGIN,
    DEPLOY,
    READ_VARIABLES,
  ),
  'gh glab': defineExternal(
    'Use the code hosting service',
    [
      /^ (auth (?!status )|secret |ssh-key |gpg-key )|^ auth status .*(-t|--show-token) /,
      'credential',
      'Use the code hosting login or secrets',
    ],
    [/^ repo sync .*--force|^ api .*force=true/, 'force_push', 'Overwrite a remote branch'],
    [
      /^ \w+ (delete|delete-asset|archive) |^ api .*(-X ?|--method[ =])DELETE |^ pr close .*(-d|--delete-branch) /i,
      'irreversible',
      'Delete something on the code hosting service',
    ],
    [/^ (pr|mr) merge /, 'irreversible', 'Merge a pull request'],
    [/^ release (create|upload) /, 'irreversible', 'Publish a release'],
  ),
};
