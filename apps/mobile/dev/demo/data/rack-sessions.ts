import {
  createEditStep,
  createReadStep,
  createShellStep,
  createTaskStep,
  createTestStep,
  createTextStep,
} from '../sessions/script';
import type { SampleSession } from '../sessions/start-sample-session';
import { createLaunchScript } from './launch-scripts';

const jobQueue: SampleSession = {
  repoName: 'billing-api',
  model: 'sonnet',
  prompt: 'Upgrade the job queue to version 5 and keep the retry behavior.',
  ageMinutes: 5,
  fields: { title: 'Upgrade the job queue', contextUsedPct: 27, spendUsd: 1.93 },
  pastSteps: [
    createReadStep('src/queue.ts', "export const queue = new Queue('billing', { retries: 5 });"),
    createEditStep('src/queue.ts', 8, [
      "-export const queue = new Queue('billing', { retries: 5 });",
      "+export const queue = new Queue('billing', {",
      "+  retry: { attempts: 5, backoff: 'exponential' },",
      '+});',
    ]),
    createTextStep('Version 5 changes how failed jobs retry, and it cannot read jobs that version 4 stored.'),
    createTaskStep('Migrating queued jobs'),
  ],
  liveSteps: [
    {
      type: 'question',
      text: 'What should happen to jobs that are already queued?',
      options: ['Finish them on the old worker', 'Move them to the new queue'],
    },
    {
      type: 'question',
      text: 'Which jobs are safe to run twice?',
      options: ['Invoices', 'Webhooks', 'Receipt emails'],
      optionDescriptions: [
        'Keyed by billing period',
        'Receivers ignore a repeated id',
        'A customer would get two',
      ],
      multiSelect: true,
    },
    createEditStep('src/worker.ts', 21, [
      ' export async function startWorker() {',
      '+  await drainLegacyQueue();',
      '   queue.process(handleJob);',
      ' }',
    ]),
    createTestStep('npm test', 'Test Files  18 passed (18)\n     Tests  131 passed (131)'),
    createTextStep('The queue is on version 5, and no queued job is lost.'),
  ],
};

const paymentsRebase: SampleSession = {
  repoName: 'billing-api',
  model: 'gpt-5',
  prompt: 'Rebase onto main, fix the conflicts and update the pull request.',
  ageMinutes: 7,
  fields: { title: 'Rebase the payments branch', branch: 'payments-v2', contextUsedPct: 34, spendUsd: 0.6 },
  pastSteps: [
    createShellStep('git rebase origin/main', {
      category: 'git',
      action: 'Rebase the branch',
      output: 'CONFLICT (content): Merge conflict in src/invoice.ts',
      exitCode: 1,
    }),
    createTextStep('One file conflicts. It comes from the new `Money` type on main.'),
    createReadStep('src/invoice.ts', 'const subtotal = sumLines(cart);\nreturn subtotal * (1 + taxRate);'),
    createReadStep('src/money.ts', 'export class Money {\n  constructor(readonly minorUnits: bigint) {}\n}'),
    createEditStep('src/invoice.ts', 41, [
      ' const subtotal = sumLines(cart);',
      '-return subtotal * (1 + taxRate);',
      '+const tax = subtotal.times(taxRate);',
      '+return subtotal.plus(tax).round(2);',
    ]),
    createTestStep('npm test', 'Test Files  18 passed (18)\n     Tests  131 passed (131)'),
    createTextStep('All 131 tests pass. The history changed, so the remote branch has to be overwritten.'),
    createTaskStep('Updating the pull request'),
  ],
  liveSteps: [
    createShellStep('git push --force-with-lease origin payments-v2', {
      category: 'force_push',
      action: 'Overwrite payments-v2 on origin',
      output: '+ 4c1d9e2...b87a310 payments-v2 -> payments-v2 (forced update)',
    }),
    createTextStep('The pull request is up to date with main.'),
  ],
};

const requestRetries: SampleSession = {
  repoName: 'billing-api',
  model: 'haiku',
  prompt: 'Retry failed requests to the payment gateway.',
  autonomous: true,
  ageMinutes: 0,
  fields: { title: 'Retry failed requests', isWaitingForCapacity: true },
  pastSteps: [],
  liveSteps: createLaunchScript({ autonomous: true }),
};

const dependencyAudit: SampleSession = {
  repoName: 'infra',
  model: 'gpt-5',
  prompt: 'List the Terraform providers that are more than one major version behind.',
  autonomous: true,
  ageMinutes: 410,
  fields: { title: 'Audit provider versions', status: 'failed', launchSource: 'schedule' },
  pastSteps: [createReadStep('versions.tf', 'terraform {\n  required_version = ">= 1.7"\n}')],
  finalEvent: {
    code: 'agent_unauthenticated',
    detail: 'rack',
    message: 'Run `codex login` on that machine, then send a follow-up.',
  },
};

export const RACK_SESSIONS = [dependencyAudit, requestRetries, paymentsRebase, jobQueue];
