import {
  agentTypeSchema,
  type LaunchRequest,
  MAX_TEXT_LENGTH,
  recurrenceSchema,
  type Schedule,
} from '@pennant/shared';
import moment from 'moment';
import type { UseFormReturn } from 'react-hook-form';
import * as z from 'zod';

import { formatCount } from '../../locales/format';
import { i18n } from '../../locales/i18n';

export const launchFormSchema = z.object({
  serverId: z.string(),
  repo: z.string().min(1),
  prompt: z.string().max(MAX_TEXT_LENGTH, {
    error: () => i18n.t('launch:prompt.tooLong', { limit: formatCount(MAX_TEXT_LENGTH) }),
  }),
  model: z.string().min(1),
  agentType: agentTypeSchema.optional(),
  /** Null creates a worktree. */
  worktree: z.string().nullable(),
  /** Null uses the repository's current branch. */
  baseBranch: z.string().nullable(),
  autonomous: z.boolean(),
  planMode: z.boolean(),
  expireUnansweredRequests: z.boolean(),
  /** Null launches now. */
  runAt: z
    .date()
    .nullable()
    .refine((runAt) => runAt === null || runAt.getTime() > Date.now(), {
      error: () => i18n.t('launch:start.inPast'),
    }),
  recurrence: recurrenceSchema,
  timeZone: z.string(),
});
export type LaunchFormValues = z.infer<typeof launchFormSchema>;
export type LaunchFormState = UseFormReturn<LaunchFormValues>;

export function getDeviceTimeZone(): string {
  return Intl.DateTimeFormat().resolvedOptions().timeZone;
}

/** The first full hour that is at least 30 minutes away, which leaves time to fill in the form. */
export function getDefaultRunAt(): Date {
  return moment().add(90, 'minutes').startOf('hour').toDate();
}

export function createLaunchValues(
  values: Partial<LaunchFormValues> & { serverId: string },
): LaunchFormValues {
  return {
    repo: '',
    prompt: '',
    model: '',
    worktree: null,
    baseBranch: null,
    autonomous: false,
    planMode: false,
    expireUnansweredRequests: false,
    runAt: null,
    recurrence: 'once',
    timeZone: getDeviceTimeZone(),
    ...values,
  };
}

export function createScheduleValues(serverId: string, schedule: Schedule): LaunchFormValues {
  return {
    serverId,
    repo: schedule.repo,
    prompt: schedule.prompt,
    model: schedule.model,
    agentType: schedule.agentType,
    worktree: schedule.worktree ?? null,
    baseBranch: schedule.baseBranch ?? null,
    autonomous: true,
    planMode: schedule.planMode ?? false,
    expireUnansweredRequests: schedule.expireUnansweredRequests ?? false,
    runAt: new Date(schedule.runAt),
    recurrence: schedule.recurrence,
    timeZone: schedule.timeZone,
  };
}

export function createLaunchRequest(values: LaunchFormValues): LaunchRequest {
  const { serverId: _serverId, runAt, recurrence, timeZone, ...options } = values;
  const launchOptions = { ...options, baseBranch: options.worktree === null ? options.baseBranch : null };
  if (runAt === null) return launchOptions;
  return { ...launchOptions, autonomous: true, runAt: runAt.toISOString(), recurrence, timeZone };
}
