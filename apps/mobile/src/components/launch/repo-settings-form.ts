import { MAX_TEXT_LENGTH } from '@pennant/shared';
import * as z from 'zod';

import { formatCount } from '../../locales/format';
import { i18n } from '../../locales/i18n';

const MAX_COPY_PATH_COUNT = 100;

function parseCopyPaths(text: string): string[] {
  const paths = text.split('\n').map((line) => line.trim().replace(/^\.\//, ''));
  return [...new Set(paths.filter((path) => path !== ''))];
}

function isOutsideRepo(path: string): boolean {
  return path.startsWith('/') || path.startsWith('~/') || path.split('/').includes('..');
}

export const repoSettingsFormSchema = z.object({
  copyPaths: z
    .string()
    .transform(parseCopyPaths)
    .superRefine((paths, context) => {
      const path = paths.find(isOutsideRepo);
      if (path) context.addIssue(i18n.t('launch:repoSettings.copyPathOutside', { path }));
      if (paths.length > MAX_COPY_PATH_COUNT) {
        context.addIssue(i18n.t('launch:repoSettings.tooManyPaths', { limit: MAX_COPY_PATH_COUNT }));
      }
    }),
  setupCommand: z
    .string()
    .trim()
    .max(MAX_TEXT_LENGTH, {
      error: () => i18n.t('launch:repoSettings.commandTooLong', { limit: formatCount(MAX_TEXT_LENGTH) }),
    })
    .transform((command) => (command === '' ? null : command)),
});
