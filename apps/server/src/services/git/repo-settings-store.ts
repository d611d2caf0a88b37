import { relative, resolve } from 'node:path';

import { ApiError, type RepoSettings } from '@pennant/shared';
import { eq } from 'drizzle-orm';

import type { Database } from '../../db/database';
import { repoSettings } from '../../db/schema/repo-settings';

/** Accepts a relative or absolute path inside `repo`, and returns it relative to `repo`. */
function normalizeCopyPath(repo: string, copyPath: string): string {
  const relativePath = relative(repo, resolve(repo, copyPath.trim()));
  const [firstSegment = ''] = relativePath.toLowerCase().split('/');
  if (['', '..', '.git'].includes(firstSegment) || copyPath.startsWith('~') || copyPath.includes('\0')) {
    throw new ApiError(
      'invalid_request',
      `copyPaths must name files inside repo and outside .git, received ${JSON.stringify(copyPath)}`,
    );
  }
  return relativePath;
}

export class RepoSettingsStore {
  constructor(private readonly database: Database) {}

  getSettings(repo: string): RepoSettings {
    const savedSettings = this.database.select().from(repoSettings).where(eq(repoSettings.repo, repo)).get();
    return savedSettings ?? { repo, copyPaths: [], setupCommand: null };
  }

  saveSettings({ repo, copyPaths, setupCommand }: RepoSettings): RepoSettings {
    const settings = {
      repo,
      copyPaths: [...new Set(copyPaths.map((copyPath) => normalizeCopyPath(repo, copyPath)))],
      setupCommand: setupCommand?.trim() || null,
    };
    this.database
      .insert(repoSettings)
      .values(settings)
      .onConflictDoUpdate({ target: repoSettings.repo, set: settings })
      .run();
    return settings;
  }
}
